import {
  centerViewport,
  clampViewport,
  getFullViewport,
  getSampleIndexAtFraction,
  getViewportAround,
  panViewport,
  zoomViewport,
} from './viewport';

/** The last sample is at 100 s. */
const SAMPLE_COUNT = 1_001;
const VIEWPORT = { startMs: 20_000, endMs: 60_000 };

describe('getFullViewport', () => {
  it.each([
    [SAMPLE_COUNT, 100_000],
    [1, 100],
    [0, 100],
  ])('ends a drive of %i samples at %i ms', (sampleCount, endMs) => {
    expect(getFullViewport(sampleCount)).toEqual({ startMs: 0, endMs });
  });
});

describe('zoomViewport', () => {
  it.each([
    ['keeps the anchor at its position', 2, { startMs: 25_000, endMs: 45_000 }],
    ['zooms in no further than 2 s', 1_000, { startMs: 29_500, endMs: 31_500 }],
    ['zooms out no further than the whole drive', 0.01, { startMs: 0, endMs: 100_000 }],
  ])('%s', (_description, scale, expected) => {
    expect(zoomViewport(VIEWPORT, { scale, anchorFraction: 0.25 }, SAMPLE_COUNT)).toEqual(expected);
  });

  it('shows all of a drive that is shorter than the minimum span', () => {
    expect(zoomViewport(getFullViewport(6), { scale: 2, anchorFraction: 0.5 }, 6)).toEqual({
      startMs: 0,
      endMs: 500,
    });
  });
});

describe('panViewport', () => {
  it.each([
    ['moves by the offset', 5_000, { startMs: 25_000, endMs: 65_000 }],
    ['keeps its span at the start of the drive', -90_000, { startMs: 0, endMs: 40_000 }],
    ['keeps its span at the end of the drive', 90_000, { startMs: 60_000, endMs: 100_000 }],
  ])('%s', (_description, offsetMs, expected) => {
    expect(panViewport(VIEWPORT, offsetMs, SAMPLE_COUNT)).toEqual(expected);
  });
});

describe('centerViewport', () => {
  it('keeps the span', () => {
    expect(centerViewport(VIEWPORT, 70_000, SAMPLE_COUNT)).toEqual({ startMs: 50_000, endMs: 90_000 });
  });
});

describe('clampViewport', () => {
  it('gives a reversed range the minimum span', () => {
    expect(clampViewport({ startMs: 9_000, endMs: 1_000 }, SAMPLE_COUNT)).toEqual({
      startMs: 9_000,
      endMs: 11_000,
    });
  });
});

describe('getViewportAround', () => {
  it('shows 15 s around a short highlight', () => {
    expect(getViewportAround({ startMs: 49_900, endMs: 50_100 }, SAMPLE_COUNT)).toEqual({
      startMs: 42_500,
      endMs: 57_500,
    });
  });

  it('fills the middle half with a long highlight', () => {
    expect(getViewportAround({ startMs: 40_000, endMs: 60_000 }, SAMPLE_COUNT)).toEqual({
      startMs: 30_000,
      endMs: 70_000,
    });
  });
});

describe('getSampleIndexAtFraction', () => {
  it.each([
    ['selects the nearest sample', 0.51, 21],
    ['stops at the first visible sample', -0.5, 11],
    ['stops at the last visible sample', 1.5, 30],
  ])('%s', (_description, fraction, expectedIndex) => {
    expect(getSampleIndexAtFraction({ startMs: 1_040, endMs: 3_040 }, fraction, SAMPLE_COUNT)).toBe(
      expectedIndex,
    );
  });
});
