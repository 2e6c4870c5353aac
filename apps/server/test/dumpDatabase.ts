import { sql } from 'kysely';

import type { Database } from '../src/database/database';

/** Returns every row of every table as text, one sorted line per row. */
export async function dumpDatabase(database: Database): Promise<string> {
  const lines: string[] = [];
  for (const { name } of await database.withoutPlugins().introspection.getTables()) {
    const query = sql<{ line: string }>`SELECT entry::text AS line FROM ${sql.table(name)} AS entry`;
    const { rows } = await query.execute(database);
    lines.push(...rows.map(({ line }) => `${name} ${line}`));
  }
  return lines.sort().join('\n');
}
