import { authEndpoints } from '@engine-telemetry/core/api/authEndpoints';
import supertest from 'supertest';

import { createOwnerFixture } from './createOwnerFixture';
import { dumpDatabase } from './dumpDatabase';
import { setUpTestServer } from './setUpTestServer';
import { TEST_PASSWORD } from './testData';

const server = setUpTestServer({ LOG_LEVEL: 'trace' });

/** Matches the test drive's coordinates, the route columns and a non-empty route thumbnail. */
const ROUTE_PATTERN = /52\.07|-1\.01|"lat"|"lon"|gpsAccuracy|"routeThumbnail":\[\[/;

const SHARED_PATHS = [
  '/s/:token',
  '/api/links/:token',
  '/api/links/:token/chunks?firstChunkIndex=0&chunkCount=3',
  '/api/drives?vehicleId=:vehicleId',
  '/api/drives/:driveId',
  '/api/drives/:driveId/chunks?firstChunkIndex=0&chunkCount=3',
];

/** Requests `path` as a grantee who also holds a share link. */
async function fetchSharedPath(path: string, includeRoute?: boolean): Promise<supertest.Response> {
  const { owner, vehicle, drive } = await createOwnerFixture(server);
  const grantee = await server.createAccount();
  await owner.grantAccess(vehicle.id, grantee, includeRoute);
  const { token } = await owner.createShareLink(drive.id, { includeRoute });
  const requestPath = path
    .replace(':token', token)
    .replace(':vehicleId', vehicle.id)
    .replace(':driveId', drive.id);
  return supertest(server.url).get(requestPath).auth(grantee.token, { type: 'bearer' }).expect(200);
}

describe.each(SHARED_PATHS)('%s', (path) => {
  it('holds no coordinate by default', async () => {
    expect((await fetchSharedPath(path)).text).not.toMatch(ROUTE_PATTERN);
  });

  it('holds the route with includeRoute', async () => {
    expect((await fetchSharedPath(path, true)).text).toMatch(ROUTE_PATTERN);
  });

  it('is not cached, indexed or sent as a referrer', async () => {
    expect((await fetchSharedPath(path)).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
      'referrer-policy': 'no-referrer',
    });
  });
});

it.each([
  ['get', '/s/:token'],
  ['get', '/s/:token/unknown'],
  ['get', '/s/:token/unknown.js'],
  ['get', '/s/:token%zz'],
  ['get', `/s/:token${'x'.repeat(200)}`],
  ['post', '/s/:token'],
  ['get', '/api/links/:token'],
  ['get', '/api/links/:token/chunks?firstChunkIndex=x'],
  ['get', '/api/links/:token/unknown'],
] as const)('logs %s %s without a token', async (method, path) => {
  const { owner, drive } = await createOwnerFixture(server);
  const { token, url } = await owner.createShareLink(drive.id);
  const previousLineCount = server.logLines.length;

  const client = supertest(server.url);
  await client[method](path.replace(':token', token))
    .auth(owner.token, { type: 'bearer' })
    .set('Referer', url);

  expect(server.logLines.length).toBeGreaterThan(previousLineCount);
  expect(server.logLines.join()).not.toMatch(new RegExp(`${token}|${owner.token}`));
});

it('stores no password, code or token in clear text', async () => {
  const { owner, drive } = await createOwnerFixture(server);
  const { email } = owner.user;
  const { token } = await owner.createShareLink(drive.id);
  await owner.sendRequest(authEndpoints.sendPasswordResetCode, { body: { email } });
  const hexTokens = [token, owner.token].map((text) => Buffer.from(text).toString('hex'));
  const secrets = [
    TEST_PASSWORD,
    `,${server.mailer.getLatestCode(email)},`,
    token,
    owner.token,
    ...hexTokens,
  ];

  const rows = await dumpDatabase(server.database);

  expect(rows).toContain(email);
  expect(secrets.filter((secret) => rows.includes(secret))).toEqual([]);
});
