import { ApiError, NetworkError } from '@engine-telemetry/core/api/apiErrors';

import { getSyncStatus } from './syncStatus';

const SYNCED_CONDITIONS = {
  isSessionExpired: false,
  isSyncEnabled: true,
  isOnline: true,
  isRunning: false,
  upload: null,
  error: null,
  lastSyncAt: 0,
  syncedDriveCount: 3,
  unsentDriveCount: 0,
  failedDriveCount: 0,
};

describe('getSyncStatus', () => {
  it.each([
    ['Synced 2 minutes ago', {}],
    ['Sign in again to sync', { isSessionExpired: true, isSyncEnabled: false }],
    ['Sync is off', { isSyncEnabled: false, isRunning: true }],
    ['Syncing…', { isRunning: true, error: new NetworkError() }],
    ['Uploading drive 2 of 3', { isRunning: true, upload: { driveIndex: 1, driveCount: 3 } }],
    ['Waiting for a connection', { isOnline: false, error: new NetworkError() }],
    ["Can't sync right now", { error: new NetworkError() }],
    ["1 drive didn't sync", { failedDriveCount: 1 }],
    ['Waiting to sync', { unsentDriveCount: 1 }],
  ])('has the title "%s"', (expectedTitle, conditions) => {
    expect(getSyncStatus({ ...SYNCED_CONDITIONS, ...conditions }, 120_000).title).toBe(expectedTitle);
  });

  it("shows the server's text for an error response", () => {
    const error = new ApiError({ status: 503, message: 'The server is busy.' });

    expect(getSyncStatus({ ...SYNCED_CONDITIONS, error }, 0).detail).toBe('The server is busy.');
  });
});
