import { ALERT_CHANNEL_KEYS, type AlertEvent } from '../alerts/alertEvent';
import { buildChannelOverview, type MinMaxOverview } from '../chart/minMaxOverview';
import { roundToDecimals } from '../format/numbers';
import { CHANNEL_KEYS, type ChannelKey } from '../telemetry/channels';
import type { DriveOverview } from './driveOverview';
import { addChunk, createDriveSamples, type DriveSamples } from './driveSamples';
import type { DriveSummary } from './driveSummary';
import { extractRoute } from './extractRoute';
import { findHighlights } from './highlights/findHighlights';
import { isPull } from './highlights/highlight';
import { findSkippedChecks } from './highlights/skippedChecks';
import { iterateChunks } from './iterateChunks';
import type { ChunkReader } from './sampleChunk';
import { SAMPLE_INTERVAL_MS } from './sampleTiming';
import { simplifyRoute } from './simplifyRoute';
import { createRouteThumbnail, createTraceThumbnail } from './thumbnails';
import type { YieldToEventLoop } from './yieldToEventLoop';

const HOURS_PER_SAMPLE = SAMPLE_INTERVAL_MS / 3_600_000;

interface SummarizeOptions {
  sampleCount: number;
  readChunks: ChunkReader;
  alertEvents: readonly AlertEvent[];
  yieldToEventLoop: YieldToEventLoop;
}

async function readSamples({
  sampleCount,
  readChunks,
  yieldToEventLoop,
}: SummarizeOptions): Promise<DriveSamples> {
  const samples = createDriveSamples(sampleCount);
  for await (const { chunkIndex, chunk } of iterateChunks(readChunks, sampleCount)) {
    if (chunk !== null) addChunk(samples, chunkIndex, chunk);
    await yieldToEventLoop();
  }
  return samples;
}

async function buildMinMaxOverview(
  samples: DriveSamples,
  yieldToEventLoop: YieldToEventLoop,
): Promise<MinMaxOverview> {
  const minMax: MinMaxOverview = {};
  for (const channelKey of CHANNEL_KEYS) {
    const channelOverview = buildChannelOverview(samples, channelKey);
    if (channelOverview !== null) minMax[channelKey] = channelOverview;
    await yieldToEventLoop();
  }
  return minMax;
}

function getMaximum(minMax: MinMaxOverview, channelKey: ChannelKey): number | null {
  const extremes = minMax[channelKey]?.extremes.filter((value) => value !== null);
  return extremes === undefined ? null : Math.max(...extremes);
}

function integrateSpeedKm(speeds: Float64Array): number {
  return speeds.reduce((sum, speed) => (speed > 0 ? sum + speed : sum), 0) * HOURS_PER_SAMPLE;
}

/** Prefers wheel speed, because GPS noise adds distance to a parked car. A car without that sensor sends 0. */
function getDistanceKm(samples: DriveSamples, routeLengthMetres: number): number | null {
  const { speed } = samples.columns;
  if (speed === undefined && routeLengthMetres === 0) return null;
  const wheelDistanceKm = speed === undefined ? 0 : integrateSpeedKm(speed);
  return roundToDecimals(wheelDistanceKm > 0 ? wheelDistanceKm : routeLengthMetres / 1_000, 2);
}

/** Computes, once, everything that History and the first picture of Drive detail show. A damaged chunk is a gap. */
export async function summarizeDrive(
  options: SummarizeOptions,
): Promise<{ summary: DriveSummary; overview: DriveOverview }> {
  const { alertEvents, yieldToEventLoop } = options;
  const samples = await readSamples(options);
  const minMax = await buildMinMaxOverview(samples, yieldToEventLoop);
  const { highlights, omittedHighlightCount } = await findHighlights(samples, alertEvents, yieldToEventLoop);
  const { route: fullRoute, lengthMetres } = await extractRoute(samples, yieldToEventLoop);
  await yieldToEventLoop();
  const route = await simplifyRoute(fullRoute, yieldToEventLoop);
  await yieldToEventLoop();
  const routeThumbnail = createRouteThumbnail(fullRoute, route);
  await yieldToEventLoop();

  const maxSpeed = getMaximum(minMax, 'speed');
  const hasMoved = maxSpeed !== null && maxSpeed > 0;
  return {
    summary: {
      distanceKm: getDistanceKm(samples, lengthMetres),
      maxSpeed,
      maxBoost: getMaximum(minMax, 'boost'),
      maxRpm: getMaximum(minMax, 'rpm'),
      maxOilTemp: getMaximum(minMax, 'oilTemp'),
      maxCoolantTemp: getMaximum(minMax, 'coolantTemp'),
      alertCount: alertEvents.length,
      alertChannels: ALERT_CHANNEL_KEYS.filter((key) => alertEvents.some(({ channel }) => channel === key)),
      pullCount: highlights.filter(isPull).length,
      routeThumbnail,
      speedThumbnail: createTraceThumbnail(samples, hasMoved ? 'speed' : 'rpm'),
    },
    overview: { minMax, route, highlights, omittedHighlightCount, skippedChecks: findSkippedChecks(samples) },
  };
}
