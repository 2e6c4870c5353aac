/**
 * Starts, splits and completes drives. Frames, GPS fixes, timer ticks and resumes all advance it by comparing
 * monotonic timestamps, so it records the same samples whether or not timers run.
 */
import type { GpsPosition } from '@engine-telemetry/core/drives/chunkBuilder';
import { MAX_DRIVE_DURATION_MS, SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { clampValue } from '@engine-telemetry/core/format/numbers';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimer } from '../../services/clock';
import type { Services } from '../../services/services';
import { type ActiveDrive, type DriveDependencies, type DriveStart, startActiveDrive } from './activeDrive';
import { createMovementDetector } from './movementDetector';
import { createWriteObserver, NO_DRIVE, type RecorderState } from './recorderState';

const TICK_INTERVAL_MS = 200;
const INACTIVITY_TIMEOUT_MS = 10 * 60_000;

/** Every `timeMs` is monotonic. */
export interface Recorder extends Pick<ActiveDrive, 'addAlertEvent' | 'addOngoingAlert'> {
  store: StoreApi<RecorderState>;
  /** The recording stops by itself once `shouldStop` returns true. It has no effect unless the status is `idle`. */
  startRecording: (options?: { shouldStop: (timeMs: number) => boolean }) => void;
  /** Resolves with the id of the completed drive, or with null when there was none or it is not stored yet. */
  stopRecording: () => Promise<string | null>;
  addPosition: (position: GpsPosition, timeMs: number) => void;
  getDrivePosition: (timeMs: number) => { driveId: string; elapsedMs: number } | null;
}

type Dependencies = DriveDependencies & Pick<Services, 'appLifecycle' | 'reportError'>;

function getElapsedMs(drive: ActiveDrive, timeMs: number): number {
  return clampValue(Math.round(timeMs - drive.startTimeMs), 0, MAX_DRIVE_DURATION_MS);
}

export function createRecorder(dependencies: Dependencies): Recorder {
  const { appLifecycle, clock, reportError, telemetry } = dependencies;
  const store = createStore<RecorderState>(() => ({ status: 'idle', hasWriteError: false, ...NO_DRIVE }));
  const writeObserver = createWriteObserver(store, reportError);
  // A session lasts from Record to Stop and can hold several drives.
  let session: { cancelTicks: CancelTimer; shouldStop?: (timeMs: number) => boolean } | null = null;
  let drive: ActiveDrive | null = null;
  let hasMoved = createMovementDetector();
  let lastActivityTimeMs = 0;

  function startDrive(start: DriveStart): void {
    drive = startActiveDrive(start, dependencies, writeObserver);
    hasMoved = createMovementDetector();
    lastActivityTimeMs = start.startTimeMs;
    store.setState({ ...NO_DRIVE, status: 'recording', driveId: drive.id });
  }

  async function completeDrive(endTimeMs: number, nextStatus: 'idle' | 'waiting'): Promise<string | null> {
    const endedDrive = drive;
    drive = null;
    if (nextStatus === 'idle') {
      session?.cancelTicks();
      session = null;
    }
    store.setState({ ...NO_DRIVE, status: nextStatus });
    return (await endedDrive?.completeDrive(endTimeMs)) ?? null;
  }

  function advanceRecording(timeMs: number): void {
    if (session?.shouldStop?.(timeMs)) completeWithoutEmptyTail('idle');
    if (drive === null) return;
    if (timeMs - lastActivityTimeMs >= INACTIVITY_TIMEOUT_MS) return completeWithoutEmptyTail('waiting');
    drive.takeSamplesBefore(timeMs);
    const elapsedMs = Math.floor(getElapsedMs(drive, timeMs) / 1_000) * 1_000;
    if (elapsedMs > store.getState().elapsedMs) {
      store.setState({ elapsedMs, sampleCount: elapsedMs / SAMPLE_INTERVAL_MS });
    }
  }

  /** The values of the last frame are in the sample that follows it. */
  function completeWithoutEmptyTail(nextStatus: 'idle' | 'waiting'): void {
    void completeDrive(lastActivityTimeMs + SAMPLE_INTERVAL_MS - 1, nextStatus);
  }

  /** Only activity splits a drive, so that silence at the limit does not start an empty one. */
  function registerActivity(timeMs: number): void {
    if (drive !== null && timeMs - drive.startTimeMs >= MAX_DRIVE_DURATION_MS) {
      void drive.completeDrive(timeMs);
      startDrive({
        startedAt: drive.startedAt + MAX_DRIVE_DURATION_MS,
        startTimeMs: drive.startTimeMs + MAX_DRIVE_DURATION_MS,
      });
      advanceRecording(timeMs);
    }
    lastActivityTimeMs = Math.max(lastActivityTimeMs, timeMs);
  }

  telemetry.subscribeBeforeFrames((timeMs) => {
    advanceRecording(timeMs);
    if (session === null) return;
    if (drive === null) startDrive({ startedAt: clock.getEpochMs(), startTimeMs: timeMs });
    registerActivity(timeMs);
  });
  appLifecycle.subscribeToForeground(() => advanceRecording(clock.getMonotonicMs()));

  return {
    store,
    startRecording(options) {
      if (session !== null) return;
      const cancelTicks = clock.startInterval(
        () => advanceRecording(clock.getMonotonicMs()),
        TICK_INTERVAL_MS,
      );
      session = { cancelTicks, shouldStop: options?.shouldStop };
      startDrive({ startedAt: clock.getEpochMs(), startTimeMs: clock.getMonotonicMs() });
    },
    stopRecording() {
      const timeMs = clock.getMonotonicMs();
      advanceRecording(timeMs);
      return completeDrive(timeMs, 'idle');
    },
    addPosition(position, timeMs) {
      advanceRecording(timeMs);
      if (hasMoved(position)) registerActivity(timeMs);
      drive?.addPosition(position, timeMs);
    },
    addAlertEvent: (event) => drive?.addAlertEvent(event),
    addOngoingAlert: (alert) => drive?.addOngoingAlert(alert),
    getDrivePosition: (timeMs) => drive && { driveId: drive.id, elapsedMs: getElapsedMs(drive, timeMs) },
  };
}
