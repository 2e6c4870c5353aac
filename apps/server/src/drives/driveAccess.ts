/** Decides who may read or write a drive. Nothing is cached, so a revocation applies to the next request. */
import type { DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';

import type { Database } from '../database/database';
import { findActiveGrant } from '../grants/grantQueries';
import { createNotFoundError } from '../http/httpErrors';
import { findOwnedVehicle } from '../vehicles/vehicleQueries';

export type Access = Pick<DriveDetail, 'role' | 'includeRoute'>;

/** The permission to read one completely uploaded drive. Every read of a drive takes one. */
export interface DriveAccess extends Access {
  driveId: string;
}

const OWNER_ACCESS: Access = { role: 'owner', includeRoute: true };

async function getGranteeAccess(
  database: Database,
  userId: string,
  vehicleId: string | null,
): Promise<Access> {
  const grant = vehicleId === null ? undefined : await findActiveGrant(database, userId, vehicleId);
  if (grant === undefined) throw createNotFoundError();
  return { role: 'grantee', includeRoute: grant.includeRoute };
}

/** Returns the access to a vehicle's drives or, without `vehicleId`, to the user's own. Throws a 404 error. */
export async function getListAccess(
  database: Database,
  userId: string,
  vehicleId: string | undefined,
): Promise<Access> {
  const isOwner =
    vehicleId === undefined || (await findOwnedVehicle(database, userId, vehicleId)) !== undefined;
  return isOwner ? OWNER_ACCESS : getGranteeAccess(database, userId, vehicleId);
}

/** Throws a 404 error unless the user owns the drive or has an active grant for its vehicle. */
export async function getDriveAccess(
  database: Database,
  userId: string,
  driveId: string,
): Promise<DriveAccess> {
  const { ownerId, vehicleId } = await database
    .selectFrom('drives')
    .select(['ownerId', 'vehicleId'])
    .where('id', '=', driveId)
    .where('isUploadComplete', '=', true)
    .executeTakeFirstOrThrow(createNotFoundError);
  const access = ownerId === userId ? OWNER_ACCESS : await getGranteeAccess(database, userId, vehicleId);
  return { ...access, driveId };
}

/** Throws a 404 error unless `ownerId` owns the drive. */
export function getOwnedDrive(
  database: Database,
  ownerId: string,
  driveId: string,
): Promise<{ id: string; sampleCount: number; isUploadComplete: boolean }> {
  return database
    .selectFrom('drives')
    .select(['id', 'sampleCount', 'isUploadComplete'])
    .where('id', '=', driveId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
