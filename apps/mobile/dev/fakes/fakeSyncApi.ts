import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import type { DriveCompletion } from '@engine-telemetry/core/api/syncEndpoints';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import { getChunkCount, getChunkSampleCount } from '@engine-telemetry/core/drives/sampleTiming';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

import type { SyncApi } from '../../src/services/syncApi';
import type { FakeAuthServer } from './fakeAuthServer';

interface DriveUpload {
  drive: Drive;
  chunks: SampleChunk[];
  completion: DriveCompletion | null;
}

interface OwnerTables {
  vehicles: Map<string, Vehicle>;
  uploads: Map<string, DriveUpload>;
  deletedVehicleIds: Set<string>;
  deletedDriveIds: Set<string>;
}

function createNotFoundError(): ApiError {
  return new ApiError({
    status: 404,
    message: 'This has been deleted, or your account has no access to it.',
  });
}

function findMissingChunkIndexes({ drive, chunks }: DriveUpload): number[] {
  const chunkIndexes = Array.from({ length: getChunkCount(drive.sampleCount) }, (_entry, index) => index);
  return chunkIndexes.filter((chunkIndex) => chunks[chunkIndex] === undefined);
}

function resolveVehicleId(tables: OwnerTables, vehicleId: string | null): string | null {
  if (vehicleId === null || tables.deletedVehicleIds.has(vehicleId)) return null;
  if (tables.vehicles.has(vehicleId)) return vehicleId;
  const message = 'The vehicle of this drive is not in your account. Assign another vehicle.';
  throw new ApiError({ status: 422, message, field: 'vehicleId' });
}

/** The sync routes in memory. */
export function createFakeSyncApi({ getUserId, subscribeToDeletions }: FakeAuthServer): SyncApi {
  const tablesByOwnerId = new Map<string, OwnerTables>();
  subscribeToDeletions((ownerId) => tablesByOwnerId.delete(ownerId));

  function getTables(sessionToken: string): OwnerTables {
    const ownerId = getUserId(sessionToken);
    const tables = tablesByOwnerId.get(ownerId) ?? {
      vehicles: new Map<string, Vehicle>(),
      uploads: new Map<string, DriveUpload>(),
      deletedVehicleIds: new Set<string>(),
      deletedDriveIds: new Set<string>(),
    };
    tablesByOwnerId.set(ownerId, tables);
    return tables;
  }

  /** Throws a 404 error when the vehicle or drive `id` belongs to another owner. */
  function getTablesForWrite(sessionToken: string, id: string): OwnerTables {
    const tables = getTables(sessionToken);
    const otherTables = [...tablesByOwnerId.values()].filter((candidate) => candidate !== tables);
    if (otherTables.some(({ vehicles, uploads }) => vehicles.has(id) || uploads.has(id))) {
      throw createNotFoundError();
    }
    return tables;
  }

  function getUpload(sessionToken: string, driveId: string): DriveUpload {
    const upload = getTables(sessionToken).uploads.get(driveId);
    if (upload === undefined) throw createNotFoundError();
    return upload;
  }

  return {
    getSnapshot(sessionToken) {
      const { vehicles, uploads, deletedVehicleIds, deletedDriveIds } = getTables(sessionToken);
      return Promise.resolve({
        vehicles: [...vehicles.values()],
        drives: [...uploads.values()]
          .filter(({ completion }) => completion !== null)
          .map(({ drive }) => drive),
        deletedVehicleIds: [...deletedVehicleIds],
        deletedDriveIds: [...deletedDriveIds],
      });
    },

    upsertVehicle(sessionToken, sentVehicle) {
      const { vehicles, deletedVehicleIds } = getTablesForWrite(sessionToken, sentVehicle.id);
      if (deletedVehicleIds.has(sentVehicle.id)) return Promise.resolve({ status: 'deleted' });
      const storedVehicle = vehicles.get(sentVehicle.id) ?? sentVehicle;
      const vehicle = sentVehicle.updatedAt > storedVehicle.updatedAt ? sentVehicle : storedVehicle;
      vehicles.set(vehicle.id, vehicle);
      return Promise.resolve({ status: 'stored', vehicle });
    },

    deleteVehicle(sessionToken, vehicleId) {
      const { vehicles, uploads, deletedVehicleIds } = getTablesForWrite(sessionToken, vehicleId);
      vehicles.delete(vehicleId);
      deletedVehicleIds.add(vehicleId);
      for (const upload of uploads.values()) {
        if (upload.drive.vehicleId === vehicleId) upload.drive = { ...upload.drive, vehicleId: null };
      }
      return Promise.resolve();
    },

    upsertDrive(sessionToken, sentDrive) {
      const { id, name, updatedAt } = sentDrive;
      const tables = getTablesForWrite(sessionToken, id);
      if (tables.deletedDriveIds.has(id)) return Promise.resolve({ status: 'deleted' });
      const vehicleId = resolveVehicleId(tables, sentDrive.vehicleId);
      const upload = tables.uploads.get(id) ?? {
        drive: { ...sentDrive, vehicleId },
        chunks: [],
        completion: null,
      };
      if (updatedAt > upload.drive.updatedAt) upload.drive = { ...upload.drive, name, vehicleId, updatedAt };
      tables.uploads.set(id, upload);
      return Promise.resolve({
        status: 'stored',
        drive: upload.drive,
        isUploadComplete: upload.completion !== null,
        missingChunkIndexes: findMissingChunkIndexes(upload),
      });
    },

    putChunk(sessionToken, driveId, chunkIndex, chunk) {
      const { drive, chunks } = getUpload(sessionToken, driveId);
      if (chunk.sampleCount !== getChunkSampleCount(chunkIndex, drive.sampleCount)) {
        throw new ApiError({ status: 422, message: 'The server refused a part of this drive.' });
      }
      chunks[chunkIndex] ??= chunk;
      return Promise.resolve();
    },

    completeDrive(sessionToken, driveId, completion) {
      const upload = getUpload(sessionToken, driveId);
      if (findMissingChunkIndexes(upload).length > 0) {
        throw new ApiError({
          status: 409,
          message: 'Part of this drive has not been uploaded yet. Sync it again.',
        });
      }
      upload.completion ??= completion;
      return Promise.resolve();
    },

    deleteDrive(sessionToken, driveId) {
      const { uploads, deletedDriveIds } = getTablesForWrite(sessionToken, driveId);
      uploads.delete(driveId);
      deletedDriveIds.add(driveId);
      return Promise.resolve();
    },

    getDriveCompletion(sessionToken, driveId) {
      const { completion } = getUpload(sessionToken, driveId);
      if (completion === null) throw createNotFoundError();
      return Promise.resolve(completion);
    },

    getChunks(sessionToken, driveId, { firstChunkIndex, chunkCount }) {
      const { chunks, completion } = getUpload(sessionToken, driveId);
      if (completion === null) throw createNotFoundError();
      return Promise.resolve(chunks.slice(firstChunkIndex, firstChunkIndex + chunkCount));
    },
  };
}
