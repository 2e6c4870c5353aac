import { gzipSync } from 'node:zlib';

import supertest from 'supertest';

import { createRawClient, startUpload, type RawClient } from './rawRequests';
import { setUpTestServer } from './setUpTestServer';
import type { TestAccount } from './testAccount';
import { buildVehicle } from './testData';

const server = setUpTestServer();
let owner: TestAccount;
let sendBody: RawClient;

beforeEach(async () => {
  owner = await server.createAccount();
  sendBody = createRawClient(server.url, owner);
});

const VEHICLE = buildVehicle();
const VEHICLE_PATH = `/api/vehicles/${VEHICLE.id}`;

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
    const { drivePath } = await startUpload(owner);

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
    const { drivePath } = await startUpload(owner);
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
