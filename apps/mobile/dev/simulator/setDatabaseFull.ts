import type { Database } from '../../src/database/database';

const SQLITE_MAX_PAGE_COUNT = 4_294_967_294;

/** SQLite raises a limit of 1 to the current size, so every write that needs a new page fails with SQLITE_FULL. */
export async function setDatabaseFull(database: Database, isFull: boolean): Promise<void> {
  await database.selectRows(`PRAGMA max_page_count = ${isFull ? 1 : SQLITE_MAX_PAGE_COUNT}`);
}
