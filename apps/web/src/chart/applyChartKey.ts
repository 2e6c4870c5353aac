import { getFractionAtTime, getFullViewport, zoomViewport } from '@engine-telemetry/core/chart/viewport';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';

import {
  extendSelection,
  getShownSampleIndex,
  moveCursor,
  zoomToSelection,
  type ViewState,
} from '../driveView/viewState';

const PAGE_STEP_SAMPLE_COUNT = 100;
const ZOOM_STEP_SCALE = 2;

/** The number of samples by which each key moves the cursor. */
const CURSOR_OFFSETS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -PAGE_STEP_SAMPLE_COUNT,
  PageUp: PAGE_STEP_SAMPLE_COUNT,
  Home: -Infinity,
  End: Infinity,
};

/** Zooms one step around the cursor, or around the middle when the cursor is outside the viewport. */
export function stepZoom(state: ViewState, direction: 'in' | 'out', sampleCount: number): ViewState {
  const cursorFraction = getFractionAtTime(state.viewport, getShownSampleIndex(state) * SAMPLE_INTERVAL_MS);
  const anchorFraction = cursorFraction >= 0 && cursorFraction <= 1 ? cursorFraction : 0.5;
  const scale = direction === 'in' ? ZOOM_STEP_SCALE : 1 / ZOOM_STEP_SCALE;
  return { ...state, viewport: zoomViewport(state.viewport, { scale, anchorFraction }, sampleCount) };
}

/** Returns the state after a key press, or null when the chart does not use the key. */
export function applyChartKey(
  state: ViewState,
  { key, shiftKey }: { key: string; shiftKey: boolean },
  sampleCount: number,
): ViewState | null {
  const cursorOffset = CURSOR_OFFSETS[key];
  if (cursorOffset !== undefined) {
    const sampleIndex = getShownSampleIndex(state) + cursorOffset;
    return shiftKey
      ? extendSelection(state, sampleIndex, sampleCount)
      : moveCursor(state, sampleIndex, sampleCount);
  }
  switch (key) {
    case '+':
    case '=':
      return stepZoom(state, 'in', sampleCount);
    case '-':
      return stepZoom(state, 'out', sampleCount);
    case '0':
      return { ...state, viewport: getFullViewport(sampleCount) };
    case 'Enter':
      return zoomToSelection(state, sampleCount);
    case 'Escape':
      return { ...state, selection: null };
    default:
      return null;
  }
}
