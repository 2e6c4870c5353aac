import type { Database } from './database';

const EXPIRING_TABLE_NAMES = ['sessions', 'verificationCodes', 'rateLimits', 'shareLinks'] as const;

/** Only frees space: every query checks `expiresAt` itself. */
export async function deleteExpiredRows(database: Database, nowEpochMs: number): Promise<void> {
  for (const tableName of EXPIRING_TABLE_NAMES) {
    await database.deleteFrom(tableName).where('expiresAt', '<=', nowEpochMs).execute();
  }
}
