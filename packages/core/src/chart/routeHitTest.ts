import type { Coordinate, Route, RoutePoint } from '../drives/route';
import { clampValue } from '../format/numbers';
import { getDistanceMetres, interpolateCoordinate, toLocalPoint } from './routeGeometry';

export interface RouteSample {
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

/** Returns the position on `route` that is nearest to `target`, between points too. Null for an empty route. */
export function findNearestRouteSample(route: Route, target: Coordinate): RouteSample | null {
  let nearestSample: RouteSample | null = null;
  let minDistanceMetres = Infinity;
  for (const segment of route) {
    for (const [index, point] of segment.entries()) {
      const sample = projectOntoEdge(target, point, segment[index + 1] ?? point);
      const distanceMetres = getDistanceMetres(target, sample.coordinate);
      if (distanceMetres < minDistanceMetres) {
        nearestSample = sample;
        minDistanceMetres = distanceMetres;
      }
    }
  }
  return nearestSample;
}
