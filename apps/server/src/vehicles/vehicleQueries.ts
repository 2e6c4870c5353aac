import type { OwnedVehicle, SharedVehicle } from '@engine-telemetry/core/api/sharingEndpoints';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpErrors';

export const VEHICLE_COLUMNS = [
  'vehicles.id',
  'vehicles.name',
  'vehicles.make',
  'vehicles.model',
  'vehicles.year',
  'vehicles.createdAt',
  'vehicles.updatedAt',
] as const;

const FROM_READABLE_DRIVES = sql`FROM drives WHERE drives.vehicle_id = vehicles.id AND is_upload_complete`;
const ACTIVITY_COLUMNS = [
  sql<number>`(SELECT count(*) ${FROM_READABLE_DRIVES})`.as('driveCount'),
  sql<number | null>`(SELECT max(started_at) ${FROM_READABLE_DRIVES})`.as('lastDriveAt'),
] as const;
const GRANTEE_COUNT = sql<number>`(
  SELECT count(*) FROM access_grants WHERE vehicle_id = vehicles.id AND status <> 'revoked'
)`;
const NAME_ORDER = sql`lower(vehicles.name), vehicles.id`;

export function findOwnedVehicle(
  database: Database,
  ownerId: string,
  vehicleId: string,
): Promise<Vehicle | undefined> {
  return database
    .selectFrom('vehicles')
    .select(VEHICLE_COLUMNS)
    .where('id', '=', vehicleId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
}

/** Throws a 404 error unless `ownerId` owns the vehicle. */
export async function getOwnedVehicle(
  database: Database,
  ownerId: string,
  vehicleId: string,
): Promise<Vehicle> {
  const vehicle = await findOwnedVehicle(database, ownerId, vehicleId);
  if (vehicle === undefined) throw createNotFoundError();
  return vehicle;
}

export function listOwnedVehicles(database: Database, ownerId: string): Promise<OwnedVehicle[]> {
  return database
    .selectFrom('vehicles')
    .select([...VEHICLE_COLUMNS, ...ACTIVITY_COLUMNS, GRANTEE_COUNT.as('granteeCount')])
    .where('ownerId', '=', ownerId)
    .orderBy(NAME_ORDER)
    .execute();
}

export function listSharedVehicles(database: Database, granteeId: string): Promise<SharedVehicle[]> {
  return database
    .selectFrom('accessGrants')
    .innerJoin('vehicles', 'vehicles.id', 'accessGrants.vehicleId')
    .innerJoin('users', 'users.id', 'vehicles.ownerId')
    .select([...VEHICLE_COLUMNS, ...ACTIVITY_COLUMNS, 'users.email as ownerEmail', 'includeRoute'])
    .where('granteeId', '=', granteeId)
    .where('status', '=', 'active')
    .orderBy(NAME_ORDER)
    .execute();
}
