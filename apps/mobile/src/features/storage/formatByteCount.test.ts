import { formatByteCount } from './formatByteCount';

describe('formatByteCount', () => {
  it.each([
    [0, '0 kB'],
    [999_499, '999 kB'],
    [999_600, '1.0 MB'],
    [999_960_000, '1.00 GB'],
    [1_240_000_000, '1.24 GB'],
  ])('formats %i as %s', (byteCount, text) => {
    expect(formatByteCount(byteCount)).toBe(text);
  });
});
