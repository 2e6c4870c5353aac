import type { Coordinate, Route } from '../drives/route';
import { fromLocalPoint, type Point, toLocalPoint } from './routeGeometry';

/** About 110 m of latitude, so that the GPS noise of a parked car is not magnified to fill the map. */
const MIN_SPAN_DEGREES = 0.001;

interface RouteBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface RouteProjection {
  toPoint: (coordinate: Coordinate) => Point;
  toCoordinate: (point: Point) => Coordinate;
}

function getSpan(degrees: number[]): [min: number, max: number] {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** Returns bounds with a non-zero area. `route` must have a point. */
export function getRouteBounds(route: Route): RouteBounds {
  const points = route.flat();
  const [south, north] = getSpan(points.map(({ lat }) => lat));
  const [west, east] = getSpan(points.map(({ lon }) => lon));
  return { south, west, north, east };
}

/** Centres `route` in a viewport at one scale for both axes, with north up and y pointing down. */
export function createRouteProjection(
  route: Route,
  { width, height, padding }: { width: number; height: number; padding: number },
): RouteProjection {
  const { south, west, north, east } = getRouteBounds(route);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const corner = toLocalPoint({ lat: north, lon: east }, center);
  const pixelsPerMetre = Math.min((width / 2 - padding) / corner.x, (height / 2 - padding) / corner.y);
  return {
    toPoint: (coordinate) => {
      const { x, y } = toLocalPoint(coordinate, center);
      return { x: width / 2 + x * pixelsPerMetre, y: height / 2 - y * pixelsPerMetre };
    },
    toCoordinate: ({ x, y }) =>
      fromLocalPoint({ x: (x - width / 2) / pixelsPerMetre, y: (height / 2 - y) / pixelsPerMetre }, center),
  };
}
