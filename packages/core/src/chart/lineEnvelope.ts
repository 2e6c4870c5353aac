/** Turns a line that oscillates too fast to read into the outline of the band that it covers. */
import type { PixelPoint } from './lineShape';

/** The longest oscillation that is bridged, in points; a power of two. A dense line has about one point per pixel. */
const WINDOW_SIZE = 16;

type SelectExtreme = (first: number, second: number) => number;

/** Returns the extreme of each run of `WINDOW_SIZE` consecutive values, by doubling the run's length in each pass. */
function getWindowExtremes(values: number[], selectExtreme: SelectExtreme): number[] {
  const extremes = values.slice();
  for (let runLength = 1; runLength < WINDOW_SIZE; runLength *= 2) {
    for (let index = 0; index + runLength < extremes.length; index += 1) {
      extremes[index] = selectExtreme(extremes[index] ?? NaN, extremes[index + runLength] ?? NaN);
    }
  }
  return extremes.slice(0, values.length - WINDOW_SIZE + 1);
}

/** A morphological opening or closing: the first pass bridges oscillations, and the second narrows spikes again. */
function getEdge(values: number[], selectOuter: SelectExtreme, selectInner: SelectExtreme): number[] {
  const createPadding = (value = NaN): number[] => new Array<number>(WINDOW_SIZE - 1).fill(value);
  const paddedValues = createPadding(values[0]).concat(values, createPadding(values.at(-1)));
  return getWindowExtremes(getWindowExtremes(paddedValues, selectOuter), selectInner);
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
