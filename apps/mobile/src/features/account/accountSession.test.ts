import { ApiError } from '@engine-telemetry/core/api/apiErrors';

import { OTHER_CREDENTIALS, OWNER_CREDENTIALS, THREE_CHUNKS } from '../../../test/sync/syncData';
import {
  createSyncedDriveFixture,
  createSyncFixture,
  startSignedInPhone,
  startSyncPhone,
} from '../../../test/sync/syncPhone';

const SIGNED_IN_STATE = { user: { email: 'owner@example.com' }, isSessionExpired: false };
const LOCAL_DRIVE = { ownerId: null, syncState: 'local', hasOnlineCopy: false, vehicleName: 'Silvia S15' };

function getAccountState(phone) {
  return phone.runtime.accountSession.store.getState();
}

function getSessionToken(phone) {
  return phone.runtime.accountSession.sendAuthenticated(async (sessionToken) => sessionToken);
}

describe('the stored session', () => {
  it('survives a restart', async () => {
    const { server, phone } = await createSyncFixture();

    const restartedPhone = await startSyncPhone(server, phone.services);

    expect(getAccountState(restartedPhone)).toMatchObject(SIGNED_IN_STATE);
    expect(restartedPhone.requests.sentMethodNames).toEqual(['getSnapshot']);
  });

  it('keeps the token out of SQLite', async () => {
    const { phone } = await createSyncFixture();

    const storedPreferences = await phone.runtime.preferenceRepository.readPreferences();

    expect(JSON.stringify(storedPreferences)).not.toContain(await getSessionToken(phone));
  });

  it('continues after an error of secure storage', async () => {
    const { server, phone } = await createSyncFixture();
    jest
      .spyOn(phone.services.secureStorage, 'readItem')
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    const restartedPhone = await startSyncPhone(server, phone.services);

    await restartedPhone.services.clock.advanceTime(5_000);

    expect(getAccountState(restartedPhone)).toMatchObject(SIGNED_IN_STATE);
    expect(restartedPhone.requests.sentMethodNames).toEqual(['getSnapshot']);
  });

  it('is expired when a phone backup restored the database without the token', async () => {
    const { server, phone } = await createSyncFixture();

    const restoredPhone = await startSyncPhone(server, { sqlDatabase: phone.services.sqlDatabase });

    expect(getAccountState(restoredPhone)).toMatchObject({ ...SIGNED_IN_STATE, isSessionExpired: true });
  });

  it('is not expired by a late 401 for an earlier session', async () => {
    const { phone } = await createSyncFixture();

    const request = phone.runtime.accountSession.sendAuthenticated(async () => {
      await phone.signIn();
      throw new ApiError({ status: 401, message: 'Sign in again.' });
    });

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(getAccountState(phone)).toMatchObject(SIGNED_IN_STATE);
  });
});

describe('signOut', () => {
  it('keeps the drives on the phone', async () => {
    const { phone, driveId } = await createSyncedDriveFixture();

    await phone.runtime.accountSession.signOut();
    await phone.waitForSync();

    expect(await phone.readLocalChunks(driveId)).toEqual(THREE_CHUNKS);
  });

  it('ends the session on the server', async () => {
    const { server, phone } = await createSyncFixture();
    const sessionToken = await getSessionToken(phone);

    await phone.runtime.accountSession.signOut();
    await phone.waitForSync();

    expect(() => server.getUserId(sessionToken)).toThrow(ApiError);
  });

  it('deletes the token while offline', async () => {
    const { phone } = await createSyncFixture();
    const tokenKey = `sessionToken.${getAccountState(phone).user.id}`;
    expect(await phone.services.secureStorage.readItem(tokenKey)).not.toBeNull();
    phone.services.networkMonitor.setOnline(false);

    await phone.runtime.accountSession.signOut();
    await phone.waitForSync();

    expect(await phone.services.secureStorage.readItem(tokenKey)).toBeNull();
  });

  it('stops a running upload', async () => {
    const { phone } = await createSyncFixture();
    phone.requests.runDuring('putChunk', phone.runtime.accountSession.signOut);

    const driveId = await phone.storeDrive();
    await phone.waitForSync();

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot', 'upsertDrive', 'putChunk']);
    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'local' });
  });
});

describe('deleteAccount', () => {
  it("keeps the phone's drives as local ones", async () => {
    const { phone, driveId } = await createSyncedDriveFixture();

    await phone.runtime.accountSession.deleteAccount(OWNER_CREDENTIALS.password);

    expect(await phone.findDrive(driveId)).toMatchObject(LOCAL_DRIVE);
    expect(await phone.readLocalChunks(driveId)).toEqual(THREE_CHUNKS);
  });

  it('drops a drive whose samples were only online', async () => {
    const { phone, driveId } = await createSyncedDriveFixture();
    await phone.runtime.driveRepository.removeLocalSamples(driveId);

    await phone.runtime.accountSession.deleteAccount(OWNER_CREDENTIALS.password);

    expect(await phone.listDrives()).toEqual([]);
  });

  it('changes nothing for a wrong password', async () => {
    const { phone, driveId } = await createSyncedDriveFixture();

    await expect(phone.runtime.accountSession.deleteAccount('wrong')).rejects.toMatchObject({ status: 403 });

    expect(getAccountState(phone)).toMatchObject(SIGNED_IN_STATE);
    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'synced' });
  });

  it('ignores a pull that was in flight', async () => {
    const { phone, driveId } = await createSyncedDriveFixture();
    phone.requests.runDuring('getSnapshot', () =>
      phone.runtime.accountSession.deleteAccount(OWNER_CREDENTIALS.password),
    );

    await phone.syncNow();

    expect(await phone.findDrive(driveId)).toMatchObject(LOCAL_DRIVE);
    expect(await phone.runtime.syncRepository.countUnownedRows()).toEqual({ driveCount: 1, vehicleCount: 1 });
  });

  it('lets another account adopt the drives', async () => {
    const { phone, driveId } = await createSyncedDriveFixture();
    await phone.runtime.accountSession.deleteAccount(OWNER_CREDENTIALS.password);
    await phone.signIn(OTHER_CREDENTIALS);

    await phone.runtime.syncRepository.adoptUnownedRows(getAccountState(phone).user.id);
    await phone.waitForSync();

    expect(await phone.readServerChunks(driveId)).toEqual(THREE_CHUNKS);
  });

  it('frees the drives on another phone once the same address signs in to a new account', async () => {
    const { server, phone, driveId } = await createSyncedDriveFixture();
    const otherPhone = await startSignedInPhone(server);
    await otherPhone.runtime.accountSession.deleteAccount(OWNER_CREDENTIALS.password);
    server.createAccount(OWNER_CREDENTIALS);

    await phone.signIn();

    expect(await phone.findDrive(driveId)).toMatchObject(LOCAL_DRIVE);
  });

  it('frees the drives on a phone that had signed out, once the same address signs in to a new account', async () => {
    const { server, phone, driveId } = await createSyncedDriveFixture();
    await phone.runtime.accountSession.signOut();
    const otherPhone = await startSignedInPhone(server);
    await otherPhone.runtime.accountSession.deleteAccount(OWNER_CREDENTIALS.password);
    server.createAccount(OWNER_CREDENTIALS);

    await phone.signIn();

    expect(await phone.findDrive(driveId)).toMatchObject(LOCAL_DRIVE);
  });

  it('leaves the address nowhere in the preferences', async () => {
    const { phone } = await createSyncFixture();

    await phone.runtime.accountSession.deleteAccount(OWNER_CREDENTIALS.password);

    expect(JSON.stringify(phone.runtime.preferences.store.getState())).not.toContain('owner@example.com');
  });

  it('keeps a drive that was uploading as a local one', async () => {
    const { phone } = await createSyncFixture();
    phone.requests.runDuring('putChunk', () =>
      phone.runtime.accountSession.deleteAccount(OWNER_CREDENTIALS.password),
    );

    const driveId = await phone.storeDrive();
    await phone.waitForSync();

    expect(await phone.findDrive(driveId)).toMatchObject({ ownerId: null, syncState: 'local' });
  });
});
