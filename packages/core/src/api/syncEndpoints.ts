import * as v from 'valibot';

import { alertEventSchema } from '../alerts/alertEvent';
import { driveSchema } from '../drives/drive';
import { driveOverviewSchema } from '../drives/driveOverview';
import { sampleChunkSchema } from '../drives/sampleChunk';
import { MAX_CHUNK_COUNT } from '../drives/sampleTiming';
import { vehicleSchema } from '../vehicles/vehicle';
import { noContentSchema, type Endpoint } from './endpoint';
import { idSchema } from './fields';
import { createUrlIntegerSchema, driveParamsSchema, vehicleParamsSchema } from './urlFields';

export const MAX_ALERT_EVENT_COUNT = 10_000;

/** All of an owner's metadata from one database snapshot. A drive appears once its upload is complete. */
const syncSnapshotSchema = v.object({
  vehicles: v.array(vehicleSchema),
  deletedVehicleIds: v.array(idSchema),
  drives: v.array(driveSchema),
  deletedDriveIds: v.array(idSchema),
});

const tombstoneSchema = v.object({ status: v.literal('deleted') });

const vehicleUpsertResultSchema = v.variant('status', [
  v.object({ status: v.literal('stored'), vehicle: vehicleSchema }),
  tombstoneSchema,
]);

const driveUpsertResultSchema = v.variant('status', [
  v.object({
    status: v.literal('stored'),
    drive: driveSchema,
    isUploadComplete: v.boolean(),
    missingChunkIndexes: v.array(v.number()),
  }),
  tombstoneSchema,
]);

const driveCompletionSchema = v.object({
  overview: driveOverviewSchema,
  alertEvents: v.pipe(v.array(alertEventSchema), v.maxLength(MAX_ALERT_EVENT_COUNT)),
});

export type SyncSnapshot = v.InferOutput<typeof syncSnapshotSchema>;
export type VehicleUpsertResult = v.InferOutput<typeof vehicleUpsertResultSchema>;
export type DriveUpsertResult = v.InferOutput<typeof driveUpsertResultSchema>;
export type DriveCompletion = v.InferOutput<typeof driveCompletionSchema>;

/** Every request is idempotent. An upsert keeps the row with the strictly newer `updatedAt` and returns it. */
export const syncEndpoints = {
  getSnapshot: { method: 'GET', path: '/api/sync', response: syncSnapshotSchema },
  upsertVehicle: {
    method: 'PUT',
    path: '/api/vehicles/:vehicleId',
    params: vehicleParamsSchema,
    body: v.omit(vehicleSchema, ['id']),
    response: vehicleUpsertResultSchema,
  },
  deleteVehicle: {
    method: 'DELETE',
    path: '/api/vehicles/:vehicleId',
    params: vehicleParamsSchema,
    response: noContentSchema,
  },
  upsertDrive: {
    method: 'PUT',
    path: '/api/drives/:driveId',
    params: driveParamsSchema,
    body: v.omit(driveSchema, ['id']),
    response: driveUpsertResultSchema,
  },
  putChunk: {
    method: 'PUT',
    path: '/api/drives/:driveId/chunks/:chunkIndex',
    params: v.object({ driveId: idSchema, chunkIndex: createUrlIntegerSchema(0, MAX_CHUNK_COUNT - 1) }),
    body: sampleChunkSchema,
    response: noContentSchema,
  },
  completeDrive: {
    method: 'POST',
    path: '/api/drives/:driveId/complete',
    params: driveParamsSchema,
    body: driveCompletionSchema,
    response: noContentSchema,
  },
  deleteDrive: {
    method: 'DELETE',
    path: '/api/drives/:driveId',
    params: driveParamsSchema,
    response: noContentSchema,
  },
} satisfies Record<string, Endpoint>;
