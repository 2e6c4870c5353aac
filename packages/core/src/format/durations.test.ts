import { formatDuration, formatElapsedTenths } from './durations';

it.each([
  [0, '0:00'],
  [375_900, '6:15'],
  [4_350_000, '1:12:30'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it('formats a cursor time with tenths of a second', () => {
  expect(formatElapsedTenths(794_200)).toBe('13:14.2');
});
