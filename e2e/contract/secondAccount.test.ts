import { THREE_CHUNKS } from '../../apps/mobile/test/sync/syncData';
import { startSignedInPhone } from '../../apps/mobile/test/sync/syncPhone';
import { describeEachBackend } from './backends';

const EMPTY_SNAPSHOT = { vehicles: [], drives: [], deletedVehicleIds: [], deletedDriveIds: [] };

describeEachBackend('A second account on the same phone', (backend) => {
  async function createFirstAccountFixture() {
    const firstAccount = await backend.createAccount();
    const secondAccount = await backend.createAccount();
    return {
      phone: await startSignedInPhone(backend, firstAccount.credentials),
      firstAccount,
      secondAccount,
    };
  }

  /** The first account signs out with an unsent vehicle, drive, rename and delete, and the second signs in. */
  async function createSecondAccountFixture() {
    const { phone, firstAccount, secondAccount } = await createFirstAccountFixture();
    const deletedDriveId = await phone.storeDrive();
    const renamedDriveId = await phone.storeDrive();
    await phone.waitForSync();

    phone.services.networkMonitor.setOnline(false);
    await phone.runtime.driveRepository.deleteDrive(deletedDriveId);
    await phone.renameDrive(renamedDriveId, 'Qualifying');
    const vehicleId = await phone.storeVehicle();
    const driveId = await phone.storeDrive({ row: { vehicle_id: vehicleId } });
    await phone.runtime.accountSession.signOut();
    phone.services.networkMonitor.setOnline(true);
    phone.requests.clearLog();
    await phone.signIn(secondAccount.credentials);
    return { phone, firstAccount, secondAccount, vehicleId, driveId, deletedDriveId };
  }

  it("uploads none of the first account's rows, even after adopting the unowned ones", async () => {
    const { phone, secondAccount } = await createSecondAccountFixture();

    await phone.runtime.syncRepository.adoptUnownedRows(secondAccount.user.id);
    await phone.syncNow();

    expect(new Set(phone.requests.sentMethodNames)).toEqual(new Set(['getSnapshot']));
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

  it("sends no drive with the second account's token when the account changes between two requests", async () => {
    const { phone, secondAccount } = await createFirstAccountFixture();
    jest.spyOn(phone.runtime.syncRepository, 'getVehicleStatus').mockImplementationOnce(async () => {
      await phone.runtime.accountSession.signIn(secondAccount.credentials);
      return 'outsideAccount';
    });

    await phone.storeDrive();
    await phone.waitForSync();

    expect(new Set(phone.requests.sentMethodNames)).toEqual(new Set(['getSnapshot']));
  });

  it('does not continue a run that the first account started', async () => {
    const { phone, secondAccount } = await createFirstAccountFixture();
    phone.requests.runDuring('getSnapshot', () =>
      phone.runtime.accountSession.signIn(secondAccount.credentials),
    );

    await phone.storeDrive();
    await phone.waitForSync();

    expect(await backend.syncApi.getSnapshot(secondAccount.token)).toEqual(EMPTY_SNAPSHOT);
  });
});
