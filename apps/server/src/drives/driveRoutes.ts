import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import { driveEndpoints } from '@engine-telemetry/core/api/driveEndpoints';

import type { Dependencies } from '../dependencies';
import type { Router } from '../http/router';
import { findLinkAccess, LINK_UNAVAILABLE_TEXT } from '../shareLinks/shareLinkQueries';
import { getDriveAccess, type DriveAccess } from './driveAccess';
import { listDrives, readChunks, readDriveDetail } from './driveQueries';

export function addDriveRoutes(router: Router, { database, clock }: Dependencies): void {
  async function getLinkAccess(token: string): Promise<DriveAccess> {
    const access = await findLinkAccess(database, token, clock.getEpochMs());
    if (access === null) throw new ApiError({ status: 404, message: LINK_UNAVAILABLE_TEXT });
    return access;
  }

  router.addUserRoute(driveEndpoints.listDrives, ({ user, query }) => listDrives(database, user.id, query));

  router.addUserRoute(driveEndpoints.getDrive, async ({ user, params }) =>
    readDriveDetail(database, await getDriveAccess(database, user.id, params.driveId)),
  );
  router.addUserRoute(driveEndpoints.getChunks, async ({ user, params, query }) => ({
    chunks: await readChunks(database, await getDriveAccess(database, user.id, params.driveId), query),
  }));

  router.addPublicRoute(driveEndpoints.getLinkedDrive, async ({ params }) =>
    readDriveDetail(database, await getLinkAccess(params.token)),
  );
  router.addPublicRoute(driveEndpoints.getLinkedChunks, async ({ params, query }) => ({
    chunks: await readChunks(database, await getLinkAccess(params.token), query),
  }));
}
