import type { AlertEvent } from '../src/alerts/alertEvent';
import { appendSample, attachPosition } from '../src/drives/chunkBuilder';
import type { ChunkReader, SampleChunk } from '../src/drives/sampleChunk';
import { MAX_DRIVE_DURATION_MS, SAMPLE_INTERVAL_MS, SAMPLES_PER_CHUNK } from '../src/drives/sampleTiming';
import { EMPTY_VALUES, type TelemetryValues } from '../src/telemetry/channels';
import { WIRE_CHANNELS } from '../src/telemetry/wireChannels';
import { createAlertEventFinder } from './alertEventFinder';
import type { DrivingMode } from './drivetrainModel';
import { createEngineModel, type EngineConditions, type EngineValues } from './engineModel';

export const OIL_PRESSURE_DROP_DURATION_MS = 300;
const KNOCK_DURATION_MS = 400;
const INITIAL_IDLE_DURATION_MS = 1_000;
const FIX_INTERVAL_MS = 1_000;
const DEFAULT_STARTED_AT = Date.parse('2027-01-08T14:20:00Z');

interface Interval {
  startMs: number;
  durationMs: number;
}

/** Every `…Ms` position is measured from the start of the drive. */
export interface GenerateDriveOptions {
  seed: number;
  durationMs: number;
  startedAt?: number;
  mode?: DrivingMode;
  hasRoute?: boolean;
  isColdStart?: boolean;
  /** The oil alert fires after about 40 s of it, and the coolant alert after about 100 s. */
  overheating?: Interval;
  oilPressureDropStartMs?: number;
  knockStartMs?: number;
  /** Intervals without engine data. GPS continues through them. */
  gaps?: Interval[];
}

interface GeneratedDrive {
  startedAt: number;
  sampleCount: number;
  chunks: SampleChunk[];
  readChunks: ChunkReader;
  /** What the default alert settings raise. Only the ids differ between calls. */
  alertEvents: AlertEvent[];
}

function isWithin(
  elapsedMs: number,
  { startMs = Infinity, durationMs = 0 }: Partial<Interval> = {},
): boolean {
  return elapsedMs >= startMs && elapsedMs < startMs + durationMs;
}

function getConditions(options: GenerateDriveOptions, elapsedMs: number): EngineConditions {
  return {
    mode: elapsedMs < INITIAL_IDLE_DURATION_MS ? 'parked' : (options.mode ?? 'track'),
    isOverheating: isWithin(elapsedMs, options.overheating),
    hasLowOilPressure: isWithin(elapsedMs, {
      startMs: options.oilPressureDropStartMs,
      durationMs: OIL_PRESSURE_DROP_DURATION_MS,
    }),
    isKnocking: isWithin(elapsedMs, { startMs: options.knockStartMs, durationMs: KNOCK_DURATION_MS }),
  };
}

/** Applies the wire's resolution, so that a generated drive compresses like a recorded one. */
function toTelemetryValues(engineValues: EngineValues): TelemetryValues {
  const values = { ...EMPTY_VALUES };
  for (const { key, divider } of WIRE_CHANNELS) {
    if (key !== 'barometricPressure') values[key] = Math.round(engineValues[key] * divider) / divider;
  }
  values.boost = (Math.round(engineValues.manifoldPressure) - engineValues.barometricPressure) / 100;
  return values;
}

export function generateDrive(options: GenerateDriveOptions): GeneratedDrive {
  const {
    seed,
    durationMs,
    isColdStart,
    startedAt = DEFAULT_STARTED_AT,
    hasRoute = true,
    gaps = [],
  } = options;
  if (durationMs > MAX_DRIVE_DURATION_MS) {
    throw new RangeError(`durationMs ${durationMs} must be at most ${MAX_DRIVE_DURATION_MS}`);
  }
  const engineModel = createEngineModel({ seed, isColdStart });
  const findAlertEvents = createAlertEventFinder(startedAt);
  const sampleCount = Math.ceil(durationMs / SAMPLE_INTERVAL_MS);
  const chunks: SampleChunk[] = [];
  const alertEvents: AlertEvent[] = [];

  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    const elapsedMs = sampleIndex * SAMPLE_INTERVAL_MS;
    const engineValues = engineModel.advanceTime(SAMPLE_INTERVAL_MS, getConditions(options, elapsedMs));
    const values = gaps.some((gap) => isWithin(elapsedMs, gap))
      ? EMPTY_VALUES
      : toTelemetryValues(engineValues);

    const chunk = (chunks[Math.floor(sampleIndex / SAMPLES_PER_CHUNK)] ??= { sampleCount: 0, columns: {} });
    appendSample(chunk, values);
    if (hasRoute && elapsedMs % FIX_INTERVAL_MS === 0) {
      attachPosition(chunk, chunk.sampleCount - 1, engineModel.getGpsReading());
    }
    alertEvents.push(...findAlertEvents(values, elapsedMs));
  }

  const readChunks: ChunkReader = (firstChunkIndex, chunkCount) =>
    Promise.resolve(chunks.slice(firstChunkIndex, firstChunkIndex + chunkCount));
  return { startedAt, sampleCount, chunks, readChunks, alertEvents };
}
