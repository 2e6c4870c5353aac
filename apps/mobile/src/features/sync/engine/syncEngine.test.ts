import { ApiError, NetworkError } from '@engine-telemetry/core/api/apiErrors';

import { connectSimulator } from '../../../../test/runtime/connectSimulator';
import { THREE_CHUNKS } from '../../../../test/sync/syncData';
import { createSyncedDriveFixture, createSyncFixture, startSyncPhone } from '../../../../test/sync/syncPhone';

const RATE_LIMIT_ERROR = new ApiError({ status: 429, message: 'Too many requests.', retryAfterMs: 120_000 });

describe('sync triggers', () => {
  it.each(['complete', 'interrupted'])('uploads a drive that ends as %s', async (state) => {
    const { phone } = await createSyncFixture();

    const driveId = await phone.storeDrive({ row: { state } });
    await phone.waitForSync();

    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'synced' });
    expect(await phone.readServerChunks(driveId)).toEqual(THREE_CHUNKS);
  });

  it('sends no request for a drive that is still recording', async () => {
    const { phone } = await createSyncFixture();
    await connectSimulator(phone);

    phone.runtime.recorder.startRecording();
    await phone.services.clock.advanceTime(3_000);

    expect(phone.requests.sentMethodNames).toEqual([]);
  });

  it('uploads an edit of a vehicle', async () => {
    const { phone, vehicleId } = await createSyncedDriveFixture();

    await phone.renameVehicle(vehicleId, 'Drift car');
    await phone.waitForSync();

    expect((await phone.getServerSnapshot()).vehicles).toMatchObject([{ name: 'Drift car' }]);
  });

  it('uploads when connectivity returns', async () => {
    const { phone } = await createSyncFixture();
    phone.services.networkMonitor.setOnline(false);
    const driveId = await phone.storeDrive();
    await phone.waitForSync();

    await phone.restoreNetwork();

    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'synced' });
  });

  it('tries a request even when the system reports no network', async () => {
    const { phone } = await createSyncFixture();
    phone.services.networkMonitor.setOnline(false);

    await phone.storeDrive();
    await phone.waitForSync();

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot']);
  });

  it('pulls when the app enters the foreground', async () => {
    const { phone } = await createSyncFixture();

    phone.services.appLifecycle.setInForeground(true);
    await phone.waitForSync();

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot']);
  });

  it('merges the requests made during a run into one further run', async () => {
    const { phone } = await createSyncFixture();

    await Promise.all([phone.syncNow(), phone.syncNow(), phone.syncNow(), phone.syncNow()]);

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot', 'getSnapshot']);
  });

  it('resumes at launch an upload that a killed app left unfinished', async () => {
    const { server, phone } = await createSyncFixture();
    phone.requests.runDuring('putChunk', () => new Promise(() => undefined));
    const driveId = await phone.storeDrive();
    await phone.services.clock.advanceTime(0);
    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'uploading' });

    const restartedPhone = await startSyncPhone(server, phone.services);

    expect(restartedPhone.requests.sentMethodNames).toEqual([
      'getSnapshot',
      'upsertDrive',
      'putChunk',
      'putChunk',
      'completeDrive',
    ]);
    expect(await restartedPhone.findDrive(driveId)).toMatchObject({ syncState: 'synced' });
  });

  it('records every sample while an upload is stalled', async () => {
    const { phone } = await createSyncFixture();
    await connectSimulator(phone);
    phone.requests.runDuring('putChunk', () => new Promise(() => undefined));
    await phone.storeDrive();

    phone.runtime.recorder.startRecording();
    await phone.services.clock.advanceTime(10_000);
    const recordedDriveId = await phone.runtime.recorder.stopRecording();
    await phone.services.clock.advanceTime(0);

    expect(await phone.findDrive(recordedDriveId)).toMatchObject({ sampleCount: 101, syncState: 'pending' });
  });
});

describe('retries', () => {
  it('doubles the delay from 5 s up to 5 minutes', async () => {
    const { phone } = await createSyncFixture();
    const requestTimesSeconds = [];
    phone.requests.interceptAll(() => {
      requestTimesSeconds.push(phone.services.clock.getMonotonicMs() / 1_000);
      return Promise.reject(new NetworkError());
    });

    await phone.syncNow();
    await phone.services.clock.advanceTime(915_000);

    expect(requestTimesSeconds).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
  });

  it('stops retrying after a run succeeds', async () => {
    const { phone } = await createSyncFixture();
    phone.requests.failOnce('getSnapshot', new NetworkError());

    await phone.syncNow();
    await phone.services.clock.advanceTime(60_000);

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot', 'getSnapshot']);
  });

  it('sends nothing by itself before Retry-After has passed', async () => {
    const { phone } = await createSyncFixture();
    phone.requests.failOnce('getSnapshot', RATE_LIMIT_ERROR);
    await phone.syncNow();

    await phone.storeDrive();
    phone.services.appLifecycle.setInForeground(true);
    await phone.services.clock.advanceTime(119_000);

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot']);
  });

  it('retries once Retry-After has passed', async () => {
    const { phone } = await createSyncFixture();
    phone.requests.failOnce('putChunk', RATE_LIMIT_ERROR);
    const driveId = await phone.storeDrive();
    await phone.waitForSync();

    await phone.services.clock.advanceTime(120_000);

    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'synced' });
  });

  it('reports and retries an error that no request caused', async () => {
    const { phone } = await createSyncFixture();
    const diskError = new Error('SQLITE_FULL');
    jest.spyOn(phone.services.sqlDatabase, 'runStatement').mockRejectedValueOnce(diskError);

    await phone.syncNow();
    await phone.services.clock.advanceTime(5_000);

    expect(phone.services.reportedErrors).toEqual([{ operation: 'sync', error: diskError }]);
    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot']);
  });
});

describe('the sync switch', () => {
  it('keeps a new drive local and sends nothing while off', async () => {
    const { phone } = await createSyncFixture();
    await phone.runtime.preferences.updatePreferences({ syncEnabled: false });

    const driveId = await phone.storeDrive();
    await phone.syncNow();

    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'local' });
    expect(phone.requests.sentMethodNames).toEqual([]);
  });

  it('uploads the waiting drives when switched on', async () => {
    const { phone } = await createSyncFixture();
    await phone.runtime.preferences.updatePreferences({ syncEnabled: false });
    const driveId = await phone.storeDrive();

    await phone.runtime.preferences.updatePreferences({ syncEnabled: true });
    await phone.waitForSync();

    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'synced' });
  });

  it('stops a running upload when switched off', async () => {
    const { phone } = await createSyncFixture();
    phone.requests.runDuring('putChunk', () =>
      phone.runtime.preferences.updatePreferences({ syncEnabled: false }),
    );

    await phone.storeDrive();
    await phone.waitForSync();

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot', 'upsertDrive', 'putChunk']);
  });

  it('sends a delete while off', async () => {
    const { phone, driveId } = await createSyncedDriveFixture();
    await phone.runtime.preferences.updatePreferences({ syncEnabled: false });

    await phone.runtime.driveRepository.deleteDrive(driveId);
    await phone.waitForSync();

    expect(phone.requests.sentMethodNames).toEqual(['deleteDrive']);
  });
});

describe('last sync time', () => {
  it.each([
    { isOnline: true, expectedTime: '2027-01-08T14:21:00Z' },
    { isOnline: false, expectedTime: '2027-01-08T14:20:00Z' },
  ])('is $expectedTime after a run with isOnline $isOnline', async ({ isOnline, expectedTime }) => {
    const { phone } = await createSyncFixture();
    await phone.services.clock.advanceTime(60_000);
    phone.services.networkMonitor.setOnline(isOnline);

    await phone.syncNow();

    expect(phone.runtime.preferences.store.getState().lastSyncAt).toBe(Date.parse(expectedTime));
  });
});
