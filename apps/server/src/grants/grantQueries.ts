import type { User } from '@engine-telemetry/core/api/authEndpoints';
import type { Grant, GrantRequest } from '@engine-telemetry/core/api/sharingEndpoints';

import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpErrors';

const GRANT_COLUMNS = ['id', 'vehicleId', 'granteeEmail', 'status', 'includeRoute', 'createdAt'] as const;

export function listGrants(database: Database, vehicleId: string): Promise<Grant[]> {
  return database
    .selectFrom('accessGrants')
    .select(GRANT_COLUMNS)
    .where('vehicleId', '=', vehicleId)
    .orderBy('createdAt')
    .orderBy('granteeEmail')
    .execute();
}

export function findActiveGrant(
  database: Database,
  granteeId: string,
  vehicleId: string,
): Promise<Grant | undefined> {
  return database
    .selectFrom('accessGrants')
    .select(GRANT_COLUMNS)
    .where('vehicleId', '=', vehicleId)
    .where('granteeId', '=', granteeId)
    .where('status', '=', 'active')
    .executeTakeFirst();
}

/** Replaces the address's revoked grant, if any. Returns undefined when it has an invited or an active one. */
export function insertGrant(
  database: Database,
  { vehicleId, email, includeRoute }: GrantRequest & { vehicleId: string },
  nowEpochMs: number,
): Promise<Grant | undefined> {
  const invitation = { status: 'invited', granteeId: null, includeRoute, createdAt: nowEpochMs } as const;
  return database
    .insertInto('accessGrants')
    .values({ ...invitation, vehicleId, granteeEmail: email })
    .onConflict((conflict) =>
      conflict
        .columns(['vehicleId', 'granteeEmail'])
        .doUpdateSet(invitation)
        .where('accessGrants.status', '=', 'revoked'),
    )
    .returning(GRANT_COLUMNS)
    .executeTakeFirst();
}

/** An account's address is proven by a code, so the invitations to that address are the user's. */
export async function activateInvitations(database: Database, { id, email }: User): Promise<void> {
  await database
    .updateTable('accessGrants')
    .set({ status: 'active', granteeId: id })
    .where('granteeEmail', '=', email)
    .where('status', '=', 'invited')
    .execute();
}

/** Throws a 404 error unless `ownerId` owns the grant's vehicle. */
export async function revokeGrant(database: Database, ownerId: string, grantId: string): Promise<void> {
  await database
    .updateTable('accessGrants')
    .set({ status: 'revoked' })
    .where('id', '=', grantId)
    .where('vehicleId', 'in', database.selectFrom('vehicles').select('id').where('ownerId', '=', ownerId))
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
