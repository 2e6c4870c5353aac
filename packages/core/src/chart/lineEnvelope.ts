/** Turns a line that oscillates too fast to read into the outline of the band that it covers. */
import type { PixelPoint } from './plotOption';

/** The longest oscillation that is bridged, in points. A dense line has about one point per pixel. */
const WINDOW_SIZE = 15;

type SelectExtreme = (...values: number[]) => number;

/** A morphological opening or closing: the first pass bridges oscillations, and the second narrows spikes again. */
function getEdge(values: number[], selectOuter: SelectExtreme, selectInner: SelectExtreme): number[] {
  const windowExtremes = Array.from({ length: values.length + WINDOW_SIZE - 1 }, (_value, endIndex) =>
    selectOuter(...values.slice(Math.max(endIndex + 1 - WINDOW_SIZE, 0), endIndex + 1)),
  );
  return values.map((_value, index) => selectInner(...windowExtremes.slice(index, index + WINDOW_SIZE)));
}

/** Omits the points inside a horizontal run, of which an edge mostly consists. */
function getEdgePoints(xValues: number[], yValues: number[]): PixelPoint[] {
  return xValues
    .map((x, index): PixelPoint => [x, yValues[index] ?? null])
    .filter((point, index) => point[1] !== yValues[index - 1] || point[1] !== yValues[index + 1]);
}

function getSegmentOutline(xValues: number[], yValues: number[]): PixelPoint[] {
  const topPoints = getEdgePoints(xValues, getEdge(yValues, Math.min, Math.max));
  const bottomPoints = getEdgePoints(xValues, getEdge(yValues, Math.max, Math.min));
  return topPoints.concat(bottomPoints.reverse());
}

/** Returns one closed outline for each part of `points` between gaps. An isolated spike keeps its height and width. */
export function getLineEnvelope(points: readonly PixelPoint[]): PixelPoint[] {
  const outline: PixelPoint[] = [];
  let xValues: number[] = [];
  let yValues: number[] = [];
  for (const point of points) {
    if (point[1] === null) {
      outline.push(...getSegmentOutline(xValues, yValues), point);
      xValues = [];
      yValues = [];
    } else {
      xValues.push(point[0]);
      yValues.push(point[1]);
    }
  }
  return [...outline, ...getSegmentOutline(xValues, yValues)];
}
