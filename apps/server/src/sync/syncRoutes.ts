import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';

import type { Dependencies } from '../dependencies';
import { getGzippedBody } from '../http/jsonBody';
import type { Router } from '../http/router';
import { putChunk } from './chunkUpload';
import { completeDrive } from './completeDrive';
import { readSnapshot } from './readSnapshot';
import { deleteSyncedRow } from './tombstones';
import { upsertDrive } from './upsertDrive';
import { upsertVehicle } from './upsertVehicle';

/** Both hold the largest valid body with every number at its longest. */
const CHUNK_BODY_LIMIT_BYTES = 512 * 1_024;
const COMPLETION_BODY_LIMIT_BYTES = 4_096 * 1_024;

export function addSyncRoutes(router: Router, { database }: Dependencies): void {
  router.addUserRoute(syncEndpoints.getSnapshot, ({ user }) => readSnapshot(database, user.id));

  router.addUserRoute(syncEndpoints.upsertVehicle, ({ user, params, body }) =>
    upsertVehicle(database, user.id, { ...body, id: params.vehicleId }),
  );
  router.addUserRoute(syncEndpoints.deleteVehicle, ({ user, params }) =>
    deleteSyncedRow(database, { ownerId: user.id, tableName: 'vehicles', id: params.vehicleId }),
  );

  router.addUserRoute(syncEndpoints.upsertDrive, ({ user, params, body }) =>
    upsertDrive(database, user.id, { ...body, id: params.driveId }),
  );
  router.addUserRoute(
    syncEndpoints.putChunk,
    ({ user, params, body, request }) =>
      putChunk(database, user.id, { ...params, chunk: body, gzippedBody: getGzippedBody(request) }),
    { bodyLimit: CHUNK_BODY_LIMIT_BYTES },
  );
  router.addUserRoute(
    syncEndpoints.completeDrive,
    ({ user, params, body }) => completeDrive(database, user.id, { ...params, ...body }),
    { bodyLimit: COMPLETION_BODY_LIMIT_BYTES },
  );
  router.addUserRoute(syncEndpoints.deleteDrive, ({ user, params }) =>
    deleteSyncedRow(database, { ownerId: user.id, tableName: 'drives', id: params.driveId }),
  );
}
