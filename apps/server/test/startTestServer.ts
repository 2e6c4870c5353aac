import type { ApiClient } from '@engine-telemetry/core/api/apiClient';

import { allowPreviewOrigins } from '../dev/allowPreviewOrigins';
import { createAccount } from '../dev/createAccount';
import { dropDatabase } from '../dev/databaseAdministration';
import { createFakeMailer, type FakeMailer } from '../dev/fakeMailer';
import { createApp } from '../src/app';
import type { Clock } from '../src/clock';
import { readConfig } from '../src/config';
import { openDatabase, type Database } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { createTemporaryDatabase } from './temporaryDatabase';
import { createNodeApiClient, createTestAccount, type TestAccount } from './testAccount';
import { generateEmail, TEST_PASSWORD } from './testData';

export interface TestServer {
  /** The origin, which is also the server's `PUBLIC_URL` unless the environment sets one. */
  url: string;
  databaseUrl: string;
  database: Database;
  mailer: FakeMailer;
  clock: Clock;
  logLines: string[];
  /** A client without a session. */
  apiClient: ApiClient;
  advanceClock: (durationMs: number) => void;
  /** Creates an account whose password is `TEST_PASSWORD`. */
  createAccount: (email?: string) => Promise<TestAccount>;
  /** Stops the server and drops its database. */
  close: () => Promise<void>;
}

/** Starts the real server on a free loopback port, with a new database and a fake mailer. */
export async function startTestServer(environment: Record<string, string> = {}): Promise<TestServer> {
  const databaseUrl = await createTemporaryDatabase();
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    ...environment,
  });
  const database = openDatabase(config, (error) => app.log.warn({ err: error }));
  const mailer = createFakeMailer();
  const logLines: string[] = [];
  let clockOffsetMs = 0;
  const clock = { getEpochMs: () => Date.now() + clockOffsetMs };

  const app = await createApp({
    database,
    mailer,
    clock,
    config,
    logStream: { write: (line) => logLines.push(line) },
  });
  await allowPreviewOrigins(app);
  await migrateDatabase(database);
  const url = await app.listen({ host: '127.0.0.1', port: config.port });
  // The port is known only after listening.
  if (environment.PUBLIC_URL === undefined) config.publicUrl = url;
  const apiClient = createNodeApiClient(url);

  return {
    url,
    databaseUrl,
    database,
    mailer,
    clock,
    logLines,
    apiClient,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    async createAccount(email = generateEmail()) {
      const session = await createAccount(database, { email, password: TEST_PASSWORD }, clock.getEpochMs());
      return createTestAccount(apiClient, session);
    },
    async close() {
      // A test can end while its browser still has a request in progress.
      app.server.closeAllConnections();
      await app.close();
      await database.destroy();
      await dropDatabase(databaseUrl);
    },
  };
}
