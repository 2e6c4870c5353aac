import { createSyncFixture, startSyncPhone } from '../../../test/sync/syncPhone';

/** A phone that has one vehicle and one drive from before its sign-in. */
async function createUnownedRowFixture() {
  const { server } = await createSyncFixture();
  const phone = await startSyncPhone(server);
  const vehicleId = await phone.storeVehicle();
  const driveId = await phone.storeDrive({ row: { vehicle_id: vehicleId } });
  await phone.signIn();

  async function adoptRows() {
    await phone.runtime.syncRepository.adoptUnownedRows(
      phone.runtime.accountSession.store.getState().user.id,
    );
    await phone.waitForSync();
  }
  return { phone, vehicleId, driveId, adoptRows };
}

describe('unowned rows', () => {
  it('are not uploaded by signing in', async () => {
    const { phone, driveId } = await createUnownedRowFixture();

    expect(await phone.getServerSnapshot()).toMatchObject({ vehicles: [], drives: [] });
    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'local' });
  });

  it('are uploaded once adopted', async () => {
    const { phone, vehicleId, driveId, adoptRows } = await createUnownedRowFixture();

    await adoptRows();

    expect(await phone.getServerSnapshot()).toMatchObject({
      vehicles: [{ id: vehicleId }],
      drives: [{ id: driveId, vehicleId }],
    });
  });
});

describe("the account's drive of an unowned vehicle", () => {
  it('is uploaded without the vehicle and keeps it on the phone', async () => {
    const { phone, vehicleId } = await createUnownedRowFixture();

    const driveId = await phone.storeDrive({ row: { vehicle_id: vehicleId } });
    await phone.waitForSync();

    expect((await phone.getServerSnapshot()).drives).toMatchObject([{ id: driveId, vehicleId: null }]);
    expect(await phone.findDrive(driveId)).toMatchObject({ vehicleId, syncState: 'synced' });
  });

  it('gets its vehicle on the server once that is adopted', async () => {
    const { phone, vehicleId, adoptRows } = await createUnownedRowFixture();
    await phone.storeDrive({ row: { vehicle_id: vehicleId } });
    await phone.waitForSync();

    await adoptRows();

    expect((await phone.getServerSnapshot()).drives).toMatchObject([{ vehicleId }, { vehicleId }]);
  });
});
