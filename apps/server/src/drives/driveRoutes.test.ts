import { driveEndpoints, type DriveListQuery } from '@engine-telemetry/core/api/driveEndpoints';
import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import type { Drive } from '@engine-telemetry/core/drives/drive';

import { createOwnerFixture } from '../../test/createOwnerFixture';
import { setUpTestServer } from '../../test/setUpTestServer';
import type { TestAccount } from '../../test/testAccount';
import { buildChunks, buildTestDrive } from '../../test/testData';

const server = setUpTestServer();

async function uploadDrives(owner: TestAccount, drives: Partial<Drive>[]): Promise<void> {
  for (const drive of drives) {
    await owner.uploadDrive(await buildTestDrive({ chunks: buildChunks(5), ...drive }));
  }
}

async function listDriveNames(account: TestAccount, query: Partial<DriveListQuery>) {
  const { drives, nextCursor } = await account.sendRequest(driveEndpoints.listDrives, { query });
  return { names: drives.map(({ name }) => name), cursor: nextCursor ?? undefined };
}

describe('the drive list', () => {
  it('pages from the newest drive, unaffected by an upload between pages', async () => {
    const owner = await server.createAccount();
    await uploadDrives(
      owner,
      [2, 4, 1, 3].map((startedAt) => ({ startedAt, name: `Drive ${startedAt}` })),
    );

    const firstPage = await listDriveNames(owner, { limit: 2 });
    await uploadDrives(owner, [{ startedAt: 5 }]);
    const secondPage = await listDriveNames(owner, { limit: 2, cursor: firstPage.cursor });

    expect(firstPage.names).toEqual(['Drive 4', 'Drive 3']);
    expect(secondPage).toEqual({ names: ['Drive 2', 'Drive 1'], cursor: undefined });
  });

  it('skips no drive when several start at the same time', async () => {
    const owner = await server.createAccount();
    await uploadDrives(owner, [{ name: 'A' }, { name: 'B' }, { name: 'C' }]);

    const firstPage = await listDriveNames(owner, { limit: 2 });
    const secondPage = await listDriveNames(owner, { limit: 2, cursor: firstPage.cursor });

    expect([...firstPage.names, ...secondPage.names].sort()).toEqual(['A', 'B', 'C']);
  });

  it('filters by vehicle', async () => {
    const { owner, vehicle } = await createOwnerFixture(server);
    await uploadDrives(owner, [{ name: 'Unassigned' }]);

    expect((await listDriveNames(owner, { vehicleId: vehicle.id })).names).toEqual(['Track session']);
  });

  it('filters drives that have pulls', async () => {
    const { owner, drive } = await createOwnerFixture(server);
    await uploadDrives(owner, [{ name: 'Dyno run', summary: { ...drive.summary, pullCount: 2 } }]);

    expect((await listDriveNames(owner, { filter: 'withPulls' })).names).toEqual(['Dyno run']);
  });

  it('holds no granted drive without a vehicle filter', async () => {
    const { owner, vehicle } = await createOwnerFixture(server);
    const grantee = await server.createAccount();
    await owner.grantAccess(vehicle.id, grantee);

    expect((await listDriveNames(grantee, {})).names).toEqual([]);
  });
});

it.each([
  { firstChunkIndex: 1, chunkCount: 1, expectedIndexes: [1] },
  { firstChunkIndex: 1, chunkCount: 30, expectedIndexes: [1, 2] },
  { firstChunkIndex: 3, chunkCount: 1, expectedIndexes: [] },
])(
  'returns chunks $expectedIndexes for $chunkCount from index $firstChunkIndex',
  async ({ expectedIndexes, ...query }) => {
    const { owner, params, chunks } = await createOwnerFixture(server);

    const response = await owner.sendRequest(driveEndpoints.getChunks, { params, query });

    expect(response.chunks).toEqual(expectedIndexes.map((index) => chunks[index]));
  },
);

it('hides a drive from a grantee once it is assigned to another vehicle', async () => {
  const { owner, params, drive } = await createOwnerFixture(server);
  const grantee = await server.createAccount();
  await owner.grantAccess(params.vehicleId, grantee);
  const otherVehicle = await owner.uploadVehicle();

  await owner.sendRequest(syncEndpoints.upsertDrive, {
    params,
    body: { ...drive, vehicleId: otherVehicle.id, updatedAt: drive.updatedAt + 1 },
  });

  await expect(grantee.sendRequest(driveEndpoints.getDrive, { params })).rejects.toMatchObject({
    status: 404,
  });
});

it('answers 404 for a malformed drive id', async () => {
  const account = await server.createAccount();

  await expect(
    account.sendRequest(driveEndpoints.getDrive, { params: { driveId: '42' } }),
  ).rejects.toMatchObject({ status: 404 });
});
