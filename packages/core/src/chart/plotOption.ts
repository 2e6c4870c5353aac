/**
 * The parts that all chart options share. Lines are graphic elements at pixel positions and not series, because
 * their points are already downsampled and scaled, and echarts' series pipeline would only repeat that work.
 * An app registers `GraphicComponent` and `installLineShape`, and draws the text itself.
 */
import type { GraphicComponentOption } from 'echarts/components';

import type { Theme } from '../theme/tokens';
import type { LaneFrame } from './laneFrame';
import { LINE_SHAPE_TYPE, type LineShape, type PixelPoint } from './lineShape';

interface LineElement {
  type: typeof LINE_SHAPE_TYPE;
  silent: true;
  z: number;
  shape: LineShape;
  style: Record<string, string | number>;
}

export type PlotElement = GraphicComponentOption | LineElement;

export type PlotOption = { animation: false; graphic: PlotElement[] };

const LINE_Z = 1;
export const ABOVE_LINES_Z = 2;

export function createLine(
  points: PixelPoint[],
  { color, width, opacity = 1 }: { color: string; width: number; opacity?: number },
): PlotElement {
  return {
    type: LINE_SHAPE_TYPE,
    silent: true,
    z: LINE_Z,
    shape: { source: { getPoints: () => points } },
    style: { fill: 'none', stroke: color, lineWidth: width, lineCap: 'round', lineJoin: 'bevel', opacity },
  };
}

/** Fills the area between `points` and `baselineY`. */
export function createArea(
  points: PixelPoint[],
  baselineY: number,
  { color, opacity }: { color: string; opacity: number },
): PlotElement {
  return {
    type: LINE_SHAPE_TYPE,
    silent: true,
    z: LINE_Z,
    shape: { source: { getPoints: () => points }, baselineY },
    style: { fill: color, opacity },
  };
}

export function createRule(
  shape: { x1: number; y1: number; x2: number; y2: number },
  stroke: string,
  lineDash?: number[],
): GraphicComponentOption {
  return { type: 'line', silent: true, shape, style: { stroke, lineWidth: 1, lineDash } };
}

export function createBaseline(
  { plotBottom }: LaneFrame,
  width: number,
  theme: Theme,
): GraphicComponentOption {
  const y = Math.round(plotBottom) - 0.5;
  return createRule({ x1: 0, y1: y, x2: width, y2: y }, theme.colors.border);
}

export function createPlotOption(elements: PlotElement[]): PlotOption {
  return { animation: false, graphic: elements };
}
