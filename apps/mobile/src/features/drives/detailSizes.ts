/** Sizes the map, the values panel and the lanes so that they fit one screen together. */
import { getRecordedChannels } from '@engine-telemetry/core/chart/chartChannels';
import type { DriveOverview } from '@engine-telemetry/core/drives/driveOverview';
import { clampValue } from '@engine-telemetry/core/format/numbers';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';

import { CHART_CARD_TOP_PADDING, CHART_CONTROLS_HEIGHT } from './chart/chartMetrics';
import type { PaneLayout } from './usePaneLayout';

export const TILE_HEIGHT = 49;
export const TILE_GAP = 5;
/** The height that the "More channels" button adds to the page. */
export const MORE_CHANNELS_HEIGHT = 24;

const MIN_TILE_WIDTH = 58;
const TILE_COLUMN_COUNTS = [10, 5, 4, 3];
const MIN_TILE_COLUMN_COUNT = 2;
/** Keeps a rounding error from wrapping the last tile of a row. */
const ROUNDING_TOLERANCE = 0.5;
const NO_ROUTE_HEIGHT = 48;
const MIN_LANE_HEIGHT = 48;
const MAX_LANE_HEIGHT = 180;
const MIN_DEFAULT_LANE_COUNT = 4;
const MAX_DEFAULT_LANE_COUNT = 7;
const DEFAULT_LANE_HEIGHT = 64;

interface DetailSizes {
  mapHeight: number;
  tileWidth: number;
  /** The height of the first screen that remains for the lanes. */
  availableLanesHeight: number;
}

export function getMapHeight({ isSplit, contentWidth, visibleHeight }: PaneLayout): number {
  const maxHeightFraction = isSplit ? 0.45 : 0.19;
  return Math.round(Math.min(contentWidth * 0.6, visibleHeight * maxHeightFraction));
}

export function getDetailSizes(layout: PaneLayout, overview: DriveOverview, fontScale: number): DetailSizes {
  const getTileWidth = (columnCount: number): number =>
    (layout.contentWidth - ROUNDING_TOLERANCE + TILE_GAP) / columnCount - TILE_GAP;
  const columnCount =
    TILE_COLUMN_COUNTS.find((count) => Math.ceil(getTileWidth(count)) >= MIN_TILE_WIDTH * fontScale) ??
    MIN_TILE_COLUMN_COUNT;
  const { mainKeys, extraKeys } = getRecordedChannels(overview.minMax);
  const tilesHeight = Math.ceil(mainKeys.length / columnCount) * (TILE_HEIGHT + TILE_GAP) - TILE_GAP;
  const panelHeight = tilesHeight + (extraKeys.length > 0 ? MORE_CHANNELS_HEIGHT : 0);
  const mapHeight = getMapHeight(layout);
  const routeCardHeight = overview.route.length > 0 ? mapHeight : NO_ROUTE_HEIGHT;
  const otherContentHeight = layout.isSplit
    ? LAYOUT.screenPadding
    : routeCardHeight + panelHeight + 3 * LAYOUT.gap;
  const chartFrameHeight = CHART_CARD_TOP_PADDING + CHART_CONTROLS_HEIGHT;
  return {
    mapHeight,
    tileWidth: getTileWidth(columnCount),
    availableLanesHeight: layout.visibleHeight - otherContentHeight - chartFrameHeight,
  };
}

export function getDefaultLaneCount({ availableLanesHeight }: DetailSizes): number {
  return clampValue(
    Math.round(availableLanesHeight / DEFAULT_LANE_HEIGHT),
    MIN_DEFAULT_LANE_COUNT,
    MAX_DEFAULT_LANE_COUNT,
  );
}

export function getLanesHeight({ availableLanesHeight }: DetailSizes, laneCount: number): number {
  if (laneCount === 0) return availableLanesHeight;
  return clampValue(availableLanesHeight, laneCount * MIN_LANE_HEIGHT, laneCount * MAX_LANE_HEIGHT);
}
