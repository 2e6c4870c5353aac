import simplify from 'simplify-js';

import type { Point } from '../chart/routeGeometry';
import { createRouteProjection, type RouteProjection } from '../chart/routeProjection';
import { clampValue } from '../format/numbers';
import type { DriveSamples } from './driveSamples';
import { type DriveSummary, MAX_THUMBNAIL_POINT_COUNT, THUMBNAIL_SIZE } from './driveSummary';
import { getRangeStatistics } from './rangeStatistics';
import type { Route } from './route';

type Thumbnail = DriveSummary['routeThumbnail'];

// Lengths are in thumbnail units.
const MIN_POINT_SPACING = 2;
const LAP_CLOSING_DISTANCE = 3;
const MIN_LAP_LENGTH = 2 * THUMBNAIL_SIZE;
const TOLERANCE_STEP = 0.5;

const TRACE_POINT_COUNT = 14;

function toThumbnail(points: Point[]): Thumbnail {
  const roundToGrid = (value: number): number => clampValue(Math.round(value), 0, THUMBNAIL_SIZE);
  return points.map(({ x, y }) => [roundToGrid(x), roundToGrid(y)]);
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Projects `route` up to where it first closes a lap. A thumbnail has too few points for several laps. */
function projectFirstLap(route: Route, projection: RouteProjection): Point[] {
  const path: (Point & { pathLength: number })[] = [];
  for (const fix of route.flat()) {
    const point = projection.toPoint(fix);
    const previous = path.at(-1);
    if (previous !== undefined && getDistance(previous, point) < MIN_POINT_SPACING) continue;
    const pathLength = previous === undefined ? 0 : previous.pathLength + getDistance(previous, point);
    const lapStart = path.find(
      (earlier) =>
        pathLength - earlier.pathLength >= MIN_LAP_LENGTH &&
        getDistance(earlier, point) <= LAP_CLOSING_DISTANCE,
    );
    if (lapStart !== undefined) return [...path, lapStart];
    path.push({ ...point, pathLength });
  }
  return path;
}

/** `simplifiedRoute` gives the bounds, and `fullRoute` the detail that a single lap of a long drive needs. */
export function createRouteThumbnail(fullRoute: Route, simplifiedRoute: Route): Thumbnail {
  if (simplifiedRoute.length === 0) return [];
  const viewport = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, padding: 0 };
  let points = projectFirstLap(fullRoute, createRouteProjection(simplifiedRoute, viewport));
  let tolerance = 0;
  while (points.length > MAX_THUMBNAIL_POINT_COUNT) {
    tolerance += TOLERANCE_STEP;
    points = simplify(points, tolerance, true);
  }
  return toThumbnail(points);
}

/** Draws the mean of `channelKey` over time, from 0 at the bottom to the highest mean at the top. */
export function createTraceThumbnail(samples: DriveSamples, channelKey: 'speed' | 'rpm'): Thumbnail {
  const getBucketStart = (bucketIndex: number): number =>
    Math.floor((samples.sampleCount * bucketIndex) / TRACE_POINT_COUNT);
  const means = Array.from({ length: TRACE_POINT_COUNT }, (_element, bucketIndex) => {
    const bucket = { startIndex: getBucketStart(bucketIndex), endIndex: getBucketStart(bucketIndex + 1) };
    return getRangeStatistics(samples, channelKey, bucket)?.mean ?? null;
  });
  const maxMean = Math.max(1, ...means.map((mean) => mean ?? 0));
  const xStep = THUMBNAIL_SIZE / (TRACE_POINT_COUNT - 1);
  return toThumbnail(
    means.flatMap((mean, bucketIndex) =>
      mean === null ? [] : { x: bucketIndex * xStep, y: THUMBNAIL_SIZE * (1 - mean / maxMean) },
    ),
  );
}
