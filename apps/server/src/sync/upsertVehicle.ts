import type { VehicleUpsertResult } from '@engine-telemetry/core/api/syncEndpoints';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

import type { Database } from '../database/database';
import { getOwnedVehicle } from '../vehicles/vehicleQueries';
import { runOwnerTransaction } from './ownerTransaction';
import { hasTombstone } from './tombstones';

/** Keeps the row with the strictly newer `updatedAt`, and returns the stored one. */
export function upsertVehicle(
  database: Database,
  ownerId: string,
  vehicle: Vehicle,
): Promise<VehicleUpsertResult> {
  const { id, name, make, model, year, updatedAt } = vehicle;
  return runOwnerTransaction(database, ownerId, async (transaction) => {
    if (await hasTombstone(transaction, { ownerId, tableName: 'vehicles', id })) return { status: 'deleted' };

    await transaction
      .insertInto('vehicles')
      .values({ ...vehicle, ownerId })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet({ name, make, model, year, updatedAt })
          .where('vehicles.ownerId', '=', ownerId)
          .where('vehicles.updatedAt', '<', updatedAt),
      )
      .execute();
    return { status: 'stored', vehicle: await getOwnedVehicle(transaction, ownerId, id) };
  });
}
