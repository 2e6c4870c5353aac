/** One pass over an account's rows. A step that fails blocks no other, unless its error applies to them all. */
import { hasErrorStatus, NetworkError, RequestTimeoutError } from '@engine-telemetry/core/api/apiErrors';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

import { pullSnapshot } from './pullSnapshot';
import { pushDrive } from './pushDrive';
import type { SyncContext } from './syncContext';
import { getRetryAfterMs, isRefusal, SyncCancelledError } from './syncErrors';

export interface UploadProgress {
  driveId: string;
  /** The uploaded part of this drive, from 0 to 1. */
  driveFraction: number;
  driveIndex: number;
  driveCount: number;
}

interface RunOptions {
  /** False sends only deletes. */
  isSyncEnabled: boolean;
  onProgress: (progress: UploadProgress) => void;
}

function isConnectionError(error: unknown): boolean {
  // A timeout may be due to the size of one request, and the others can still succeed.
  return error instanceof NetworkError && !(error instanceof RequestTimeoutError);
}

/** A 404 means that the id is not in this account, so there is nothing to delete. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorStatus(error, 404)) throw error;
}

/** Omits the fields that only this phone uses. */
function toServerDrive(drive: Drive, vehicleId: string | null): Drive {
  const { id, name, startedAt, endedAt, state, gpsEnabled, sampleCount, summary, updatedAt } = drive;
  return { id, vehicleId, name, startedAt, endedAt, state, gpsEnabled, sampleCount, summary, updatedAt };
}

/** Pulls, then pushes deletes, vehicles and drives. Resolves with the errors of the steps that failed. */
export async function runSync(
  context: SyncContext,
  { isSyncEnabled, onProgress }: RunOptions,
): Promise<unknown[]> {
  const { driveRepository, ownerId, sendRequest, syncApi, syncRepository } = context;
  const errors: unknown[] = [];
  const refusedVehicleIds = new Set<string | null>();

  function collectError(error: unknown): void {
    const endsRun = error instanceof SyncCancelledError || getRetryAfterMs(error) > 0;
    if (endsRun) throw error;
    errors.push(error);
  }

  function collectPullError(error: unknown): void {
    if (isConnectionError(error)) throw error;
    collectError(error);
  }

  async function pushTombstone(kind: 'vehicle' | 'drive', id: string): Promise<void> {
    if (kind === 'vehicle') {
      await sendRequest((sessionToken) => syncApi.deleteVehicle(sessionToken, id)).catch(ignoreNotFound);
      await syncRepository.purgeVehicles(ownerId, [id]);
    } else {
      await sendRequest((sessionToken) => syncApi.deleteDrive(sessionToken, id)).catch(ignoreNotFound);
      await syncRepository.purgeDrive(id);
    }
  }

  async function pushVehicle(vehicle: Vehicle): Promise<void> {
    try {
      const result = await sendRequest((sessionToken) => syncApi.upsertVehicle(sessionToken, vehicle));
      if (result.status === 'deleted') await syncRepository.purgeVehicles(ownerId, [vehicle.id]);
      else await syncRepository.mergeVehicles(ownerId, [result.vehicle]);
    } catch (error) {
      if (isRefusal(error)) refusedVehicleIds.add(vehicle.id);
      throw error;
    }
  }

  async function pushPendingDrive(position: Omit<UploadProgress, 'driveFraction'>): Promise<void> {
    const drive = await driveRepository.findDrive(position.driveId);
    if (drive === null) return;
    const vehicleStatus = await syncRepository.getVehicleStatus(ownerId, drive.vehicleId);
    // The server refuses a drive whose vehicle it lacks, so the drive waits for the run that sends the vehicle.
    if (vehicleStatus === 'unsent' && !refusedVehicleIds.has(drive.vehicleId)) return;

    const serverDrive = toServerDrive(drive, vehicleStatus === 'outsideAccount' ? null : drive.vehicleId);
    onProgress({ ...position, driveFraction: 0 });
    await pushDrive(context, serverDrive, (driveFraction) => onProgress({ ...position, driveFraction }));
  }

  try {
    if (isSyncEnabled) await pullSnapshot(context).catch(collectPullError);
    for (const { kind, id } of await syncRepository.listTombstones(ownerId)) {
      await pushTombstone(kind, id).catch(collectError);
    }
    if (!isSyncEnabled) return errors;

    for (const vehicle of await syncRepository.listUnsentVehicles(ownerId)) {
      await pushVehicle(vehicle).catch(collectError);
    }
    const driveIds = await syncRepository.listPendingDriveIds(ownerId);
    for (const [driveIndex, driveId] of driveIds.entries()) {
      await pushPendingDrive({ driveId, driveIndex, driveCount: driveIds.length }).catch(collectError);
    }
    return errors;
  } catch (error) {
    return [...errors, error];
  }
}
