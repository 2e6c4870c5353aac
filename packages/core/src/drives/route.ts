import * as v from 'valibot';

import { finiteNumberSchema } from '../api/fields';
import { SAMPLE_INTERVAL_MS, sampleCountSchema } from './sampleTiming';

export const MAX_ROUTE_POINT_COUNT = 2_000;

export interface Coordinate {
  lat: number;
  lon: number;
}

const routePointSchema = v.object({
  sampleIndex: sampleCountSchema,
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  /** In km/h. */
  speed: finiteNumberSchema,
});

/** Segments of real GPS fixes in time order. No line joins one segment to the next. Empty without GPS. */
export const routeSchema = v.pipe(
  v.array(v.pipe(v.array(routePointSchema), v.minLength(1))),
  v.check(
    (segments) => segments.flat().length <= MAX_ROUTE_POINT_COUNT,
    `must have at most ${MAX_ROUTE_POINT_COUNT} points`,
  ),
);

export type RoutePoint = v.InferOutput<typeof routePointSchema>;
export type Route = RoutePoint[][];

/** Fixes further apart than this are not joined: the route breaks and the map marker is hidden between them. */
export const MAX_FIX_GAP_SAMPLE_COUNT = 3_000 / SAMPLE_INTERVAL_MS;
