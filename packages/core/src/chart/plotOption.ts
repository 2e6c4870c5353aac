/**
 * The parts that all chart options share. All lanes lie in one grid whose axes are in pixels, because echarts
 * lays out one grid much faster than one per lane. An app registers `LineChart`, `GridComponent` and
 * `GraphicComponent`, and draws the text itself.
 */
import type { LineSeriesOption } from 'echarts/charts';
import type { GraphicComponentOption, GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';

import type { Theme } from '../theme/tokens';
import type { LaneFrame } from './laneFrame';

export type PlotOption = ComposeOption<LineSeriesOption | GridComponentOption | GraphicComponentOption> & {
  series: LineSeriesOption[];
  graphic: GraphicComponentOption[];
};

/** A null `y` breaks the line. */
export type PixelPoint = [x: number, y: number | null];

/** echarts draws line series at z 3. */
export const ABOVE_SERIES_Z = 4;

/** echarts neither clones a typed array nor inspects its items. NaN breaks the line. */
function toCoordinates(points: PixelPoint[]): Float32Array {
  const coordinates = new Float32Array(2 * points.length);
  points.forEach((point, index) => {
    coordinates[2 * index] = point[0];
    coordinates[2 * index + 1] = point[1] ?? NaN;
  });
  return coordinates;
}

export function createLineSeries(
  id: string,
  data: PixelPoint[],
  style: { color: string; width: number; opacity?: number },
): LineSeriesOption {
  return {
    id,
    type: 'line',
    // @ts-expect-error echarts reads a typed array with `dimensions` for any series, but its line type omits it.
    data: toCoordinates(data),
    dimensions: ['x', 'y'],
    silent: true,
    clip: false,
    showSymbol: false,
    emphasis: { disabled: true },
    lineStyle: { ...style, cap: 'round', join: 'round' },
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

export function createPlotOption(
  { width, height }: { width: number; height: number },
  series: LineSeriesOption[],
  graphic: GraphicComponentOption[],
): PlotOption {
  return {
    animation: false,
    grid: { left: 0, top: 0, right: 0, bottom: 0, outerBoundsMode: 'none' },
    xAxis: { type: 'value', show: false, min: 0, max: width },
    yAxis: { type: 'value', show: false, min: 0, max: height, inverse: true },
    series,
    graphic,
  };
}
