import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';

import { createOwnerFixture } from '../../test/createOwnerFixture';
import { lockTable, waitForBlockedQueries } from '../../test/databaseLocks';
import { dumpDatabase } from '../../test/dumpDatabase';
import { setUpTestServer } from '../../test/setUpTestServer';
import { buildVehicle } from '../../test/testData';
import { DAY_MS } from '../durations';

const server = setUpTestServer();

/** Returns the names of the tables in which `id` occurs. */
async function findTableNames(id: string): Promise<(string | undefined)[]> {
  const lines = (await dumpDatabase(server.database)).split('\n');
  return lines.filter((line) => line.includes(id)).map((line) => line.split(' ')[0]);
}

describe('an upsert', () => {
  it.each([
    [1, 'Renamed'],
    [0, 'Silvia S15'],
    [-1, 'Silvia S15'],
  ])('of a vehicle that is newer by %i ms returns the name "%s"', async (offsetMs, name) => {
    const { owner, params, vehicle } = await createOwnerFixture(server);
    const body = { ...vehicle, name: 'Renamed', updatedAt: vehicle.updatedAt + offsetMs };

    expect(await owner.sendRequest(syncEndpoints.upsertVehicle, { params, body })).toMatchObject({
      vehicle: { name },
    });
  });

  it.each([
    [1, 'Renamed'],
    [0, 'Track session'],
    [-1, 'Track session'],
  ])('of a drive that is newer by %i ms returns the name "%s"', async (offsetMs, name) => {
    const { owner, params, drive } = await createOwnerFixture(server);
    const body = { ...drive, name: 'Renamed', updatedAt: drive.updatedAt + offsetMs };

    expect(await owner.sendRequest(syncEndpoints.upsertDrive, { params, body })).toMatchObject({
      drive: { name },
    });
  });

  it('takes the owner from the session', async () => {
    const [owner, otherUser] = await Promise.all([server.createAccount(), server.createAccount()]);
    const vehicle = buildVehicle();
    const body = { ...vehicle, ownerId: otherUser.user.id };

    await owner.sendRequest(syncEndpoints.upsertVehicle, { params: { vehicleId: vehicle.id }, body });

    expect(await owner.sendRequest(syncEndpoints.getSnapshot, {})).toMatchObject({ vehicles: [vehicle] });
  });

  it('attaches no drive to a vehicle that is only shared with the user', async () => {
    const { owner, params, drive } = await createOwnerFixture(server);
    const other = await createOwnerFixture(server);
    await other.owner.grantAccess(other.vehicle.id, owner);
    const body = { ...drive, vehicleId: other.vehicle.id, updatedAt: drive.updatedAt + 1 };

    await expect(owner.sendRequest(syncEndpoints.upsertDrive, { params, body })).rejects.toMatchObject({
      status: 422,
      field: 'vehicleId',
    });
  });

  it('stores a drive of a deleted vehicle without a vehicle', async () => {
    const { owner, params, drive } = await createOwnerFixture(server);
    await owner.sendRequest(syncEndpoints.deleteVehicle, { params });
    const body = { ...drive, name: 'Renamed', updatedAt: drive.updatedAt + 1 };

    expect(await owner.sendRequest(syncEndpoints.upsertDrive, { params, body })).toMatchObject({
      drive: { name: 'Renamed', vehicleId: null },
    });
  });
});

describe('deleting a drive', () => {
  it('leaves only its tombstone', async () => {
    const { owner, params, drive } = await createOwnerFixture(server);
    await owner.createShareLink(drive.id);

    await owner.sendRequest(syncEndpoints.deleteDrive, { params });

    expect(await findTableNames(drive.id)).toEqual(['tombstones']);
  });

  it('wins over a newer edit', async () => {
    const { owner, params, drive } = await createOwnerFixture(server);
    await owner.sendRequest(syncEndpoints.deleteDrive, { params });
    const body = { ...drive, updatedAt: server.clock.getEpochMs() + DAY_MS };

    expect(await owner.sendRequest(syncEndpoints.upsertDrive, { params, body })).toEqual({
      status: 'deleted',
    });
  });

  it('can be repeated', async () => {
    const { owner, params, drive } = await createOwnerFixture(server);

    await owner.sendRequest(syncEndpoints.deleteDrive, { params });
    await owner.sendRequest(syncEndpoints.deleteDrive, { params });

    expect(await owner.sendRequest(syncEndpoints.getSnapshot, {})).toMatchObject({
      drives: [],
      deletedDriveIds: [drive.id],
    });
  });
});

describe('deleting a vehicle', () => {
  it('keeps its drives', async () => {
    const { owner, params, vehicle, drive } = await createOwnerFixture(server);

    await owner.sendRequest(syncEndpoints.deleteVehicle, { params });

    expect(await owner.sendRequest(syncEndpoints.getSnapshot, {})).toEqual({
      vehicles: [],
      deletedVehicleIds: [vehicle.id],
      drives: [{ ...drive, vehicleId: null }],
      deletedDriveIds: [],
    });
  });

  it('ends its grants', async () => {
    const { owner, params, vehicle } = await createOwnerFixture(server);
    await owner.grantAccess(vehicle.id, await server.createAccount());

    await owner.sendRequest(syncEndpoints.deleteVehicle, { params });

    expect(await findTableNames(vehicle.id)).toEqual(['tombstones']);
  });

  it('wins over a concurrent first upload', async () => {
    const owner = await server.createAccount();
    const vehicle = buildVehicle();
    const unlockTombstones = await lockTable(server.database, 'tombstones');

    const deletion = owner.sendRequest(syncEndpoints.deleteVehicle, { params: { vehicleId: vehicle.id } });
    await waitForBlockedQueries(server.database, 1);
    const upload = owner.uploadVehicle(vehicle);
    await waitForBlockedQueries(server.database, 2).finally(unlockTombstones);
    await Promise.all([deletion, upload]);

    expect(await owner.sendRequest(syncEndpoints.getSnapshot, {})).toMatchObject({ vehicles: [] });
  });
});
