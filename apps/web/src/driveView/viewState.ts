/** What the viewer looks at in a drive, and the transitions that change more than one part of it. */
import type { DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';
import { addHighlightLane } from '@engine-telemetry/core/chart/chartChannels';
import {
  centerViewport,
  clampViewport,
  containsTime,
  getViewportAround,
  type TimeRange,
} from '@engine-telemetry/core/chart/viewport';
import type { Highlight } from '@engine-telemetry/core/drives/highlights/highlight';
import type { SampleRange } from '@engine-telemetry/core/drives/sampleRanges';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { clampValue } from '@engine-telemetry/core/format/numbers';
import type { ChannelKey } from '@engine-telemetry/core/telemetry/channels';

/** Both samples are selected. `anchorIndex` is where the selection began, and may be the later one. */
interface Selection {
  anchorIndex: number;
  focusIndex: number;
}

export interface ViewState {
  viewport: TimeRange;
  laneKeys: readonly ChannelKey[];
  cursorIndex: number;
  /** The sample under the mouse. It is shown instead of `cursorIndex` until the mouse leaves the chart. */
  hoverIndex: number | null;
  selection: Selection | null;
}

export function getShownSampleIndex({ cursorIndex, hoverIndex }: ViewState): number {
  return hoverIndex ?? cursorIndex;
}

export function clampSampleIndex(sampleIndex: number, sampleCount: number): number {
  return clampValue(Math.round(sampleIndex), 0, Math.max(sampleCount - 1, 0));
}

/** Moves the cursor, and the viewport too when the cursor would be outside it. */
export function moveCursor(state: ViewState, sampleIndex: number, sampleCount: number): ViewState {
  const cursorIndex = clampSampleIndex(sampleIndex, sampleCount);
  const cursorMs = cursorIndex * SAMPLE_INTERVAL_MS;
  const viewport = containsTime(state.viewport, cursorMs)
    ? state.viewport
    : centerViewport(state.viewport, cursorMs, sampleCount);
  return { ...state, viewport, cursorIndex, hoverIndex: null };
}

/** Moves the cursor and selects up to it. A selection that ends at the cursor keeps its anchor. */
export function extendSelection(state: ViewState, sampleIndex: number, sampleCount: number): ViewState {
  const shownIndex = getShownSampleIndex(state);
  const anchorIndex = state.selection?.focusIndex === shownIndex ? state.selection.anchorIndex : shownIndex;
  const movedState = moveCursor(state, sampleIndex, sampleCount);
  const focusIndex = movedState.cursorIndex;
  return { ...movedState, selection: focusIndex === anchorIndex ? null : { anchorIndex, focusIndex } };
}

export function getSelectedSamples({ anchorIndex, focusIndex }: Selection): SampleRange {
  return { startIndex: Math.min(anchorIndex, focusIndex), endIndex: Math.max(anchorIndex, focusIndex) + 1 };
}

export function getSelectedTimes(selection: Selection): TimeRange {
  const { startIndex, endIndex } = getSelectedSamples(selection);
  return { startMs: startIndex * SAMPLE_INTERVAL_MS, endMs: (endIndex - 1) * SAMPLE_INTERVAL_MS };
}

export function zoomToSelection(state: ViewState, sampleCount: number): ViewState {
  if (state.selection === null) return state;
  return {
    ...state,
    viewport: clampViewport(getSelectedTimes(state.selection), sampleCount),
    selection: null,
  };
}

/** Zooms to `highlight`, shows the lane in which it can be seen, and moves the cursor to it. */
export function focusHighlight(
  state: ViewState,
  highlight: Highlight,
  { drive, overview }: DriveDetail,
): ViewState {
  const viewport = getViewportAround(highlight, drive.sampleCount);
  const laneKeys = addHighlightLane(overview.minMax, state.laneKeys, highlight);
  return moveCursor(
    { ...state, viewport, laneKeys },
    highlight.focusMs / SAMPLE_INTERVAL_MS,
    drive.sampleCount,
  );
}
