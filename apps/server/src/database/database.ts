import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import type { Config } from '../config';
import type { Tables } from './tables';

/** Below the clients' 15 s timeout, so that they receive the 503. */
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = Kysely<Tables>;

/** The pool discards a broken connection and opens a new one on demand, so the server outlives a PostgreSQL restart. */
export function openDatabase(
  { databaseUrl, databasePoolSize }: Pick<Config, 'databaseUrl' | 'databasePoolSize'>,
  onConnectionError: (error: Error) => void,
): Database {
  // bigint columns hold counts and Unix milliseconds, which are far below Number.MAX_SAFE_INTEGER.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeParsers,
  });
  // An 'error' event without a listener ends the process. The pool emits those of idle clients only.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
