import { driveEndpoints } from '@engine-telemetry/core/api/driveEndpoints';
import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';
import supertest from 'supertest';

import { createOwnerFixture } from '../../test/createOwnerFixture';
import { setUpTestServer } from '../../test/setUpTestServer';
import { DAY_MS } from '../durations';
import { generateToken } from '../tokens';

const server = setUpTestServer({ PUBLIC_URL: 'https://telemetry.example.com/' });

async function createLinksInEveryState() {
  const { owner, params, drive } = await createOwnerFixture(server);
  const expiredLink = await owner.createShareLink(drive.id, { expiresInDays: 7 });
  const revokedLink = await owner.createShareLink(drive.id, { expiresInDays: null });
  const activeLink = await owner.createShareLink(drive.id, { expiresInDays: null });
  await owner.sendRequest(sharingEndpoints.revokeShareLink, { params: { shareLinkId: revokedLink.id } });
  server.advanceClock(7 * DAY_MS);
  return { owner, params, expiredLink, revokedLink, activeLink };
}

it('builds the URL from PUBLIC_URL and a token of 32 bytes, whatever the Host header', async () => {
  const { owner, drive } = await createOwnerFixture(server);

  const response = await supertest(server.url)
    .post(`/api/drives/${drive.id}/share-links`)
    .auth(owner.token, { type: 'bearer' })
    .set('Host', 'other.example.com')
    .send({ expiresInDays: 7 });

  expect(response.body.url).toMatch(/^https:\/\/telemetry\.example\.com\/s\/[\w-]{43}$/);
});

it('opens the drive without an account', async () => {
  const { owner, drive } = await createOwnerFixture(server);
  const { token } = await owner.createShareLink(drive.id);

  const detail = await server.apiClient.sendRequest(driveEndpoints.getLinkedDrive, { params: { token } });

  expect(detail).toMatchObject({ drive: { id: drive.id, vehicleName: 'Silvia S15' }, role: 'linkHolder' });
});

it.each([
  [7, 6.99, 200],
  [7, 7, 404],
  [30, 29.99, 200],
  [30, 30, 404],
  [null, 3_650, 200],
] as const)(
  'with expiresInDays %p answers after %d days with %i',
  async (expiresInDays, elapsedDays, status) => {
    const { owner, drive } = await createOwnerFixture(server);
    const { token } = await owner.createShareLink(drive.id, { expiresInDays });

    server.advanceClock(Math.round(elapsedDays * DAY_MS));

    expect((await supertest(server.url).get(`/s/${token}`)).status).toBe(status);
  },
);

it('lists only the active links, without their URL', async () => {
  const { owner, params, activeLink } = await createLinksInEveryState();

  const response = await supertest(server.url)
    .get(`/api/drives/${params.driveId}/share-links`)
    .auth(owner.token, { type: 'bearer' });

  expect(response.body.shareLinks).toEqual([
    {
      id: activeLink.id,
      driveId: params.driveId,
      includeRoute: false,
      createdAt: activeLink.createdAt,
      expiresAt: null,
    },
  ]);
});

it.each(['/s/:token', '/api/links/:token', '/api/links/:token/chunks?firstChunkIndex=0&chunkCount=1'])(
  'answers %s alike for an unknown, an expired and a revoked token',
  async (path) => {
    const { expiredLink, revokedLink } = await createLinksInEveryState();

    const [unknown, expired, revoked] = await Promise.all(
      [generateToken(), expiredLink.token, revokedLink.token].map(async (token) => {
        const { status, text } = await supertest(server.url).get(path.replace(':token', token));
        return { status, text };
      }),
    );

    expect(unknown).toEqual({ status: 404, text: expect.stringContaining('Link no longer available') });
    expect([expired, revoked]).toEqual([unknown, unknown]);
  },
);
