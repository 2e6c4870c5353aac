/** Turns a line that oscillates too fast to read into the outline of the band that it covers. */
import type { PixelPoint } from './lineShape';

/** The longest oscillation that is bridged, in points; a power of two. A dense line has about one point per pixel. */
const WINDOW_SIZE = 16;

/** The sign of the difference by which a value is more extreme than another: 1 selects maxima and -1 minima. */
type Direction = 1 | -1;

/** Replaces each value with the extreme of the `WINDOW_SIZE` values from it, doubling the run in each pass. */
function applyWindowExtremes(values: Float64Array, direction: Direction): void {
  for (let runLength = 1; runLength < WINDOW_SIZE; runLength *= 2) {
    for (let index = 0; index + runLength < values.length; index += 1) {
      const laterValue = values[index + runLength] ?? NaN;
      if ((laterValue - (values[index] ?? NaN)) * direction > 0) values[index] = laterValue;
    }
  }
}

/** A morphological opening or closing: the first pass bridges oscillations, and the second narrows spikes again. */
function getEdge(yValues: number[], side: 'top' | 'bottom'): Float64Array {
  const paddingLength = WINDOW_SIZE - 1;
  const edge = new Float64Array(yValues.length + 2 * paddingLength).fill(
    side === 'top' ? Infinity : -Infinity,
  );
  edge.set(yValues, paddingLength);
  applyWindowExtremes(edge, side === 'top' ? -1 : 1);
  applyWindowExtremes(edge, side === 'top' ? 1 : -1);
  return edge.subarray(0, yValues.length);
}

/** Omits the points inside a horizontal run, of which an edge mostly consists. */
function getEdgePoints(xValues: number[], edge: Float64Array): PixelPoint[] {
  const points: PixelPoint[] = [];
  xValues.forEach((x, index) => {
    const y = edge[index] ?? null;
    if (y !== edge[index - 1] || y !== edge[index + 1]) points.push([x, y]);
  });
  return points;
}

function getSegmentOutline(xValues: number[], yValues: number[]): PixelPoint[] {
  const topPoints = getEdgePoints(xValues, getEdge(yValues, 'top'));
  const bottomPoints = getEdgePoints(xValues, getEdge(yValues, 'bottom'));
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
