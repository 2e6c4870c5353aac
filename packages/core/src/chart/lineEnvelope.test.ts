import { getLineEnvelope } from './lineEnvelope';
import type { PixelPoint } from './lineShape';

/** Alternates between y = 10 and y = 20 from x = 0 to x = 100. */
const OSCILLATION = Array.from({ length: 101 }, (_value, x): PixelPoint => [x, x % 2 === 0 ? 10 : 20]);

function formatOutline(points: PixelPoint[]): string {
  return getLineEnvelope(points)
    .map(([x, y]) => (y === null ? 'gap' : `${x},${y}`))
    .join(' ');
}

it('reduces an oscillation to a closed outline along its extremes', () => {
  expect(formatOutline(OSCILLATION)).toBe('0,10 100,10 100,10 99,20 1,20 0,10');
});

it.each([3, 51, 97])('keeps the height and width of a spike at x = %d', (x) => {
  expect(formatOutline(OSCILLATION.with(x, [x, 90]))).toContain(`${x + 1},20 ${x},90 ${x - 1},20`);
});

it('closes the outline before a gap and starts another after it', () => {
  expect(formatOutline(OSCILLATION.with(51, [51, null]))).toContain('1,20 0,10 gap 52,10');
});
