import { startSignedInPhone, THREE_CHUNKS } from '../../apps/mobile/test/syncPhone';
import { describeEachBackend } from './backends';

const EMPTY_SNAPSHOT = { vehicles: [], drives: [], deletedVehicleIds: [], deletedDriveIds: [] };

describeEachBackend('A second account on the same phone', (backend) => {
  /** The first account signs out with an unsent vehicle, drive and delete, and the second signs in. */
  async function createSecondAccountFixture() {
    const firstAccount = await backend.createAccount();
    const secondAccount = await backend.createAccount();
    const phone = await startSignedInPhone(backend, firstAccount.credentials);
    const deletedDriveId = await phone.storeDrive();
    await phone.waitForSync();

    phone.services.networkMonitor.setOnline(false);
    await phone.runtime.driveRepository.deleteDrive(deletedDriveId);
    const vehicleId = await phone.storeVehicle();
    const driveId = await phone.storeDrive({ row: { vehicle_id: vehicleId } });
    await phone.runtime.accountSession.signOut();
    phone.services.networkMonitor.setOnline(true);
    await phone.signIn(secondAccount.credentials);
    return { phone, firstAccount, secondAccount, vehicleId, driveId, deletedDriveId };
  }

  it("uploads none of the first account's rows, even after adopting the unowned ones", async () => {
    const { phone, secondAccount } = await createSecondAccountFixture();

    await phone.runtime.syncRepository.adoptUnownedRows(secondAccount.user.id);
    await phone.syncNow();

    expect(await backend.syncApi.getSnapshot(secondAccount.token)).toEqual(EMPTY_SNAPSHOT);
  });

  it("uploads its own drive without the first account's vehicle", async () => {
    const { phone, secondAccount, vehicleId } = await createSecondAccountFixture();

    const ownDriveId = await phone.storeDrive({ row: { vehicle_id: vehicleId } });
    await phone.waitForSync();

    expect(await backend.syncApi.getSnapshot(secondAccount.token)).toMatchObject({
      vehicles: [],
      drives: [{ id: ownDriveId, vehicleId: null }],
    });
  });

  it("leaves the first account's changes to be sent when it returns", async () => {
    const { phone, firstAccount, driveId, deletedDriveId } = await createSecondAccountFixture();

    await phone.runtime.accountSession.signOut();
    await phone.signIn(firstAccount.credentials);

    expect(await phone.readServerChunks(driveId)).toEqual(THREE_CHUNKS);
    expect(await phone.getServerSnapshot()).toMatchObject({ deletedDriveIds: [deletedDriveId] });
  });

  it('does not continue a run that the first account started', async () => {
    const firstAccount = await backend.createAccount();
    const secondAccount = await backend.createAccount();
    const phone = await startSignedInPhone(backend, firstAccount.credentials);
    phone.requests.runDuring('getSnapshot', () =>
      phone.runtime.accountSession.signIn(secondAccount.credentials),
    );

    await phone.storeDrive();
    await phone.waitForSync();

    expect(await backend.syncApi.getSnapshot(secondAccount.token)).toEqual(EMPTY_SNAPSHOT);
  });
});
