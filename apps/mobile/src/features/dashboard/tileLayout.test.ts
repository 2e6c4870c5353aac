import { getTileFrames, getTileScale } from './tileLayout';

const GRID_SIZE = { width: 392, height: 592 };
const TILE_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

describe.each(['stacked', 'stackedWide', 'sideBySide'])('the %s arrangement', (arrangement) => {
  it.each(TILE_COUNTS)('fills the grid exactly with %d tiles and their gaps', (tileCount) => {
    const frames = getTileFrames(tileCount, GRID_SIZE, arrangement);

    expect(frames.reduce((area, { width, height }) => area + (width + 8) * (height + 8), 0)).toBeCloseTo(
      400 * 600,
    );
    expect(Math.max(...frames.map(({ left, width }) => left + width))).toBeCloseTo(392);
    expect(Math.max(...frames.map(({ top, height }) => top + height))).toBeCloseTo(592);
  });
});

it.each([
  ['stacked', [0, 200]],
  ['stackedWide', [0, 100, 200, 300]],
  ['sideBySide', [0, 100, 200, 300]],
])('starts the columns of the %s arrangement at %j', (arrangement, expectedOffsets) => {
  const offsets = getTileFrames(10, GRID_SIZE, arrangement).map(({ left }) => left);

  expect(new Set(offsets)).toEqual(new Set(expectedOffsets));
});

it.each([
  { device: 'phone', size: { width: 365, height: 600 }, arrangement: 'stacked', expectedScale: 1 },
  { device: 'tablet', size: { width: 1_152, height: 625 }, arrangement: 'stackedWide', expectedScale: 1.4 },
] as const)('scales the captions by $expectedScale on a $device', ({ size, arrangement, expectedScale }) => {
  expect(getTileScale(getTileFrames(8, size, arrangement))).toBeCloseTo(expectedScale, 1);
});

it('limits the height of the dials on a tablet in portrait', () => {
  const [dialFrame] = getTileFrames(8, { width: 792, height: 985 }, 'stackedWide');

  expect(dialFrame).toMatchObject({ width: 392, height: 472 });
});

it('adds a column when the system bars of a phone in landscape leave too little height', () => {
  const frames = getTileFrames(10, { width: 792, height: 185 }, 'sideBySide');

  expect(frames).toHaveLength(10);
  expect(frames.slice(0, 5).map(({ left }) => left)).toEqual([0, 160, 320, 480, 640]);
});

it.each([
  { height: 243, expectedTileCount: 6 },
  { height: 93, expectedTileCount: 2 },
  { height: 20, expectedTileCount: 0 },
])(
  'keeps $expectedTileCount tiles in a grid that is $height points high',
  ({ height, expectedTileCount }) => {
    expect(getTileFrames(10, { width: 384, height }, 'stacked')).toHaveLength(expectedTileCount);
  },
);
