import type { Coordinate } from '@engine-telemetry/core/drives/route';

/** "38.16123, -122.45432": accurate to about a metre, in the form that map apps accept. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
