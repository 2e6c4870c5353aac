import type { Session, User } from '@engine-telemetry/core/api/authEndpoints';

import type { Database } from '../database/database';
import { DAY_MS } from '../durations';
import { generateToken, hashToken } from '../tokens';

/** Counted from the last use. It outlasts a winter in which the car is not driven. */
export const SESSION_LIFETIME_MS = 180 * DAY_MS;

export async function createSession(database: Database, user: User, nowEpochMs: number): Promise<Session> {
  const token = generateToken();
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt: nowEpochMs + SESSION_LIFETIME_MS })
    .execute();
  return { user, token };
}

/** Returns the user of an unexpired session, and extends the session at most once a day. */
export async function resumeSession(
  database: Database,
  token: string,
  nowEpochMs: number,
): Promise<User | null> {
  const tokenHash = hashToken(token);
  const session = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.email', 'sessions.expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', nowEpochMs)
    .executeTakeFirst();
  if (session === undefined) return null;

  const expiresAt = nowEpochMs + SESSION_LIFETIME_MS;
  if (expiresAt - session.expiresAt >= DAY_MS) {
    await database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  return { id: session.id, email: session.email };
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}
