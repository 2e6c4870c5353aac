/**
 * Buffers the samples and alert events of one drive and writes them to SQLite. A chunk stays in memory until it is
 * full and written, so memory holds one chunk while writes succeed, and a failed write loses nothing.
 */
import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';
import { appendSample, attachPosition, type GpsPosition } from '@engine-telemetry/core/drives/chunkBuilder';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import { SAMPLES_PER_CHUNK } from '@engine-telemetry/core/drives/sampleTiming';
import type { TelemetryValues } from '@engine-telemetry/core/telemetry/channels';
import { Mutex } from 'async-mutex';

import type { NewDrive } from '../../database/recordingRepository';
import { finishDrive, readStoredChunk, type StorageDependencies } from './finishDrive';

/** 0.8 s, which leaves time for the write itself within the one second that a killed app may lose. */
const SAMPLES_PER_WRITE = 8;
const COMPLETION_RETRY_DELAY_MS = 5_000;

export interface WriteObserver {
  onWriteSuccess: (driveId: string) => void;
  onWriteFailure: (driveId: string, error: unknown) => void;
}

export interface DriveWriter {
  getSampleCount: () => number;
  addSample: (values: TelemetryValues) => void;
  /** The sample at `sampleIndex` may be written already, or not yet added. */
  addPosition: (sampleIndex: number, position: GpsPosition) => void;
  addAlertEvent: (event: AlertEvent) => void;
  /** Adds an alert that fired before this drive to its summary and highlights, and stores no event. */
  addOngoingAlert: (alert: AlertEvent) => void;
  /** Resolves with whether the first attempt succeeded. After a failure it retries until one does. */
  completeDrive: (keptSampleCount: number) => Promise<boolean>;
}

export function createDriveWriter(
  drive: NewDrive,
  storage: StorageDependencies,
  observer: WriteObserver,
): DriveWriter {
  const mutex = new Mutex();
  const bufferedChunks = new Map<number, SampleChunk>();
  const pendingPositions = new Map<number, GpsPosition>();
  const unwrittenAlertEvents = new Set<AlertEvent>();
  const ongoingAlerts: AlertEvent[] = [];
  let sampleCount = 0;
  let unwrittenSampleCount = 0;
  let hasDriveRow = false;

  async function attachPendingPositions(): Promise<void> {
    for (const [sampleIndex, position] of pendingPositions) {
      if (sampleIndex >= sampleCount) continue;
      const chunkIndex = Math.floor(sampleIndex / SAMPLES_PER_CHUNK);
      const chunk = bufferedChunks.get(chunkIndex) ?? (await readStoredChunk(storage, drive.id, chunkIndex));
      pendingPositions.delete(sampleIndex);
      if (chunk === null) continue;
      attachPosition(chunk, sampleIndex % SAMPLES_PER_CHUNK, position);
      bufferedChunks.set(chunkIndex, chunk);
    }
  }

  async function writeBuffers(): Promise<void> {
    if (!hasDriveRow) await storage.recordingRepository.createDrive(drive);
    hasDriveRow = true;
    for (const event of unwrittenAlertEvents) {
      await storage.alertEventRepository.saveAlertEvent({ ...event, driveId: drive.id });
      unwrittenAlertEvents.delete(event);
    }
    await attachPendingPositions();
    // A copy, because a chunk that starts during this loop must not be stored before its predecessor is stored full.
    for (const [chunkIndex, chunk] of [...bufferedChunks]) {
      // Read before the write, because samples can be added while it is in progress.
      const isFull = chunk.sampleCount === SAMPLES_PER_CHUNK;
      await storage.recordingRepository.saveChunk(drive.id, chunkIndex, chunk);
      if (isFull) bufferedChunks.delete(chunkIndex);
    }
  }

  async function attemptWrite(write: () => Promise<void>): Promise<boolean> {
    try {
      await mutex.runExclusive(write);
    } catch (error) {
      observer.onWriteFailure(drive.id, error);
      return false;
    }
    observer.onWriteSuccess(drive.id);
    return true;
  }

  function addSample(values: TelemetryValues): void {
    const chunkIndex = Math.floor(sampleCount / SAMPLES_PER_CHUNK);
    const chunk = bufferedChunks.get(chunkIndex) ?? { sampleCount: 0, columns: {} };
    bufferedChunks.set(chunkIndex, chunk);
    appendSample(chunk, values);
    sampleCount += 1;
    unwrittenSampleCount += 1;
    if (unwrittenSampleCount < SAMPLES_PER_WRITE || mutex.isLocked()) return;
    unwrittenSampleCount = 0;
    void attemptWrite(writeBuffers);
  }

  async function completeDrive(keptSampleCount: number): Promise<boolean> {
    const isComplete = await attemptWrite(async () => {
      await writeBuffers();
      await finishDrive(
        storage,
        { id: drive.id, state: 'complete', sampleCount: keptSampleCount },
        ongoingAlerts,
      );
    });
    if (!isComplete) {
      storage.clock.startTimeout(() => void completeDrive(keptSampleCount), COMPLETION_RETRY_DELAY_MS);
    }
    return isComplete;
  }

  void attemptWrite(writeBuffers);

  return {
    getSampleCount: () => sampleCount,
    addSample,
    addPosition: (sampleIndex, position) => pendingPositions.set(sampleIndex, position),
    addAlertEvent(event) {
      unwrittenAlertEvents.add(event);
      void attemptWrite(writeBuffers);
    },
    addOngoingAlert: (alert) => ongoingAlerts.push(alert),
    completeDrive,
  };
}
