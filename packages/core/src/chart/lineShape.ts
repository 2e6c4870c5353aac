/** An echarts graphic shape for a line with gaps, and for the area below one. */
import { graphic } from 'echarts/core';

export const LINE_SHAPE_TYPE = 'lineWithGaps';

/** A null `y` breaks the line. */
export type PixelPoint = [x: number, y: number | null];

export interface LineShape {
  /** echarts copies each array of an option, and each array-like property of a shape, but not a nested function. */
  source: { getPoints: () => readonly PixelPoint[] };
  /** When set, each segment is closed along this y, so that it can be filled. */
  baselineY?: number;
}

interface PathBuilder {
  moveTo: (x: number, y: number) => void;
  lineTo: (x: number, y: number) => void;
}

function isGap(point: PixelPoint | undefined): boolean {
  return point === undefined || point[1] === null;
}

function buildLinePath(path: PathBuilder, { source, baselineY }: LineShape): void {
  source.getPoints().forEach((point, index, points) => {
    const x = point[0];
    const y = point[1];
    if (y === null) return;
    const isSegmentStart = isGap(points[index - 1]);

    if (isSegmentStart) path.moveTo(x, baselineY ?? y);
    if (!isSegmentStart || baselineY !== undefined) path.lineTo(x, y);
    if (baselineY !== undefined && isGap(points[index + 1])) path.lineTo(x, baselineY);
  });
}

/** An extension for echarts' `use`. */
export function installLineShape(): void {
  graphic.registerShape(
    LINE_SHAPE_TYPE,
    graphic.extendShape({
      buildPath: (path, shape) => buildLinePath(path as PathBuilder, shape as LineShape),
    }),
  );
}
