import { formatCount, formatDecimal, parseDecimal } from './numbers';

it.each([
  [1.236, 2, '1.24'],
  [-0.68, 2, '−0.68'],
  [-0.001, 2, '0.00'],
  [5840, 0, '5840'],
])('formats %d with %d decimals as %s', (value, decimals, expected) => {
  expect(formatDecimal(value, decimals)).toBe(expected);
});

it.each([
  [1, '1 sample'],
  [0, '0 samples'],
  [144000, '144,000 samples'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'sample')).toBe(expected);
});

it.each([
  ['1,5', 1.5],
  [' 1.5 ', 1.5],
  ['−6', -6],
  [',5', 0.5],
  ['', null],
  ['1,5,0', null],
  ['1e999', null],
  ['hot', null],
])('parses %j as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
