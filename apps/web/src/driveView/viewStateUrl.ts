/** The query string of a drive's page: `?from=720&to=840&at=794.2&channels=rpm,boost`, with times in seconds. */
import type { DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';
import { filterRecordedChannels, getDefaultLaneKeys } from '@engine-telemetry/core/chart/chartChannels';
import {
  clampViewport,
  containsTime,
  getFullViewport,
  getTimeAtFraction,
} from '@engine-telemetry/core/chart/viewport';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { clampValue, parseDecimal } from '@engine-telemetry/core/format/numbers';
import { isChannelKey } from '@engine-telemetry/core/telemetry/channels';

import { clampSampleIndex, type ViewState } from './viewState';

const DEFAULT_LANE_COUNT = 7;

/** A missing or invalid parameter takes its default: the whole drive, with the cursor on its first highlight. */
export function parseViewState(search: string, { drive, overview, alertEvents }: DriveDetail): ViewState {
  const parameters = new URLSearchParams(search);
  const fullViewport = getFullViewport(drive.sampleCount);

  function readTimeMs(name: string): number | null {
    const seconds = parseDecimal(parameters.get(name) ?? '');
    return seconds === null ? null : clampValue(Math.round(seconds * 1_000), 0, fullViewport.endMs);
  }

  const range = { startMs: readTimeMs('from') ?? 0, endMs: readTimeMs('to') ?? fullViewport.endMs };
  const viewport = range.startMs < range.endMs ? clampViewport(range, drive.sampleCount) : fullViewport;
  const cursorMs =
    readTimeMs('at') ??
    overview.highlights.find(({ focusMs }) => containsTime(viewport, focusMs))?.focusMs ??
    getTimeAtFraction(viewport, 0.5);
  const requestedKeys = (parameters.get('channels') ?? '').split(',').filter(isChannelKey);
  const laneKeys = filterRecordedChannels(overview.minMax, requestedKeys);

  return {
    viewport,
    laneKeys:
      laneKeys.length > 0 ? laneKeys : getDefaultLaneKeys(overview.minMax, alertEvents, DEFAULT_LANE_COUNT),
    cursorIndex: clampSampleIndex(cursorMs / SAMPLE_INTERVAL_MS, drive.sampleCount),
    hoverIndex: null,
    selection: null,
  };
}

export function formatViewState({ viewport, cursorIndex, laneKeys }: ViewState): string {
  const cursorMs = cursorIndex * SAMPLE_INTERVAL_MS;
  return `?from=${viewport.startMs / 1_000}&to=${viewport.endMs / 1_000}&at=${cursorMs / 1_000}&channels=${laneKeys.join(',')}`;
}
