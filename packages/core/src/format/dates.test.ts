import { formatDayHeading, formatFileTimestamp, formatTimeAgo } from './dates';

const NOW = Date.parse('2027-01-08T14:20:00Z');

it.each([
  ['2027-01-08T00:00:00Z', 'Today'],
  ['2027-01-07T23:59:00Z', 'Yesterday'],
  ['2027-01-03T07:48:00Z', 'Sun 3 January'],
  ['2026-12-30T07:48:00Z', 'Wed 30 December 2026'],
])('formats the day of %s as %s', (isoTime, expected) => {
  expect(formatDayHeading(Date.parse(isoTime), NOW)).toBe(expected);
});

it.each([
  [-5_000, 'just now'],
  [60_000, '1 minute ago'],
  [7_200_000, '2 hours ago'],
  [90_000_000, 'yesterday'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatTimeAgo(NOW - ageMs, NOW)).toBe(expected);
});

it('formats a timestamp for a file name', () => {
  expect(formatFileTimestamp(NOW)).toBe('2027-01-08-1420');
});
