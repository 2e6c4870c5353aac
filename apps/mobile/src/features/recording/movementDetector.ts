import { getDistanceMetres } from '@engine-telemetry/core/chart/routeGeometry';
import type { Coordinate } from '@engine-telemetry/core/drives/route';

/** More than the position of a parked phone drifts. */
const MIN_MOVEMENT_METRES = 50;

/** Returns a function that is given each position in turn, and tells whether the phone has moved. */
export function createMovementDetector(): (coordinate: Coordinate) => boolean {
  let referenceCoordinate: Coordinate | null = null;
  return (coordinate) => {
    referenceCoordinate ??= coordinate;
    if (getDistanceMetres(referenceCoordinate, coordinate) < MIN_MOVEMENT_METRES) return false;
    referenceCoordinate = coordinate;
    return true;
  };
}
