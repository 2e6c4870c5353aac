import { gzipSync } from 'node:zlib';

import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import supertest from 'supertest';

import { DAY_MS } from '../src/durations';
import { setUpTestServer } from './setUpTestServer';
import type { TestAccount } from './testAccount';
import { buildAlertEvent, buildChunks, buildTestDrive, buildVehicle } from './testData';

const server = setUpTestServer();
let owner: TestAccount;

beforeEach(async () => {
  owner = await server.createAccount();
});

const VEHICLE = buildVehicle();
const VEHICLE_PATH = `/api/vehicles/${VEHICLE.id}`;

function sendBody(method: 'put' | 'post', path: string, body: string | Buffer): supertest.Test {
  const client = supertest(server.url);
  return client[method](path)
    .auth(owner.token, { type: 'bearer' })
    .type('json')
    .serialize((value) => value)
    .send(body);
}

async function startUpload() {
  const upload = await buildTestDrive({
    chunks: buildChunks(2),
    alertEvents: [buildAlertEvent({ elapsedMs: 0 })],
  });
  await owner.sendRequest(syncEndpoints.upsertDrive, {
    params: { driveId: upload.drive.id },
    body: upload.drive,
  });
  return { ...upload, drivePath: `/api/drives/${upload.drive.id}` };
}

describe('names the invalid field', () => {
  it.each([
    ['a NUL character', { name: 'a\0b' }, 'name', 'Remove the characters that cannot be saved.'],
    ['an unpaired surrogate', { make: '\ud800' }, 'make', 'Remove the characters that cannot be saved.'],
    ['41 characters', { name: 'x'.repeat(41) }, 'name', 'Use at most 40 characters.'],
    ['a blank name', { name: '  ' }, 'name', 'Enter a name.'],
    ['a missing value', { name: undefined }, 'name', 'The server refused name: a value is required.'],
    ['a wrong type', { updatedAt: 'today' }, 'updatedAt', 'The server refused updatedAt: expected number.'],
  ])('of a vehicle with %s', async (_description, overrides, field, message) => {
    const response = await sendBody('put', VEHICLE_PATH, JSON.stringify({ ...VEHICLE, ...overrides }));

    expect(response).toMatchObject({ status: 400, body: { error: { field, message } } });
  });

  it.each([
    ['1e999', 0, '{"sampleCount":2,"columns":{"rpm":[1,1e999]}}', 400, 'columns.rpm'],
    ['unequal column lengths', 0, '{"sampleCount":2,"columns":{"rpm":[1,2],"tps":[1]}}', 400, 'columns'],
    ['an unknown column', 0, '{"sampleCount":2,"columns":{"secret":[1,2]}}', 400, 'columns'],
    ['601 samples', 0, '{"sampleCount":601,"columns":{}}', 400, 'sampleCount'],
    ['too few samples for its index', 0, '{"sampleCount":1,"columns":{}}', 422, 'sampleCount'],
    ['an index beyond the drive', 1, '{"sampleCount":2,"columns":{}}', 422, 'chunkIndex'],
    ['an index beyond 4 h', 240, '{"sampleCount":2,"columns":{}}', 400, 'chunkIndex'],
  ])('of a chunk with %s', async (_description, chunkIndex, body, status, field) => {
    const { drivePath } = await startUpload();

    const response = await sendBody('put', `${drivePath}/chunks/${chunkIndex}`, body);

    expect(response).toMatchObject({ status, body: { error: { field } } });
  });

  it.each([
    ['/api/drives?limit=101', 'limit'],
    ['/api/drives?cursor=%00', 'cursor'],
    ['/api/drives?vehicleId=1&vehicleId=2', 'vehicleId'],
    ['/api/links/token/chunks?firstChunkIndex=0&chunkCount=31', 'chunkCount'],
  ])('of %s', async (path, field) => {
    const response = await supertest(server.url).get(path).auth(owner.token, { type: 'bearer' });

    expect(response).toMatchObject({ status: 400, body: { error: { field } } });
  });
});

describe('body encoding', () => {
  it.each([
    ['empty', ''],
    ['truncated', '{"name":'],
    ['null', 'null'],
    ['an array', '[]'],
    ['setting a prototype', '{"__proto__":{"name":"x"}}'],
    ['nested 10,000 levels deep', '['.repeat(10_000) + ']'.repeat(10_000)],
  ])('answers 400 for a body that is %s', async (_description, body) => {
    const response = await sendBody('put', VEHICLE_PATH, body);

    expect(response).toMatchObject({ status: 400, body: { error: { message: expect.any(String) } } });
  });

  it('answers 400 for truncated gzip', async () => {
    const body = gzipSync(JSON.stringify(VEHICLE)).subarray(0, 40);

    const response = await sendBody('put', VEHICLE_PATH, body).set('Content-Encoding', 'gzip');

    expect(response.status).toBe(400);
  });

  it('answers 415 for an encoding other than gzip', async () => {
    const response = await sendBody('put', VEHICLE_PATH, JSON.stringify(VEHICLE)).set(
      'Content-Encoding',
      'br',
    );

    expect(response.status).toBe(415);
  });

  it('applies the body limit after decompression', async () => {
    const { drivePath } = await startUpload();
    const body = gzipSync(`{"sampleCount":2,"columns":{}}${' '.repeat(600 * 1_024)}`);

    const response = await sendBody('put', `${drivePath}/chunks/0`, body).set('Content-Encoding', 'gzip');

    expect(response).toMatchObject({
      status: 413,
      body: { error: { field: 'body', message: 'The server accepts at most 512 KiB in this request.' } },
    });
  });

  it('neither returns nor logs a rejected value', async () => {
    const response = await sendBody(
      'post',
      '/api/auth/sign-in',
      '{"email":"a@example.com","password":271828182845}',
    );

    expect(response.status).toBe(400);
    expect(response.text + server.logLines.join()).not.toContain('271828182845');
  });
});

describe('no value in any position causes a server error', () => {
  const EDGE_VALUES = [
    ...['null', 'true', '[]', '{}', '""', '"\\u0000"', '"\\ud800"'],
    ...['-1', '0.5', '5e-324', '2147483648', '1e308', '1e999'],
  ];

  /** Returns the JSON texts of `body` in which one value, at any depth, is replaced by an edge value. */
  function buildMutations(body: object): string[] {
    let valueCount = 0;
    JSON.stringify(body, (_key, value) => {
      valueCount += 1;
      return value;
    });
    return Array.from({ length: valueCount }, (_entry, replacedIndex) => {
      let valueIndex = 0;
      const template = JSON.stringify(body, (_key, value) =>
        valueIndex++ === replacedIndex ? 'PLACEHOLDER' : value,
      );
      return EDGE_VALUES.map((edgeValue) => template.replace('"PLACEHOLDER"', edgeValue));
    }).flat();
  }

  async function findFailingMutations(
    body: object,
    sendMutation: (json: string) => Promise<{ status: number }>,
  ) {
    const failingMutations: string[] = [];
    for (const json of buildMutations(body)) {
      const { status } = await sendMutation(json);
      // 401, 404 and 429 would mean that the body was never examined.
      if (status >= 500 || [401, 404, 429].includes(status)) failingMutations.push(`${status} ${json}`);
    }
    return failingMutations;
  }

  it.each([
    '/api/auth/sign-up-code',
    '/api/auth/password-reset-code',
    '/api/auth/sign-up',
    '/api/auth/sign-in',
    '/api/auth/password-reset',
    '/api/account/delete',
  ])('of %s', async (path) => {
    const body = { email: owner.user.email, code: '123456', password: 'pass\0word\ud800' };

    const failingMutations = await findFailingMutations(body, (json) => {
      server.advanceClock(DAY_MS);
      return sendBody('post', path, json);
    });

    expect(failingMutations).toEqual([]);
  });

  it('of a vehicle', async () => {
    const failingMutations = await findFailingMutations(VEHICLE, (json) =>
      sendBody('put', `/api/vehicles/${crypto.randomUUID()}`, json),
    );

    expect(failingMutations).toEqual([]);
  });

  it('of a drive', async () => {
    const { drive } = await startUpload();

    const failingMutations = await findFailingMutations(drive, (json) =>
      sendBody('put', `/api/drives/${crypto.randomUUID()}`, json),
    );

    expect(failingMutations).toEqual([]);
  });

  it('of a chunk', async () => {
    const { drivePath } = await startUpload();
    const chunk = { sampleCount: 2, columns: { rpm: [900, null] } };

    const failingMutations = await findFailingMutations(chunk, (json) =>
      sendBody('put', `${drivePath}/chunks/0`, json),
    );

    expect(failingMutations).toEqual([]);
  });

  it('of a completion', async () => {
    const { drivePath, ...upload } = await startUpload();
    const { drive, overview, alertEvents } = await owner.uploadDrive(upload);

    const failingMutations = await findFailingMutations({ overview, alertEvents }, async (json) => {
      // A repeated completion stores nothing, so each mutation starts from an incomplete upload.
      await server.database
        .updateTable('drives')
        .set({ overview: null })
        .where('id', '=', drive.id)
        .execute();
      return sendBody('post', `${drivePath}/complete`, json);
    });

    expect(failingMutations).toEqual([]);
  });

  it('of an invitation', async () => {
    const vehicle = await owner.uploadVehicle();

    const failingMutations = await findFailingMutations(
      { email: 'tuner@example.com', includeRoute: false },
      (json) => sendBody('post', `/api/vehicles/${vehicle.id}/grants`, json),
    );

    expect(failingMutations).toEqual([]);
  });

  it('of a share link', async () => {
    const { drive } = await owner.uploadDrive(await buildTestDrive());

    const failingMutations = await findFailingMutations({ expiresInDays: 7, includeRoute: false }, (json) =>
      sendBody('post', `/api/drives/${drive.id}/share-links`, json),
    );

    expect(failingMutations).toEqual([]);
  });
});
