import { driveEndpoints } from '@engine-telemetry/core/api/driveEndpoints';
import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';
import supertest from 'supertest';

import { replaceDatabaseName } from '../dev/databaseAdministration';
import { setUpTestServer } from './setUpTestServer';
import { startServerProcess, type ServerProcess } from './startServerProcess';
import { createNodeApiClient, createTestAccount } from './testAccount';
import { buildTestDrive } from './testData';

const server = setUpTestServer();
let administrator: Client;
let databaseName: string;

beforeAll(async () => {
  databaseName = new URL(server.databaseUrl).pathname.slice(1);
  administrator = new Client(replaceDatabaseName(server.databaseUrl, 'postgres'));
  await administrator.connect();
});

afterAll(() => administrator.end());

const FROM_CONNECTIONS = 'FROM pg_stat_activity WHERE datname = $1';
const FROM_BLOCKED_CONNECTIONS = `${FROM_CONNECTIONS} AND wait_event_type = 'Lock'`;

/** Blocks writes to `vehicles`, which keeps a request in progress until the returned function is called. */
async function lockVehicles(): Promise<() => Promise<void>> {
  const client = new Client(server.databaseUrl);
  await client.connect();
  await client.query('BEGIN; LOCK TABLE vehicles');
  return () => client.end();
}

async function waitUntilRequestBlocks(): Promise<void> {
  while ((await administrator.query(`SELECT ${FROM_BLOCKED_CONNECTIONS}`, [databaseName])).rowCount === 0) {
    await setTimeout(10);
  }
}

describe('without PostgreSQL', () => {
  it('answers 503 with Retry-After when the connection ends during a transaction', async () => {
    const owner = await server.createAccount();
    const unlockVehicles = await lockVehicles();
    const result = owner.uploadVehicle().catch((error: unknown) => error);
    await waitUntilRequestBlocks();

    await administrator.query(`SELECT pg_terminate_backend(pid, 10000) ${FROM_BLOCKED_CONNECTIONS}`, [
      databaseName,
    ]);
    await unlockVehicles();

    expect(await result).toMatchObject({ status: 503, retryAfterMs: 5_000 });
  });

  it('fails the health check, and recovers without a restart', async () => {
    await administrator.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
    await administrator.query(`SELECT pg_terminate_backend(pid, 10000) ${FROM_CONNECTIONS}`, [databaseName]);
    const responseDuringOutage = await supertest(server.url).get('/health');

    await administrator.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);

    expect(responseDuringOutage.status).toBe(503);
    expect(await supertest(server.url).get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  });
});

describe('the production process', () => {
  let serverProcess: ServerProcess;

  beforeEach(async () => {
    serverProcess = await startServerProcess(server.databaseUrl);
  });

  afterEach(() => serverProcess.stop('SIGKILL'));

  it('leaves an upload for another process to resume when it is killed', async () => {
    const owner = await server.createAccount();
    const processClient = createTestAccount(createNodeApiClient(serverProcess.url), owner);
    const upload = await buildTestDrive();
    const params = { driveId: upload.drive.id };
    await processClient.sendRequest(syncEndpoints.upsertDrive, { params, body: upload.drive });
    await processClient.sendRequest(syncEndpoints.putChunk, {
      params: { ...params, chunkIndex: 0 },
      body: upload.chunks[0]!,
    });

    await serverProcess.stop('SIGKILL');
    const result = await owner.sendRequest(syncEndpoints.upsertDrive, { params, body: upload.drive });
    await owner.uploadDrive(upload);

    const query = { firstChunkIndex: 0, chunkCount: 3 };
    expect(result).toMatchObject({ missingChunkIndexes: [1, 2] });
    expect(await owner.sendRequest(driveEndpoints.getChunks, { params, query })).toEqual({
      chunks: upload.chunks,
    });
  });

  it('finishes a request in progress on SIGTERM and exits with code 0', async () => {
    const owner = createTestAccount(createNodeApiClient(serverProcess.url), await server.createAccount());
    const unlockVehicles = await lockVehicles();
    const vehicle = owner.uploadVehicle({ name: 'MX-5' });
    await waitUntilRequestBlocks();

    const exitCode = serverProcess.stop('SIGTERM');
    await unlockVehicles();

    expect(await vehicle).toMatchObject({ name: 'MX-5' });
    expect(await exitCode).toBe(0);
  });
});
