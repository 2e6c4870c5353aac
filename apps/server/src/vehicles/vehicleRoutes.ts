import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';

import type { Dependencies } from '../dependencies';
import { activateInvitations } from '../grants/grantQueries';
import type { Router } from '../http/router';
import { listOwnedVehicles, listSharedVehicles } from './vehicleQueries';

export function addVehicleRoutes(router: Router, { database }: Dependencies): void {
  router.addUserRoute(sharingEndpoints.listOwnedVehicles, async ({ user }) => ({
    vehicles: await listOwnedVehicles(database, user.id),
  }));

  router.addUserRoute(sharingEndpoints.listSharedVehicles, async ({ user }) => {
    await activateInvitations(database, user);
    return { vehicles: await listSharedVehicles(database, user.id) };
  });
}
