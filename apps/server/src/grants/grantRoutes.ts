import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';

import type { Dependencies } from '../dependencies';
import type { Router } from '../http/router';
import { createRateLimiter } from '../rateLimits/rateLimiter';
import { getOwnedVehicle } from '../vehicles/vehicleQueries';
import { insertGrant, listGrants, revokeGrant } from './grantQueries';
import { buildInvitationMessage } from './invitationMessage';

export function addGrantRoutes(router: Router, { database, mailer, clock, config }: Dependencies): void {
  const rateLimiter = createRateLimiter({ database, clock });

  router.addUserRoute(sharingEndpoints.listGrants, async ({ user, params }) => {
    const vehicle = await getOwnedVehicle(database, user.id, params.vehicleId);
    return { grants: await listGrants(database, vehicle.id) };
  });

  router.addUserRoute(sharingEndpoints.createGrant, async ({ user, params, body, request }) => {
    const vehicle = await getOwnedVehicle(database, user.id, params.vehicleId);
    if (body.email === user.email) {
      throw new ApiError({
        status: 422,
        message: "That is your own address. Enter someone else's.",
        field: 'email',
      });
    }
    await rateLimiter.countRequest('invitationsPerOwner', user.id);
    const grant = await insertGrant(database, { ...body, vehicleId: vehicle.id }, clock.getEpochMs());
    if (grant === undefined) {
      await rateLimiter.refundRequest('invitationsPerOwner', user.id);
      throw new ApiError({ status: 409, message: 'This person already has access.', field: 'email' });
    }

    const message = buildInvitationMessage({
      granteeEmail: grant.granteeEmail,
      ownerEmail: user.email,
      vehicleName: vehicle.name,
      publicUrl: config.publicUrl,
    });
    // Not awaited: the grantee finds the vehicle without the e-mail, so a slow or failed delivery changes nothing.
    mailer
      .sendMail(message)
      .catch((error: unknown) => request.log.error({ err: error }, 'Sending an invitation failed'));
    return grant;
  });

  router.addUserRoute(sharingEndpoints.revokeGrant, ({ user, params }) =>
    revokeGrant(database, user.id, params.grantId),
  );
}
