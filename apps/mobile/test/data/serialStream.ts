/** The ECU's serial line at its full rate. Unlike the simulator, it spaces the notifications evenly. */
import { createEngineModel, type EngineModel } from '@engine-telemetry/core/dev/engineModel';
import { encodeFrames, type WireValues } from '@engine-telemetry/core/dev/frameEncoder';
import { FRAME_LENGTH } from '@engine-telemetry/core/telemetry/serialDecoder';
import { WIRE_CHANNELS } from '@engine-telemetry/core/telemetry/wireChannels';

import { splitIntoNotifications } from '../../dev/simulator/notificationStream';

const FRAMES_PER_SECOND = 384;
const BYTES_PER_SECOND = FRAMES_PER_SECOND * FRAME_LENGTH;
const CYCLE_DURATION_MS = (1_000 * WIRE_CHANNELS.length) / FRAMES_PER_SECOND;
const SECONDS_PER_HOUR = 3_600;
/** The engine overheats during these seconds of every hour. */
const OVERHEATING_SECONDS = { start: 1_800, end: 1_860 };

interface StreamOptions {
  seed: number;
  durationMs: number;
  /** Replace the values of the engine model. */
  fixedValues?: WireValues;
}

export interface SerialStream {
  bytes: Uint8Array;
  /** One per second. */
  gpsReadings: ReturnType<EngineModel['getGpsReading']>[];
}

/** Generates laps of a circuit. */
export function generateSerialStream({ seed, durationMs, fixedValues }: StreamOptions): SerialStream {
  const engineModel = createEngineModel({ seed });
  const cycles: Uint8Array[] = [];
  const gpsReadings: SerialStream['gpsReadings'] = [];
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CYCLE_DURATION_MS) {
    const secondIndex = Math.floor(elapsedMs / 1_000);
    const secondOfHour = secondIndex % SECONDS_PER_HOUR;
    const isOverheating = secondOfHour >= OVERHEATING_SECONDS.start && secondOfHour < OVERHEATING_SECONDS.end;
    const conditions = { mode: 'track', isOverheating, hasLowOilPressure: false, isKnocking: false } as const;
    cycles.push(encodeFrames({ ...engineModel.advanceTime(CYCLE_DURATION_MS, conditions), ...fixedValues }));
    gpsReadings[secondIndex] ??= engineModel.getGpsReading();
  }
  return { bytes: new Uint8Array(Buffer.concat(cycles)), gpsReadings };
}

/** Returns the notifications of one second, each with its time from the start of that second. */
export function getNotifications(
  { bytes }: SerialStream,
  secondIndex: number,
): { bytes: Uint8Array; offsetMs: number }[] {
  const startIndex = secondIndex * BYTES_PER_SECOND;
  return splitIntoNotifications(bytes.subarray(startIndex, startIndex + BYTES_PER_SECOND)).map(
    (notificationBytes, index, notifications) => ({
      bytes: notificationBytes.slice(),
      offsetMs: Math.round((1_000 * (index + 1)) / notifications.length),
    }),
  );
}
