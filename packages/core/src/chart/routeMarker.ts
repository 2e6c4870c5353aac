import { type DriveSamples, getSampleValue } from '../drives/driveSamples';
import { type Coordinate, MAX_FIX_GAP_SAMPLE_COUNT } from '../drives/route';
import { interpolateCoordinate } from './routeGeometry';

/** Returns the first fix from `sampleIndex` in the direction of `step`, within the distance that can be joined. */
function findFix(
  samples: DriveSamples,
  sampleIndex: number,
  step: 1 | -1,
): { coordinate: Coordinate; sampleDistance: number } | null {
  for (let sampleDistance = 0; sampleDistance <= MAX_FIX_GAP_SAMPLE_COUNT; sampleDistance += 1) {
    const lat = getSampleValue(samples, 'lat', sampleIndex + sampleDistance * step);
    const lon = getSampleValue(samples, 'lon', sampleIndex + sampleDistance * step);
    if (lat !== null && lon !== null) return { coordinate: { lat, lon }, sampleDistance };
  }
  return null;
}

/** Returns the car's position at `sampleIndex`, or null where the route is broken or its chunk is not loaded. */
export function getMarkerCoordinate(samples: DriveSamples, sampleIndex: number): Coordinate | null {
  const previous = findFix(samples, sampleIndex, -1);
  const next = findFix(samples, sampleIndex, 1);
  if (previous === null || next === null) return null;
  const gapSampleCount = previous.sampleDistance + next.sampleDistance;
  if (gapSampleCount === 0) return previous.coordinate;
  if (gapSampleCount > MAX_FIX_GAP_SAMPLE_COUNT) return null;
  return interpolateCoordinate(
    previous.coordinate,
    next.coordinate,
    previous.sampleDistance / gapSampleCount,
  );
}
