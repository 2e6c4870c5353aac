import { clampValue } from '@engine-telemetry/core/format/numbers';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';

export const DIAL_COUNT = 2;

/** `stacked` and `stackedWide` put the dials above two or four columns; `sideBySide` puts them left of two or more. */
export type TileArrangement = 'stacked' | 'stackedWide' | 'sideBySide';

export interface Size {
  width: number;
  height: number;
}

export interface TileFrame extends Size {
  left: number;
  top: number;
}

/** The height of the dial row as a multiple of another row's height. */
const DIAL_ROW_WEIGHTS = { stacked: 1.55, stackedWide: 2.6 };
const MAX_DIAL_HEIGHT_PER_WIDTH = 1.2;

/** Below this a value is unreadable, and Android throws once its computed font size reaches 0. */
const MIN_TILE_SIZE: Size = { width: 90, height: 52 };

/** The size of a bar tile on a phone, for which captions and bars are designed. */
const BASE_TILE_SIZE: Size = { width: 180, height: 92 };
const MAX_TILE_SCALE = 1.5;

/** Divides `area` into rows of `columnCount` frames. The frames of an incomplete last row share its width. */
function divideArea(area: TileFrame, tileCount: number, columnCount: number): TileFrame[] {
  const height = area.height / Math.ceil(tileCount / columnCount);
  return Array.from({ length: tileCount }, (_, tileIndex) => {
    const rowIndex = Math.floor(tileIndex / columnCount);
    const width = area.width / Math.min(columnCount, tileCount - rowIndex * columnCount);
    return {
      left: area.left + (tileIndex % columnCount) * width,
      top: area.top + rowIndex * height,
      width: width - LAYOUT.gap,
      height: height - LAYOUT.gap,
    };
  });
}

function arrangeTiles(tileCount: number, gridSize: Size, arrangement: TileArrangement): TileFrame[] {
  // Every frame is followed by one gap, so the area extends one gap beyond the grid.
  const area = { left: 0, top: 0, width: gridSize.width + LAYOUT.gap, height: gridSize.height + LAYOUT.gap };
  const barCount = tileCount - DIAL_COUNT;
  if (barCount <= 0) return divideArea(area, tileCount, area.width > area.height ? DIAL_COUNT : 1);

  if (arrangement === 'sideBySide') {
    const maxRowCount = Math.max(Math.floor(area.height / (MIN_TILE_SIZE.height + LAYOUT.gap)), 1);
    const barColumnCount = Math.max(Math.ceil(barCount / maxRowCount), 2);
    const dialsWidth = (area.width * DIAL_COUNT) / (DIAL_COUNT + barColumnCount);
    return [
      ...divideArea({ ...area, width: dialsWidth }, DIAL_COUNT, DIAL_COUNT),
      ...divideArea({ ...area, left: dialsWidth, width: area.width - dialsWidth }, barCount, barColumnCount),
    ];
  }

  const columnCount = arrangement === 'stacked' ? 2 : 4;
  // With a single row below them, a portrait window has room for one dial above the other.
  const dialRowCount = area.height > area.width && barCount <= columnCount ? DIAL_COUNT : 1;
  const dialWeight = DIAL_ROW_WEIGHTS[arrangement] * dialRowCount;
  const weightedHeight = (area.height * dialWeight) / (dialWeight + Math.ceil(barCount / columnCount));
  const maxDialRowHeight = (area.width / DIAL_COUNT) * MAX_DIAL_HEIGHT_PER_WIDTH;
  const dialHeight = dialRowCount === 1 ? Math.min(weightedHeight, maxDialRowHeight) : weightedHeight;
  return [
    ...divideArea({ ...area, height: dialHeight }, DIAL_COUNT, DIAL_COUNT / dialRowCount),
    ...divideArea({ ...area, top: dialHeight, height: area.height - dialHeight }, barCount, columnCount),
  ];
}

/** Returns the factor by which the captions and bars of all tiles grow. The smallest of `frames` limits it. */
export function getTileScale(frames: readonly Size[]): number {
  const scales = frames.flatMap(({ width, height }) => [
    width / BASE_TILE_SIZE.width,
    height / BASE_TILE_SIZE.height,
  ]);
  return clampValue(Math.min(...scales), 1, MAX_TILE_SCALE);
}

function isReadable({ width, height }: Size): boolean {
  return width >= MIN_TILE_SIZE.width && height >= MIN_TILE_SIZE.height;
}

/**
 * Returns frames that fill `gridSize` exactly, so the dashboard never scrolls. In a small window, such as Android's
 * split screen, the last tiles get no frame.
 */
export function getTileFrames(tileCount: number, gridSize: Size, arrangement: TileArrangement): TileFrame[] {
  const frames = arrangeTiles(tileCount, gridSize, arrangement);
  return frames.every(isReadable) ? frames : getTileFrames(tileCount - 1, gridSize, arrangement);
}
