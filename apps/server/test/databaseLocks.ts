import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Database } from '../src/database/database';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 500;

/** Blocks writes to a table, which keeps a request in progress until the returned function is called. */
export async function lockTable(database: Database, tableName: string): Promise<() => Promise<void>> {
  const transaction = await database.startTransaction().execute();
  await sql`LOCK TABLE ${sql.table(tableName)} IN SHARE MODE`.execute(transaction);
  return () => transaction.rollback().execute();
}

/** Resolves with the backend process ids once `queryCount` queries wait for a lock. */
export async function waitForBlockedQueries(database: Database, queryCount: number): Promise<number[]> {
  for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex += 1) {
    const { rows } = await sql<{ pid: number }>`
      SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    `.execute(database);
    if (rows.length >= queryCount) return rows.map(({ pid }) => pid);
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Fewer than queryCount ${queryCount} queries waited for a lock`);
}
