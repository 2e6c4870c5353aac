import type { Credentials, Session } from '@engine-telemetry/core/api/authEndpoints';

import { hashSecret } from '../src/auth/secretHashing';
import { createSession } from '../src/auth/sessionQueries';
import { insertUser } from '../src/auth/userQueries';
import type { Database } from '../src/database/database';

/** Creates a signed-in account without a verification code, and so without using up a rate limit. */
export async function createAccount(
  database: Database,
  { email, password }: Credentials,
  nowEpochMs: number,
): Promise<Session> {
  const user = await insertUser(database, { email, passwordHash: await hashSecret(password) }, nowEpochMs);
  if (user === undefined) throw new Error(`email ${email} already has an account`);
  return createSession(database, user, nowEpochMs);
}
