import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/engine_telemetry';
const CONNECTION_TIMEOUT_MS = 10_000;

export function getDevelopmentDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (URL.canParse(databaseUrl)) return databaseUrl;
  throw new Error(`DATABASE_URL must be a URL like ${DEFAULT_DATABASE_URL}`);
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the `postgres` database beside the one at `databaseUrl`, which need not exist. */
async function runMaintenance(
  databaseUrl: string,
  callback: (client: Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const { host, username, pathname } = new URL(databaseUrl);
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await callback(client, decodeURIComponent(pathname.slice(1)));
  } catch (cause) {
    throw new Error(
      `Cannot manage databases on PostgreSQL at ${host} as role "${username}". ` +
        'Start PostgreSQL, or set DATABASE_URL to a role that can create databases.',
      { cause },
    );
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, (client, databaseName) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
