import { createAlertEventFinder } from '@engine-telemetry/core/dev/alertEventFinder';
import { createSerialDecoder } from '@engine-telemetry/core/telemetry/serialDecoder';
import { DEFAULT_FIRMWARE_SCALES } from '@engine-telemetry/core/telemetry/wireChannels';

import { createRecorder } from '../../src/features/recording/recorder';
import { createLiveTelemetry } from '../../src/features/telemetry/liveTelemetry';
import { parseReplayInput } from '../replay/parseReplayInput';
import type { RunningApp } from './storeGeneratedDrive';

const ROWS_PER_YIELD = 500;

/**
 * Stores a log or a raw capture as a drive that has just ended, and resolves with the id of its last part.
 * It runs a second decoder and recorder on the log's own time, so the live ones are not disturbed.
 */
export async function storeLog({ runtime, services }: RunningApp, text: string): Promise<string | null> {
  const { rows } = parseReplayInput(text);
  const startedAt = services.clock.getEpochMs() - (rows.at(-1)?.elapsedMs ?? 0);
  let timeMs = 0;
  const clock = { ...services.clock, getMonotonicMs: () => timeMs, getEpochMs: () => startedAt + timeMs };
  const decoder = createSerialDecoder();
  const telemetry = createLiveTelemetry();
  const findAlertEvents = createAlertEventFinder(startedAt);
  const recorder = createRecorder({ ...services, ...runtime, clock, telemetry, getVehicleId: () => null });

  recorder.startRecording();
  for (const [rowIndex, { elapsedMs, bytes, position }] of rows.entries()) {
    timeMs = elapsedMs;
    const { readings, frameCount } = decoder.decodeBytes(bytes, DEFAULT_FIRMWARE_SCALES);
    if (frameCount > 0) telemetry.publishReadings(readings, timeMs);
    if (position !== null) recorder.addPosition(position, timeMs);
    for (const event of findAlertEvents(telemetry.getValues(timeMs), timeMs)) {
      await runtime.alertEventRepository.saveAlertEvent({
        ...event,
        driveId: null,
        ...recorder.getDrivePosition(timeMs),
      });
    }
    if (rowIndex % ROWS_PER_YIELD === 0) await clock.yieldToEventLoop();
  }
  return recorder.stopRecording();
}
