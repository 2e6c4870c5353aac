import { NetworkError } from '@engine-telemetry/core/api/apiErrors';

import { OIL_ALERT_EVENT } from '../../../../test/data/storeDrive';
import { THREE_CHUNKS } from '../../../../test/sync/syncData';
import { createSyncFixture, startSignedInPhone } from '../../../../test/sync/syncPhone';

const TEN_CHUNKS = Array.from({ length: 10 }, (_chunk, chunkIndex) => ({
  sampleCount: 600,
  columns: { rpm: new Array(600).fill(1_000 + chunkIndex) },
}));

async function createOnlineDriveFixture() {
  const { server, phone: recordingPhone } = await createSyncFixture();
  const driveId = await recordingPhone.storeDrive({ chunks: TEN_CHUNKS, alertEvents: [OIL_ALERT_EVENT] });
  await recordingPhone.waitForSync();
  return { recordingPhone, phone: await startSignedInPhone(server), driveId };
}

describe('downloadDrive', () => {
  it('stores the samples, the overview and the alert events', async () => {
    const { recordingPhone, phone, driveId } = await createOnlineDriveFixture();

    await phone.downloadDrive(driveId);

    expect(await phone.readLocalChunks(driveId, 10)).toEqual(TEN_CHUNKS);
    expect(await phone.runtime.alertEventRepository.listAlertEvents(driveId)).toEqual([OIL_ALERT_EVENT]);
    expect(await phone.runtime.driveRepository.readOverview(driveId)).toEqual(
      await recordingPhone.runtime.driveRepository.readOverview(driveId),
    );
  });

  it('reports progress', async () => {
    const { phone, driveId } = await createOnlineDriveFixture();
    const fractions = [];
    phone.runtime.driveDownloader.store.subscribe((state) =>
      fractions.push(state.fractionsByDriveId[driveId]),
    );

    await phone.downloadDrive(driveId);

    expect(fractions).toEqual([0.5, 1, undefined]);
  });

  it('does not count a partial download as local samples', async () => {
    const { phone, driveId } = await createOnlineDriveFixture();
    phone.requests.failOnce('getChunks', new NetworkError(), 1);

    await expect(phone.downloadDrive(driveId)).rejects.toThrow(NetworkError);

    expect(await phone.findDrive(driveId)).toMatchObject({ hasLocalSamples: false });
  });

  it('resumes after the last stored chunk', async () => {
    const { phone, driveId } = await createOnlineDriveFixture();
    phone.requests.failOnce('getChunks', new NetworkError(), 1);
    await expect(phone.downloadDrive(driveId)).rejects.toThrow(NetworkError);
    phone.requests.clearLog();

    await phone.downloadDrive(driveId);

    expect(phone.requests.sentMethodNames).toEqual(['getChunks', 'getDriveCompletion']);
    expect(await phone.readLocalChunks(driveId, 10)).toEqual(TEN_CHUNKS);
  });

  it('shares one download between two callers', async () => {
    const { phone, driveId } = await createOnlineDriveFixture();

    await Promise.all([phone.downloadDrive(driveId), phone.downloadDrive(driveId)]);

    expect(phone.requests.sentMethodNames).toEqual(['getChunks', 'getChunks', 'getDriveCompletion']);
  });

  it('rejects a response with too few chunks', async () => {
    const { phone, driveId } = await createOnlineDriveFixture();
    phone.requests.interceptOnce('getChunks', () => Promise.resolve([]));

    await expect(phone.downloadDrive(driveId)).rejects.toThrow(
      'getChunks returned 0 chunks for chunkCount 5',
    );
  });

  it('stores nothing for a drive that is deleted meanwhile', async () => {
    const { phone, driveId } = await createOnlineDriveFixture();
    phone.requests.runDuring('getChunks', async () => {
      await phone.runtime.driveRepository.deleteDrive(driveId);
      await phone.waitForSync();
    });

    await phone.downloadDrive(driveId);

    expect(await phone.runtime.syncRepository.countStoredChunks(driveId)).toBe(0);
  });

  it('restores samples that were removed from the phone', async () => {
    const { recordingPhone, driveId } = await createOnlineDriveFixture();
    await recordingPhone.runtime.driveRepository.removeLocalSamples(driveId);

    await recordingPhone.downloadDrive(driveId);

    expect(await recordingPhone.readLocalChunks(driveId, 10)).toEqual(TEN_CHUNKS);
  });
});

describe('online-only drives', () => {
  async function createUnpulledDriveFixture() {
    const { recordingPhone, phone } = await createOnlineDriveFixture();
    await phone.runtime.preferences.updatePreferences({ syncEnabled: false });
    const unpulledDriveId = await recordingPhone.storeDrive();
    await recordingPhone.waitForSync();
    return { phone, unpulledDriveId };
  }

  it('counts a drive that this phone has not pulled', async () => {
    const { phone } = await createUnpulledDriveFixture();

    expect(await phone.runtime.driveDownloader.countOnlineOnlyDrives()).toBe(2);
  });

  it('downloads them all while sync is off', async () => {
    const { phone, unpulledDriveId } = await createUnpulledDriveFixture();
    const { accountSession, driveDownloader } = phone.runtime;

    await driveDownloader.downloadOnlineOnlyDrives(accountSession.store.getState().user.id, jest.fn());

    expect(await driveDownloader.countOnlineOnlyDrives()).toBe(0);
    expect(await phone.readLocalChunks(unpulledDriveId)).toEqual(THREE_CHUNKS);
  });
});
