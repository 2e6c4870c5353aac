import { formatRequestPath } from '@engine-telemetry/core/api/apiClient';
import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';
import supertest from 'supertest';

import { generateToken } from '../src/tokens';
import { createOwnerFixture } from './createOwnerFixture';
import { dumpDatabase } from './dumpDatabase';
import { ENDPOINTS, EXPECTED_STATUSES, ROLES, type EndpointName, type Role } from './routeTable';
import { setUpTestServer } from './setUpTestServer';
import { buildChunks, generateEmail } from './testData';

const server = setUpTestServer();

const METHOD_NAMES = { GET: 'get', POST: 'post', PUT: 'put', DELETE: 'delete' } as const;
const ENDPOINT_NAMES = Object.keys(ENDPOINTS) as EndpointName[];
const READ_NAMES = ENDPOINT_NAMES.filter((name) => ENDPOINTS[name].method === 'GET');
const ROW_WRITE_NAMES = ENDPOINT_NAMES.filter(
  (name) => ENDPOINTS[name].method !== 'GET' && 'params' in ENDPOINTS[name],
);
const NON_OWNER_ROLES = ROLES.filter((role) => role !== 'owner');

async function createRoleFixture() {
  const { owner, vehicle, drive, chunks, overview, params } = await createOwnerFixture(server, {
    chunks: buildChunks(20),
  });
  const [activeGrantee, invitedGrantee, revokedGrantee, otherUser] = await Promise.all([
    server.createAccount(),
    server.createAccount(),
    server.createAccount(),
    server.createAccount(),
  ]);
  const grant = await owner.grantAccess(vehicle.id, activeGrantee);
  await owner.inviteGrantee(vehicle.id, invitedGrantee.user.email);
  const revokedGrant = await owner.grantAccess(vehicle.id, revokedGrantee);
  await owner.sendRequest(sharingEndpoints.revokeGrant, { params: { grantId: revokedGrant.id } });
  const shareLink = await owner.createShareLink(drive.id);

  const tokenHolders = {
    owner,
    activeGrantee,
    invitedGrantee,
    revokedGrantee,
    otherUser,
    linkHolder: shareLink,
  };
  const wrongSecrets = { email: owner.user.email, password: 'wrong password', code: '000000' };
  const buildBodies = (): Partial<Record<EndpointName, object>> => ({
    sendSignUpCode: { email: generateEmail() },
    sendPasswordResetCode: { email: generateEmail() },
    upsertVehicle: { ...vehicle, name: 'Renamed', updatedAt: vehicle.updatedAt + 1 },
    upsertDrive: { ...drive, vehicleId: null, name: 'Renamed', updatedAt: drive.updatedAt + 1 },
    putChunk: chunks[0],
    completeDrive: { overview, alertEvents: [] },
    createGrant: { email: 'tuner@example.com' },
    createShareLink: { expiresInDays: null },
  });

  function callEndpoint(name: EndpointName, role: Role): supertest.Test {
    const { method, path } = ENDPOINTS[name];
    const token = role === 'linkHolder' ? shareLink.token : generateToken();
    const requestPath = formatRequestPath(path, {
      params: { ...params, chunkIndex: 0, grantId: grant.id, shareLinkId: shareLink.id, token },
      query: { vehicleId: vehicle.id, firstChunkIndex: 0, chunkCount: 1 },
    });
    const request = supertest(server.url)[METHOD_NAMES[method]](requestPath);
    if (role !== 'signedOut') request.auth(tokenHolders[role].token, { type: 'bearer' });
    return 'body' in ENDPOINTS[name] ? request.send(buildBodies()[name] ?? wrongSecrets) : request;
  }

  return { callEndpoint, ...params };
}

it.each(ENDPOINT_NAMES)('%s answers each role with its status', async (name) => {
  const { callEndpoint } = await createRoleFixture();

  // The owner's request comes last, because it can delete the row.
  const nonOwnerResponses = await Promise.all(NON_OWNER_ROLES.map((role) => callEndpoint(name, role)));
  const ownerResponse = await callEndpoint(name, 'owner');

  expect([ownerResponse, ...nonOwnerResponses].map(({ status }) => status)).toEqual(EXPECTED_STATUSES[name]);
});

it.each(NON_OWNER_ROLES)('changes no row for any write by %s', async (role) => {
  const { callEndpoint } = await createRoleFixture();
  const expectedRows = await dumpDatabase(server.database);

  await Promise.all(ROW_WRITE_NAMES.map((name) => callEndpoint(name, role)));

  expect(await dumpDatabase(server.database)).toBe(expectedRows);
});

it.each<Role>(['revokedGrantee', 'otherUser', 'signedOut'])(
  'returns no id of the owner to %s',
  async (role) => {
    const { callEndpoint, vehicleId, driveId } = await createRoleFixture();

    const responses = await Promise.all(READ_NAMES.map((name) => callEndpoint(name, role)));

    expect(responses.map(({ text }) => text).join()).not.toMatch(new RegExp(`${vehicleId}|${driveId}`));
  },
);
