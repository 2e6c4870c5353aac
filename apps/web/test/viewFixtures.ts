import type { ViewState } from '../src/driveView/viewState';

/** A drive whose last sample is at 600 s. */
export const SAMPLE_COUNT = 6_001;

export const VIEW_STATE: ViewState = {
  viewport: { startMs: 100_000, endMs: 120_000 },
  laneKeys: ['rpm', 'afr'],
  cursorIndex: 1_050,
  hoverIndex: null,
  selection: null,
};
