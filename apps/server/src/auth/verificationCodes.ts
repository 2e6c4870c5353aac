/** A code proves that its holder reads the address's mail. It is hashed, single-use and limited in attempts. */
import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@engine-telemetry/core/api/authEndpoints';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { CodePurpose } from '../database/tables';
import { MINUTE_MS } from '../durations';
import { hashSecret, verifySecret } from './secretHashing';

const MAX_ATTEMPT_COUNT = 5;

export interface CodeKey {
  email: string;
  purpose: CodePurpose;
}

interface VerifiedCode extends CodeKey {
  codeHash: string;
}

/** Returns a new code, which replaces the previous one. */
export async function issueCode(database: Database, key: CodeKey, nowEpochMs: number): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = {
    codeHash: await hashSecret(code),
    attemptCount: 0,
    expiresAt: nowEpochMs + CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await database
    .insertInto('verificationCodes')
    .values({ ...key, ...row })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(row))
    .execute();
  return code;
}

/** Counts the attempt before comparing, so concurrent guesses stay within the limit. Returns null on failure. */
export async function verifyCode(
  database: Database,
  { email, purpose, code }: CodeKey & { code: string },
  nowEpochMs: number,
): Promise<VerifiedCode | null> {
  const row = await database
    .updateTable('verificationCodes')
    .set({ attemptCount: sql`attempt_count + 1` })
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', nowEpochMs)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .returning(['email', 'purpose', 'codeHash'])
    .executeTakeFirst();
  const isMatch = await verifySecret(row?.codeHash, code);
  return isMatch && row !== undefined ? row : null;
}

/** Returns false when a concurrent request has consumed or replaced the code. */
export async function consumeCode(
  database: Database,
  { email, purpose, codeHash }: VerifiedCode,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('verificationCodes')
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows === 1n;
}
