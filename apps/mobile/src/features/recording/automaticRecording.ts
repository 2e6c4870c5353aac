import type { Preferences } from '../preferences/preferences';
import type { LiveTelemetry } from '../telemetry/liveTelemetry';
import type { Recorder } from './recorder';

/** A starter motor stays below both. The distance between them keeps a near stall from counting as a restart. */
const MIN_RUNNING_RPM = 500;
const MAX_STOPPED_RPM = 300;
const STOP_DELAY_MS = 2 * 60_000;

interface Dependencies {
  preferences: Preferences;
  recorder: Recorder;
  telemetry: LiveTelemetry;
}

/** Starts at most one recording per engine run, so it does not override the driver after Stop. */
export function startAutomaticRecording({ preferences, recorder, telemetry }: Dependencies): void {
  let lastRunningTimeMs = -Infinity;
  let hasRecordedThisRun = false;

  function hasRunEnded(timeMs: number): boolean {
    return timeMs - lastRunningTimeMs >= STOP_DELAY_MS;
  }

  telemetry.subscribeToFrames((timeMs) => {
    const rpm = telemetry.getValue('rpm', timeMs);
    if (rpm === null) return;
    // Key-off can cut the ECU's power before it reports 0 rpm, so a long silence also ends the run.
    if (rpm <= MAX_STOPPED_RPM || hasRunEnded(timeMs)) hasRecordedThisRun = false;
    if (rpm < MIN_RUNNING_RPM) return;

    lastRunningTimeMs = timeMs;
    if (hasRecordedThisRun) return;
    if (preferences.store.getState().automaticRecordingEnabled) {
      recorder.startRecording({ shouldStop: hasRunEnded });
    }
    hasRecordedThisRun = recorder.store.getState().status !== 'idle';
  });
}
