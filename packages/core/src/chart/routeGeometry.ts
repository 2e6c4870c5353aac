/** Plane geometry for routes. Within the extent of one drive, an equirectangular projection is accurate enough. */
import type { Coordinate } from '../drives/route';

const METRES_PER_DEGREE = 111_195;

export interface Point {
  x: number;
  y: number;
}

function getMetresPerLongitudeDegree(lat: number): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Returns the metres east (`x`) and north (`y`) of `origin`. */
export function toLocalPoint(coordinate: Coordinate, origin: Coordinate): Point {
  return {
    x: (coordinate.lon - origin.lon) * getMetresPerLongitudeDegree(origin.lat),
    y: (coordinate.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `toLocalPoint`. */
export function fromLocalPoint(point: Point, origin: Coordinate): Coordinate {
  return {
    lat: origin.lat + point.y / METRES_PER_DEGREE,
    lon: origin.lon + point.x / getMetresPerLongitudeDegree(origin.lat),
  };
}

export function getDistanceMetres(from: Coordinate, to: Coordinate): number {
  const { x, y } = toLocalPoint(to, from);
  return Math.hypot(x, y);
}

export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}

/** Returns each element of `points` with its successor. */
export function getEdges<Vertex>(points: readonly Vertex[]): [from: Vertex, to: Vertex][] {
  const edges: [Vertex, Vertex][] = [];
  let previous: Vertex | undefined;
  for (const point of points) {
    if (previous !== undefined) edges.push([previous, point]);
    previous = point;
  }
  return edges;
}
