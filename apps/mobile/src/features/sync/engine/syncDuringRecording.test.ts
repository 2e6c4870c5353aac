import { connectSimulator } from '../../../../test/runtime/connectSimulator';
import { OTHER_CREDENTIALS, OWNER_CREDENTIALS } from '../../../../test/sync/syncData';
import { createSyncFixture } from '../../../../test/sync/syncPhone';

/** The owner is signed in and has recorded 2 s in a synced vehicle. */
async function startSignedInRecording() {
  const { phone } = await createSyncFixture();
  const { connection, interfaceRepository, recorder } = phone.runtime;
  const vehicleId = await phone.storeVehicle();
  await connectSimulator(phone);
  await interfaceRepository.assignVehicle(connection.store.getState().rememberedInterface.id, vehicleId);
  await phone.waitForSync();
  recorder.startRecording();
  await phone.services.clock.advanceTime(2_000);
  return { phone, vehicleId };
}

async function stopAndFindDrive(phone) {
  const driveId = await phone.runtime.recorder.stopRecording();
  await phone.waitForSync();
  return phone.findDrive(driveId);
}

describe('a drive that is being recorded', () => {
  it('syncs without a vehicle after its vehicle is deleted', async () => {
    const { phone, vehicleId } = await startSignedInRecording();

    await phone.deleteVehicle(vehicleId);

    expect(await stopAndFindDrive(phone)).toMatchObject({ vehicleId: null, syncState: 'synced' });
  });

  it('becomes a local drive after its account is deleted', async () => {
    const { phone } = await startSignedInRecording();

    await phone.runtime.accountSession.deleteAccount(OWNER_CREDENTIALS.password);

    expect(await stopAndFindDrive(phone)).toMatchObject({
      ownerId: null,
      syncState: 'local',
      sampleCount: 21,
    });
  });

  it('is not uploaded to another account that signs in', async () => {
    const { phone } = await startSignedInRecording();

    await phone.signIn(OTHER_CREDENTIALS);
    await stopAndFindDrive(phone);

    expect(await phone.getServerSnapshot()).toMatchObject({ drives: [] });
  });

  it('syncs when its owner returns after a sign-out', async () => {
    const { phone, vehicleId } = await startSignedInRecording();
    await phone.runtime.accountSession.signOut();
    await stopAndFindDrive(phone);

    await phone.signIn();

    expect(await phone.getServerSnapshot()).toMatchObject({ drives: [{ vehicleId, sampleCount: 21 }] });
  });
});
