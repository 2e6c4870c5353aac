import { once } from 'node:events';
import { connect } from 'node:net';

import { driveEndpoints } from '@engine-telemetry/core/api/driveEndpoints';
import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import { Client } from 'pg';
import supertest from 'supertest';

import { replaceDatabaseName } from '../dev/databaseAdministration';
import { lockTable, waitForBlockedQueries } from './databaseLocks';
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

describe('without PostgreSQL', () => {
  it('answers 503 with Retry-After when the connection ends during a transaction', async () => {
    const owner = await server.createAccount();
    const unlockVehicles = await lockTable(server.database, 'vehicles');
    const result = owner.uploadVehicle().catch((error: unknown) => error);
    const [backendId] = await waitForBlockedQueries(server.database, 1);

    await administrator.query('SELECT pg_terminate_backend($1, 10000)', [backendId]);
    await unlockVehicles();

    expect(await result).toMatchObject({ status: 503, retryAfterMs: 5_000 });
  });

  it('fails the health check, and recovers without a restart', async () => {
    await administrator.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
    await administrator.query(
      'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1',
      [databaseName],
    );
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
    const unlockVehicles = await lockTable(server.database, 'vehicles');
    const vehicle = owner.uploadVehicle({ name: 'MX-5' });
    await waitForBlockedQueries(server.database, 1);

    const exitCode = serverProcess.stop('SIGTERM');
    await serverProcess.waitForLogLine(/Shutting down/);
    await unlockVehicles();

    expect(await vehicle).toMatchObject({ name: 'MX-5' });
    expect(await exitCode).toBe(0);
  });

  it('exits with code 0 on SIGTERM although a connection has sent no request', async () => {
    const { hostname, port } = new URL(serverProcess.url);
    await once(connect(Number(port), hostname), 'connect');
    // Connections are accepted in order, so the server now holds the first one.
    await supertest(serverProcess.url).get('/health');

    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });
});
