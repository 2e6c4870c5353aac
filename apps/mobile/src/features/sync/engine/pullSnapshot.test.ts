import { NetworkError } from '@engine-telemetry/core/api/apiErrors';

import { createFakeSyncApi } from '../../../../dev/fakes/fakeSyncApi';
import { THREE_CHUNKS } from '../../../../test/sync/syncData';
import {
  createSyncedDriveFixture,
  createSyncFixture,
  startSignedInPhone,
} from '../../../../test/sync/syncPhone';

async function createTwoPhoneFixture() {
  const fixture = await createSyncedDriveFixture();
  return { ...fixture, otherPhone: await startSignedInPhone(fixture.server) };
}

describe('pullSnapshot', () => {
  it('restores the history on a new phone without its samples', async () => {
    const { otherPhone, driveId } = await createTwoPhoneFixture();

    expect(await otherPhone.listDrives()).toMatchObject([
      {
        id: driveId,
        vehicleName: 'Silvia S15',
        sampleCount: 1_300,
        syncState: 'synced',
        hasLocalSamples: false,
      },
    ]);
  });

  it('restores more drives than one transaction holds', async () => {
    const { server, phone } = await createSyncFixture();
    await Promise.all(Array.from({ length: 120 }, () => phone.storeDrive({ chunks: [] })));
    await phone.waitForSync();

    const newPhone = await startSignedInPhone(server);

    expect(await newPhone.listDrives()).toHaveLength(120);
  });

  it.each([
    { editOffsetMs: 1_000, expectedName: 'Offline edit' },
    { editOffsetMs: 0, expectedName: 'Online edit' },
    { editOffsetMs: -1_000, expectedName: 'Online edit' },
  ])(
    'keeps "$expectedName" when the offline edit is $editOffsetMs ms later',
    async ({ editOffsetMs, expectedName }) => {
      const { phone, otherPhone, driveId } = await createTwoPhoneFixture();
      phone.services.networkMonitor.setOnline(false);
      phone.services.clock.shiftEpoch(editOffsetMs);
      await phone.renameDrive(driveId, 'Offline edit');
      await otherPhone.renameDrive(driveId, 'Online edit');
      await otherPhone.waitForSync();

      await phone.restoreNetwork();

      expect(await phone.findDrive(driveId)).toMatchObject({ name: expectedName, syncState: 'synced' });
      expect((await phone.getServerSnapshot()).drives).toMatchObject([{ name: expectedName }]);
    },
  );

  it('takes an edit from a phone whose clock is a day slow', async () => {
    const { phone, otherPhone, driveId } = await createTwoPhoneFixture();
    otherPhone.services.clock.shiftEpoch(-24 * 3_600_000);
    await otherPhone.renameDrive(driveId, 'Qualifying');
    await otherPhone.waitForSync();

    await phone.syncNow();

    expect(await phone.findDrive(driveId)).toMatchObject({ name: 'Qualifying' });
  });

  it('applies a tombstone even over a newer local edit', async () => {
    const { phone, otherPhone, driveId } = await createTwoPhoneFixture();
    await otherPhone.runtime.driveRepository.deleteDrive(driveId);
    await otherPhone.waitForSync();
    phone.services.clock.shiftEpoch(60_000);

    await phone.renameDrive(driveId, 'Qualifying');
    await phone.waitForSync();

    expect(await phone.findDrive(driveId)).toBeNull();
    expect(await phone.readLocalChunks(driveId)).toEqual([null, null, null]);
  });

  it('does not restore a drive whose delete is not sent yet', async () => {
    const { phone, otherPhone, driveId } = await createTwoPhoneFixture();
    await otherPhone.renameDrive(driveId, 'Qualifying');
    await otherPhone.waitForSync();
    phone.requests.failOnce('deleteDrive', new NetworkError());

    await phone.runtime.driveRepository.deleteDrive(driveId);
    await phone.waitForSync();

    expect(await phone.findDrive(driveId)).toBeNull();
  });

  it('keeps the drives of a vehicle that another phone deleted', async () => {
    const { phone, otherPhone, vehicleId, driveId } = await createTwoPhoneFixture();
    await otherPhone.deleteVehicle(vehicleId);
    await otherPhone.waitForSync();

    await phone.syncNow();

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot']);
    expect(await phone.runtime.vehicleRepository.listVehicles()).toEqual([]);
    expect(await phone.findDrive(driveId)).toMatchObject({ vehicleId: null, hasLocalSamples: true });
  });
});

describe('a server that was restored from a backup without the drive', () => {
  function connectToEmptyServer(phone, server) {
    const emptySyncApi = createFakeSyncApi(server);
    phone.requests.interceptAll(async (_sendRequest, { methodName, parameters }) =>
      emptySyncApi[methodName](...parameters),
    );
  }

  it('gets the drive and its vehicle again from the phone that has the samples', async () => {
    const { server, phone, vehicleId, driveId } = await createSyncedDriveFixture();
    connectToEmptyServer(phone, server);

    await phone.syncNow();

    expect((await phone.getServerSnapshot()).drives).toMatchObject([{ id: driveId, vehicleId }]);
    expect(await phone.readServerChunks(driveId)).toEqual(THREE_CHUNKS);
  });

  it('deletes no local row', async () => {
    const { server, otherPhone, driveId } = await createTwoPhoneFixture();
    connectToEmptyServer(otherPhone, server);

    await otherPhone.syncNow();

    expect(await otherPhone.listDrives()).toMatchObject([{ id: driveId }]);
  });

  it('gets no empty chunks from a phone that lacks the samples', async () => {
    const { server, otherPhone, driveId } = await createTwoPhoneFixture();
    connectToEmptyServer(otherPhone, server);

    await otherPhone.renameDrive(driveId, 'Qualifying');
    await otherPhone.waitForSync();

    expect(otherPhone.requests.sentMethodNames).not.toContain('putChunk');
    expect(await otherPhone.findDrive(driveId)).toMatchObject({
      syncError: 'The online copy of this drive is incomplete. Sync the phone that recorded it.',
    });
  });
});
