import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import { getChunkCount } from '@engine-telemetry/core/drives/sampleTiming';

import type { Readings } from '@engine-telemetry/core/telemetry/readings';
import { createNodeServices } from '../../dev/nodeServices';
import type { LocationFix } from '../../src/services/locationProvider';
import { startTestRuntime, type RuntimeOptions } from './startTestRuntime';

type ColumnKey = keyof SampleChunk['columns'];

export const MINUTE_MS = 60_000;

/** The app's runtime, with readings and fixes supplied at exact times instead of by the simulator. */
export async function startRecordingFixture(options?: RuntimeOptions) {
  const { services, runtime } = await startTestRuntime(options);
  const { clock, locationProvider } = services;
  await clock.advanceTime(0);

  /** Sends at the start of each interval. `readings` may be a function of the interval's index. */
  async function sendReadings(
    readings: Readings | ((index: number) => Readings),
    durationMs: number,
    intervalMs = 100,
  ) {
    for (let index = 0; index * intervalMs < durationMs; index += 1) {
      runtime.telemetry.publishReadings(
        typeof readings === 'function' ? readings(index) : readings,
        clock.getMonotonicMs(),
      );
      await clock.advanceTime(intervalMs);
    }
  }

  function emitFix({ ageMs = 0, ...fix }: Partial<LocationFix> & { ageMs?: number } = {}) {
    locationProvider.emitFix({
      lat: 52,
      lon: -1,
      accuracyMetres: 5,
      speedKmh: null,
      measuredAt: clock.getEpochMs() - ageMs,
      ...fix,
    });
  }

  /** Oldest first. */
  async function listDrives() {
    await clock.advanceTime(0);
    return (
      await runtime.driveRepository.listDrives({ vehicleId: null, cursor: null, limit: 100 })
    ).reverse();
  }

  async function readColumn(driveId: string, columnKey: ColumnKey) {
    const { sampleCount } = (await runtime.driveRepository.findDrive(driveId))!;
    const chunks = await runtime.driveRepository.createChunkReader(driveId)(0, getChunkCount(sampleCount));
    return chunks.flatMap((chunk) => chunk!.columns[columnKey] ?? new Array(chunk!.sampleCount).fill(null));
  }

  async function startRecording() {
    runtime.recorder.startRecording();
    await clock.advanceTime(0);
  }

  return {
    services,
    runtime,
    clock,
    sendReadings,
    emitFix,
    listDrives,
    readColumn,
    startRecording,
    stopRecording: runtime.recorder.stopRecording,
    stopAndReadColumn: async (columnKey: ColumnKey) =>
      readColumn((await runtime.recorder.stopRecording())!, columnKey),
    getRecorderState: runtime.recorder.store.getState,
    /** Abandons this runtime as a killed process would, and starts another on the same database. */
    restartApp: () =>
      startRecordingFixture({ services: createNodeServices({ sqlDatabase: services.sqlDatabase }) }),
  };
}

/** A fixture in which Record has just been pressed. */
export async function startRecordedDrive(options?: RuntimeOptions) {
  const fixture = await startRecordingFixture(options);
  await fixture.startRecording();
  return fixture;
}
