import { getDistanceMetres } from '../chart/routeGeometry';
import { type DriveSamples, getSampleValue } from './driveSamples';
import { MAX_FIX_GAP_SAMPLE_COUNT, type Route, type RoutePoint } from './route';
import { getDurationMs } from './sampleTiming';
import type { YieldToEventLoop } from './yieldToEventLoop';

const KMH_PER_METRE_PER_MS = 3_600;

/** Returns every fix, with the ECU's speed, or 0 without one. */
function findFixes(samples: DriveSamples): RoutePoint[] {
  const { lat: latitudes, lon: longitudes } = samples.columns;
  if (latitudes === undefined || longitudes === undefined) return [];
  const fixes: RoutePoint[] = [];
  for (let sampleIndex = 0; sampleIndex < samples.sampleCount; sampleIndex += 1) {
    const lat = latitudes[sampleIndex] ?? NaN;
    const lon = longitudes[sampleIndex] ?? NaN;
    if (lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180) {
      fixes.push({ sampleIndex, lat, lon, speed: getSampleValue(samples, 'speed', sampleIndex) ?? 0 });
    }
  }
  return fixes;
}

/**
 * Returns the unsimplified route and its length. Where the ECU gives no speed, as in a data gap or a car
 * without a speed sensor, the speed comes from the distance between fixes.
 */
export async function extractRoute(
  samples: DriveSamples,
  yieldToEventLoop: YieldToEventLoop,
): Promise<{ route: Route; lengthMetres: number }> {
  const fixes = findFixes(samples);
  await yieldToEventLoop();

  const route: Route = [];
  let lengthMetres = 0;
  for (const fix of fixes) {
    const segment = route.at(-1);
    const previous = segment?.at(-1);
    if (!segment || !previous || fix.sampleIndex - previous.sampleIndex > MAX_FIX_GAP_SAMPLE_COUNT) {
      route.push([fix]);
      continue;
    }
    const distanceMetres = getDistanceMetres(previous, fix);
    const metresPerMs = distanceMetres / getDurationMs(fix.sampleIndex - previous.sampleIndex);
    if (fix.speed === 0) fix.speed = Math.round(metresPerMs * KMH_PER_METRE_PER_MS);
    if (segment.length === 1 && previous.speed === 0) previous.speed = fix.speed;
    segment.push(fix);
    lengthMetres += distanceMetres;
  }
  return { route, lengthMetres };
}
