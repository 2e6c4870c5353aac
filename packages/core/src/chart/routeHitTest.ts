import type { Coordinate, Route, RoutePoint } from '../drives/route';
import { clampValue } from '../format/numbers';
import { getDistanceMetres, interpolateCoordinate, toLocalPoint } from './routeGeometry';

// Time away from the cursor counts as distance, up to the width of a track plus the GPS error.
const PENALTY_METRES_PER_SAMPLE = 0.02;
const MAX_PENALTY_METRES = 20;

interface RouteSample {
  sampleIndex: number;
  coordinate: Coordinate;
}

function projectOntoEdge(target: Coordinate, from: RoutePoint, to: RoutePoint): RouteSample {
  const edge = toLocalPoint(to, from);
  const offset = toLocalPoint(target, from);
  const squaredLength = edge.x ** 2 + edge.y ** 2;
  const dotProduct = offset.x * edge.x + offset.y * edge.y;
  const fraction = squaredLength === 0 ? 0 : clampValue(dotProduct / squaredLength, 0, 1);
  return {
    sampleIndex: Math.round(from.sampleIndex + (to.sampleIndex - from.sampleIndex) * fraction),
    coordinate: interpolateCoordinate(from, to, fraction),
  };
}

/**
 * Returns the position on `route` that is nearest to `target`, between points too. Null for an empty route.
 * Where laps overlap, it stays in the lap of `cursorSampleIndex`.
 */
export function findNearestRouteSample(
  route: Route,
  target: Coordinate,
  cursorSampleIndex = 0,
): RouteSample | null {
  let nearestSample: RouteSample | null = null;
  let minCostMetres = Infinity;
  for (const segment of route) {
    for (const [index, point] of segment.entries()) {
      const sample = projectOntoEdge(target, point, segment[index + 1] ?? point);
      const timePenaltyMetres = Math.abs(sample.sampleIndex - cursorSampleIndex) * PENALTY_METRES_PER_SAMPLE;
      const costMetres =
        getDistanceMetres(target, sample.coordinate) + Math.min(timePenaltyMetres, MAX_PENALTY_METRES);
      if (costMetres < minCostMetres) {
        nearestSample = sample;
        minCostMetres = costMetres;
      }
    }
  }
  return nearestSample;
}
