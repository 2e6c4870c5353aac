import type { User } from '@engine-telemetry/core/api/authEndpoints';

import type { Database } from '../database/database';

interface StoredCredentials {
  email: string;
  passwordHash: string;
}

/** Returns undefined when the address already has an account. */
export function insertUser(
  database: Database,
  credentials: StoredCredentials,
  nowEpochMs: number,
): Promise<User | undefined> {
  return database
    .insertInto('users')
    .values({ ...credentials, createdAt: nowEpochMs })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'email'])
    .executeTakeFirst();
}

/** Returns undefined when the address has no account. */
export function updatePassword(
  database: Database,
  { email, passwordHash }: StoredCredentials,
): Promise<User | undefined> {
  return database
    .updateTable('users')
    .set({ passwordHash })
    .where('email', '=', email)
    .returning(['id', 'email'])
    .executeTakeFirst();
}

export async function findPasswordHash(database: Database, email: string): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.passwordHash;
}

/** Returns the user if `passwordHash` is still theirs, and blocks a password reset until `transaction` ends. */
export function lockCredentials(
  transaction: Database,
  { email, passwordHash }: StoredCredentials,
): Promise<User | undefined> {
  return transaction
    .selectFrom('users')
    .select(['id', 'email'])
    .where('email', '=', email)
    .where('passwordHash', '=', passwordHash)
    .forShare()
    .executeTakeFirst();
}

/** Foreign keys cascade to all that the user owns. The two other tables refer to the address alone. */
export async function deleteUser(database: Database, { id, email }: User): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('verificationCodes').where('email', '=', email).execute();
    await transaction.deleteFrom('users').where('id', '=', id).execute();
    await transaction.deleteFrom('accessGrants').where('granteeEmail', '=', email).execute();
  });
}
