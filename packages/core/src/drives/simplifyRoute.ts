import simplify from 'simplify-js';

import { type Point, toLocalPoint } from '../chart/routeGeometry';
import { omitRepeatedLaps } from './omitRepeatedLaps';
import { MAX_ROUTE_POINT_COUNT, type Route, type RoutePoint } from './route';
import type { YieldToEventLoop } from './yieldToEventLoop';

const INITIAL_TOLERANCE_METRES = 1;
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** Beyond this, sharing the points among all laps of a circuit would visibly cut its corners. */
const MAX_FIX_COUNT_WITH_ALL_LAPS = 2 * MAX_ROUTE_POINT_COUNT;

// The ends of segments and sections survive any tolerance. These limits keep them within MAX_ROUTE_POINT_COUNT.
const MAX_SEGMENT_COUNT = 500;
const SECTION_COUNT = 400;

type ProjectedFix = Point & { fix: RoutePoint };

function selectLongestSegments(route: Route): Route {
  const byLength = [...route].sort((first, second) => second.length - first.length);
  const longestSegments = new Set(byLength.slice(0, MAX_SEGMENT_COUNT));
  return route.filter((segment) => longestSegments.has(segment));
}

/**
 * Simplifies short sections one by one. That leaves points along a straight for its speed colours, and avoids
 * the quadratic time that Douglas-Peucker takes on repeated laps.
 */
function simplifySegment(
  segment: ProjectedFix[],
  sectionSize: number,
  toleranceMetres: number,
): RoutePoint[] {
  const retained = segment.slice(0, 1);
  for (let startIndex = 0; startIndex < segment.length - 1; startIndex += sectionSize) {
    const section = segment.slice(startIndex, startIndex + sectionSize + 1);
    // simplify() returns a subset of the objects that it was given.
    retained.push(...(simplify(section, toleranceMetres, true) as ProjectedFix[]).slice(1));
  }
  return retained.map(({ fix }) => fix);
}

/** Reduces `fullRoute` to at most `MAX_ROUTE_POINT_COUNT` of its own points, with the smallest tolerance that fits. */
export async function simplifyRoute(fullRoute: Route, yieldToEventLoop: YieldToEventLoop): Promise<Route> {
  const origin = fullRoute[0]?.[0];
  if (origin === undefined) return [];
  const distinctRoute =
    fullRoute.flat().length > MAX_FIX_COUNT_WITH_ALL_LAPS ? omitRepeatedLaps(fullRoute) : fullRoute;
  await yieldToEventLoop();
  const segments = selectLongestSegments(distinctRoute).map((segment) =>
    segment.map((fix) => {
      const { x, y } = toLocalPoint(fix, origin);
      return { x, y, fix };
    }),
  );
  const sectionSize = Math.ceil(segments.flat().length / SECTION_COUNT);

  let route: Route;
  let toleranceMetres = INITIAL_TOLERANCE_METRES;
  do {
    await yieldToEventLoop();
    route = segments.map((segment) => simplifySegment(segment, sectionSize, toleranceMetres));
    toleranceMetres *= TOLERANCE_GROWTH_FACTOR;
  } while (route.flat().length > MAX_ROUTE_POINT_COUNT);
  return route;
}
