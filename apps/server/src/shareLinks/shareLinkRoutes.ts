import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';

import type { Dependencies } from '../dependencies';
import { getOwnedDrive } from '../drives/driveAccess';
import type { Router } from '../http/router';
import { insertShareLink, listActiveShareLinks, revokeShareLink } from './shareLinkQueries';

export function addShareLinkRoutes(router: Router, { database, clock, config }: Dependencies): void {
  router.addUserRoute(sharingEndpoints.listShareLinks, async ({ user, params }) => {
    const drive = await getOwnedDrive(database, user.id, params.driveId);
    return { shareLinks: await listActiveShareLinks(database, drive.id, clock.getEpochMs()) };
  });

  router.addUserRoute(sharingEndpoints.createShareLink, async ({ user, params, body }) => {
    const { isUploadComplete } = await getOwnedDrive(database, user.id, params.driveId);
    if (!isUploadComplete) {
      throw new ApiError({
        status: 409,
        message: 'This drive is still uploading. Share it once it has synced.',
      });
    }
    const { shareLink, token } = await insertShareLink(database, { ...params, ...body }, clock.getEpochMs());
    return { ...shareLink, url: `${config.publicUrl}/s/${token}` };
  });

  router.addUserRoute(sharingEndpoints.revokeShareLink, ({ user, params }) =>
    revokeShareLink(database, user.id, params.shareLinkId),
  );
}
