import { Migrator, type Migration } from 'kysely';

import type { Database } from './database';
import { createTables } from './migrations/0001CreateTables';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = { '0001CreateTables': createTables };

/** Kysely holds an advisory lock meanwhile, so several processes may start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
}
