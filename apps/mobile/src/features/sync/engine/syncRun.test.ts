import {
  ApiError,
  NetworkError,
  RequestTimeoutError,
  UnreadableResponseError,
} from '@engine-telemetry/core/api/apiErrors';

import { createSyncedDriveFixture, createSyncFixture } from '../../../../test/sync/syncPhone';

function createApiError(status: number) {
  return new ApiError({ status, message: 'Text of the server.' });
}

const TRANSIENT_RESULTS = [
  ['a network error', new NetworkError()],
  ['a timeout', new RequestTimeoutError()],
  ['408', createApiError(408)],
  ['429', createApiError(429)],
  ['500', createApiError(500)],
  ['503', createApiError(503)],
  ['an unreadable 200', new UnreadableResponseError({ status: 200, retryAfterMs: null })],
  ['an unreadable 403', new UnreadableResponseError({ status: 403, retryAfterMs: null })],
];

/** Runs one sync of two drives, in which the first chunk of the first drive fails with `error`. */
async function syncTwoDrives(error: Error) {
  const { phone } = await createSyncFixture();
  await phone.runtime.preferences.updatePreferences({ syncEnabled: false });
  const firstDriveId = await phone.storeDrive({ startedAt: 2_000_000 });
  const secondDriveId = await phone.storeDrive({ startedAt: 1_000_000 });
  await phone.waitForSync();
  phone.requests.failOnce('putChunk', error);
  await phone.runtime.preferences.updatePreferences({ syncEnabled: true });
  await phone.waitForSync();
  return { phone, firstDriveId, secondDriveId };
}

describe.each(TRANSIENT_RESULTS)('a request that ends in %s', (_name, error) => {
  it('leaves the drive pending', async () => {
    const { phone, firstDriveId } = await syncTwoDrives(error);

    expect(await phone.findDrive(firstDriveId)).toMatchObject({ syncState: 'pending', syncError: null });
  });

  it('blocks no other drive', async () => {
    const { phone, secondDriveId } = await syncTwoDrives(error);

    expect(await phone.findDrive(secondDriveId)).toMatchObject({ syncState: 'synced' });
  });

  it('is retried by the timer', async () => {
    const { phone, firstDriveId } = await syncTwoDrives(error);

    await phone.services.clock.advanceTime(5_000);

    expect(await phone.findDrive(firstDriveId)).toMatchObject({ syncState: 'synced' });
  });
});

describe('a request that ends in 401', () => {
  it('leaves the drive pending', async () => {
    const { phone, firstDriveId } = await syncTwoDrives(createApiError(401));

    expect(await phone.findDrive(firstDriveId)).toMatchObject({ syncState: 'pending' });
  });

  it('stops the run and its retries', async () => {
    const { phone } = await syncTwoDrives(createApiError(401));

    await phone.services.clock.advanceTime(60_000);

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot', 'upsertDrive', 'putChunk']);
  });

  it('asks for sign-in', async () => {
    const { phone } = await syncTwoDrives(createApiError(401));

    expect(phone.runtime.accountSession.store.getState().isSessionExpired).toBe(true);
  });

  it('is sent again after sign-in', async () => {
    const { phone } = await syncTwoDrives(createApiError(401));

    await phone.signIn();

    expect(await phone.listDrives()).toMatchObject([{ syncState: 'synced' }, { syncState: 'synced' }]);
  });
});

describe('a request that ends in another 4xx', () => {
  it.each([400, 403, 404, 409, 413, 422])(
    "marks the drive failed with the server's text for %i",
    async (status) => {
      const { phone, firstDriveId } = await syncTwoDrives(createApiError(status));

      expect(await phone.findDrive(firstDriveId)).toMatchObject({
        syncState: 'failed',
        syncError: 'Text of the server.',
      });
    },
  );

  it('lets the run continue', async () => {
    const { phone, secondDriveId } = await syncTwoDrives(createApiError(422));

    expect(await phone.findDrive(secondDriveId)).toMatchObject({ syncState: 'synced' });
  });

  it('is not repeated by the next run', async () => {
    const { phone, firstDriveId } = await syncTwoDrives(createApiError(422));

    await phone.syncNow();

    expect(await phone.findDrive(firstDriveId)).toMatchObject({ syncState: 'failed' });
  });

  it('is repeated by Retry', async () => {
    const { phone, firstDriveId } = await syncTwoDrives(createApiError(422));

    await phone.runtime.syncEngine.retryFailedDrives(firstDriveId);

    expect(await phone.findDrive(firstDriveId)).toMatchObject({ syncState: 'synced', syncError: null });
  });
});

describe('a response with Retry-After', () => {
  it('ends the run', async () => {
    const { phone } = await syncTwoDrives(
      new ApiError({ status: 503, message: 'Busy.', retryAfterMs: 10_000 }),
    );

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot', 'upsertDrive', 'putChunk']);
  });
});

describe('the steps of a run', () => {
  /** Leaves a new vehicle and its drive unsent on a phone that is offline. */
  async function storeOffline(phone) {
    phone.services.networkMonitor.setOnline(false);
    const driveId = await phone.storeDrive({ row: { vehicle_id: await phone.storeVehicle('MX-5') } });
    await phone.waitForSync();
    phone.requests.clearLog();
    return driveId;
  }

  it('pulls, then pushes deletes, vehicles and drives', async () => {
    const { phone, driveId } = await createSyncedDriveFixture();
    phone.services.networkMonitor.setOnline(false);
    await phone.runtime.driveRepository.deleteDrive(driveId);
    await storeOffline(phone);

    await phone.restoreNetwork();

    expect(phone.requests.sentMethodNames.join(' ')).toBe(
      'getSnapshot deleteDrive upsertVehicle upsertDrive putChunk putChunk putChunk completeDrive',
    );
  });

  it.each([
    ['times out', new RequestTimeoutError()],
    ['ends in 500', createApiError(500)],
  ])('uploads when the pull %s', async (_name, error) => {
    const { phone } = await createSyncFixture();
    const driveId = await storeOffline(phone);
    phone.requests.failOnce('getSnapshot', error);

    await phone.restoreNetwork();

    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'synced' });
  });

  it('keeps a drive pending while its vehicle could not be sent', async () => {
    const { phone } = await createSyncFixture();
    const driveId = await storeOffline(phone);
    phone.requests.failOnce('upsertVehicle', new NetworkError());

    await phone.restoreNetwork();

    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'pending' });
  });

  it('marks a drive failed when its vehicle is refused', async () => {
    const { phone } = await createSyncFixture();
    const driveId = await storeOffline(phone);
    phone.requests.failOnce('upsertVehicle', createApiError(422));

    await phone.restoreNetwork();

    expect(await phone.findDrive(driveId)).toMatchObject({
      syncState: 'failed',
      syncError: 'The vehicle of this drive is not in your account. Assign another vehicle.',
    });
  });

  it('sends a confirmed delete only once', async () => {
    const { phone, vehicleId } = await createSyncedDriveFixture();
    await phone.deleteVehicle(vehicleId);
    await phone.waitForSync();

    await phone.syncNow();

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot', 'deleteVehicle', 'getSnapshot']);
  });
});
