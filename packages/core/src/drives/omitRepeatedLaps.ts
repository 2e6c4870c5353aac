import type { Route, RoutePoint } from './route';

/** About 28 m of latitude. */
const CELL_SIZE_DEGREES = 0.00025;
const CELLS_PER_PARALLEL = 360 / CELL_SIZE_DEGREES;
const FIXES_PER_SECTION = 60;

function getCellKey({ lat, lon }: RoutePoint): number {
  return Math.floor(lat / CELL_SIZE_DEGREES) * CELLS_PER_PARALLEL + Math.floor(lon / CELL_SIZE_DEGREES);
}

/** Omits each section of `route` whose fixes all lie in grid cells that the car has visited before. */
export function omitRepeatedLaps(route: Route): Route {
  const visitedCellKeys = new Set<number>();
  const segments: Route = [];
  for (const segment of route) {
    for (let startIndex = 0; startIndex < segment.length; startIndex += FIXES_PER_SECTION) {
      // Consecutive sections share a fix.
      const section = segment.slice(startIndex, startIndex + FIXES_PER_SECTION + 1);
      const previousCellCount = visitedCellKeys.size;
      for (const fix of section) visitedCellKeys.add(getCellKey(fix));
      if (visitedCellKeys.size === previousCellCount) continue;

      const lastSegment = segments.at(-1);
      const isContinuation = lastSegment !== undefined && lastSegment.at(-1) === section[0];
      if (isContinuation) lastSegment.push(...section.slice(1));
      else segments.push(section);
    }
  }
  return segments;
}
