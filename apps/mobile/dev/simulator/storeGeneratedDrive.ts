import { generateDrive, type GenerateDriveOptions } from '@engine-telemetry/core/dev/generateDrive';
import type { Drive } from '@engine-telemetry/core/drives/drive';

import { getDefaultDriveName } from '../../src/features/recording/defaultDriveName';
import { finishDrive } from '../../src/features/recording/finishDrive';
import type { AppRuntime } from '../../src/runtime/appRuntime';
import type { Services } from '../../src/services/services';

export type StoredDriveOptions = Partial<GenerateDriveOptions & Pick<Drive, 'name' | 'vehicleId' | 'state'>>;

export interface RunningApp {
  runtime: AppRuntime;
  services: Services;
}

/** Stores a generated drive as the recorder would have, and resolves with its id. By default it has just ended. */
export async function storeGeneratedDrive(
  { runtime, services }: RunningApp,
  options: StoredDriveOptions = {},
): Promise<string> {
  const { clock, createUuid } = services;
  const { seed = 1, durationMs = 60_000, vehicleId = null, state = 'complete', hasRoute = true } = options;
  const { startedAt = clock.getEpochMs() - durationMs, name = getDefaultDriveName(startedAt) } = options;
  const { sampleCount, chunks, alertEvents } = generateDrive({ ...options, seed, durationMs, startedAt });
  const id = createUuid();
  const ownerId = runtime.preferences.store.getState().account?.id ?? null;

  await runtime.recordingRepository.createDrive({
    id,
    ownerId,
    vehicleId,
    name,
    startedAt,
    gpsEnabled: hasRoute,
  });
  for (const [chunkIndex, chunk] of chunks.entries()) {
    await runtime.recordingRepository.saveChunk(id, chunkIndex, chunk);
  }
  for (const event of alertEvents) {
    await runtime.alertEventRepository.saveAlertEvent({ ...event, driveId: id });
  }
  await finishDrive({ ...runtime, clock }, { id, state, sampleCount });
  return id;
}
