/** Copies without coordinates, for a reader without `includeRoute`. A route can reveal the owner's address. */
import type { DriveOverview } from './driveOverview';
import type { DriveSummary } from './driveSummary';
import { ROUTE_COLUMN_KEYS, type SampleChunk } from './sampleChunk';

export function removeRouteFromSummary(summary: DriveSummary): DriveSummary {
  return { ...summary, routeThumbnail: [] };
}

export function removeRouteFromOverview(overview: DriveOverview): DriveOverview {
  return { ...overview, route: [] };
}

export function removeRouteFromChunk(chunk: SampleChunk): SampleChunk {
  const columns = { ...chunk.columns };
  for (const columnKey of ROUTE_COLUMN_KEYS) delete columns[columnKey];
  return { ...chunk, columns };
}
