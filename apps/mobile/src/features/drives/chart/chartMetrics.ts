import { LAYOUT } from '@engine-telemetry/core/theme/tokens';

export const AXIS_HEIGHT = 28;
export const STRIP_HEIGHT = 30;
/** The axis, the overview strip and the toolbar below the lanes. */
export const CHART_CONTROLS_HEIGHT = AXIS_HEIGHT + STRIP_HEIGHT + LAYOUT.minTouchSize;
export const CHART_CARD_TOP_PADDING = 8;

/** Text inside a chart has a fixed space, so it grows less than other text. */
export const MAX_CHART_FONT_SCALE = 1.2;

/** The width of a digit of an axis label at `MAX_CHART_FONT_SCALE`. */
const AXIS_CHARACTER_WIDTH = 7;

export function getAxisLabelWidth(label: string): number {
  return label.length * AXIS_CHARACTER_WIDTH;
}

/** Returns the left edge of a box that is centred on `x` as far as the plot's edges allow. */
export function getCenteredLeft(x: number, boxWidth: number, plotWidth: number): number {
  'worklet';
  return Math.max(0, Math.min(x - boxWidth / 2, plotWidth - boxWidth));
}

export function isInsidePlot(x: number, plotWidth: number): boolean {
  'worklet';
  return x >= -1 && x <= plotWidth + 1;
}
