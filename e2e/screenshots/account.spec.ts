import { expect, mergeTests } from '@playwright/test';

import { buildChunks, buildTestDrive, TEST_PASSWORD } from '../../apps/server/test/testData';
import { launchSignedInPhone } from '../support/phone/launchSignedInPhone';
import { storePhoneDrive } from '../support/phone/phoneDrives';
import { submitCredentials } from '../support/phone/phoneForms';
import { setOnline } from '../support/phone/phoneState';
import { phoneTest } from '../support/phone/phoneTest';
import { serverTest } from '../support/serverTest';

const REFUSAL_TEXT = 'The vehicle of this drive is not in your account. Assign another vehicle.';

const test = mergeTests(phoneTest, serverTest).extend({
  email: ({ hasLongContent }, provideFixture) =>
    provideFixture(hasLongContent ? 'maximilian.featherstonehaugh@example.com' : 'owner@example.com'),
});

/** Delays the requests that match `urlPattern` until the returned function is called. */
async function delayRequests(page, urlPattern: RegExp) {
  let releaseRequests: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

test('account forms', async ({ page, phone, server, email, captureState }) => {
  await phone.launchApp({ serverUrl: server.url });
  for (const seed of [1, 2, 3]) await storePhoneDrive(phone, { seed });

  await phone.openRoute('/settings');
  await captureState('account-row-signed-out', 'Back up and share your drives');
  await page.getByRole('button', { name: /^Account/ }).click();
  await captureState('account-signed-out', 'Keep every drive');

  await phone.pressButton('Sign in');
  await captureState('account-sign-in', 'Welcome back');
  await submitCredentials(phone, email, 'wrong password', 'Sign in');
  await captureState('account-sign-in-refused', 'The e-mail address or password is wrong.');
  await setOnline(phone, false);
  await phone.pressButton('Sign in');
  await captureState('account-sign-in-offline', "Can't sign in right now");
  await setOnline(phone, true);

  await phone.pressButton('Forgot password?');
  await captureState('account-reset-password', 'Choose a new password');
  await phone.pressButton('Back');
  await phone.pressButton('Create an account');
  await submitCredentials(phone, 'owner@example', 'short', 'Send code');
  await captureState('account-sign-up-invalid', 'Use at least 8 characters.');

  await submitCredentials(phone, email, TEST_PASSWORD, 'Send code');
  await phone.fillField('6-digit code', '482');
  await captureState('account-code', 'Check your e-mail');
  const code = server.mailer.getLatestCode(email);
  await phone.fillField('6-digit code', code === '000000' ? '111111' : '000000');
  await captureState('account-code-wrong', 'That code is wrong');
  await phone.fillField('6-digit code', code);
  await captureState('account-adoption', 'Add 3 drives to your account?');
  await phone.pressButton('Not now');
  await captureState('account-adoption-declined', 'Synced just now');

  await phone.runInApp(({ runtime, services }) =>
    runtime.parkedLock.reportGpsSpeed(50, services.clock.getMonotonicMs()),
  );
  await captureState('account-parked-only', 'Parked only');
});

test('sync states', async ({ page, phone, server, email, captureState }) => {
  await launchSignedInPhone(phone, server, await server.createAccount(email));
  const syncedDriveId = await storePhoneDrive(phone, { name: 'Morning drive', mode: 'road' });
  await phone.runInApp(({ runtime }) => runtime.syncEngine.syncNow());
  await phone.openRoute('/settings');
  await captureState('account-row', 'Synced just now');
  await phone.openRoute('/settings/account');
  await captureState('sync-done', 'Your account is up to date.');
  await page.route('**/api/sync', (route) => route.abort(), { times: 1 });
  await phone.pressButton('Sync now');
  await captureState('sync-unreachable', "Can't sync right now");

  await setOnline(phone, false);
  const refusedDriveId = await storePhoneDrive(phone, { name: 'Track session 1', seed: 2 });
  await storePhoneDrive(phone, { name: 'Track session 2', seed: 3, durationMs: 290_000 });
  const removedDriveId = await storePhoneDrive(phone, { name: 'Track session 3', durationMs: 400_000 });
  await captureState('sync-offline', 'Waiting for a connection');
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await captureState('account-sign-out', "3 drives won't sync");
  await phone.pressButton('Cancel');

  await page.route(`**/api/drives/${refusedDriveId}`, (route) =>
    route.fulfill({ status: 422, json: { error: { message: REFUSAL_TEXT, field: 'vehicleId' } } }),
  );
  const releaseUpload = await delayRequests(page, /chunks\/3$/);
  await setOnline(phone, true);
  await captureState('sync-uploading', 'Uploading drive 2 of 3');
  await phone.openRoute('/history');
  await captureState('sync-badges', 'Uploading 60%');
  releaseUpload();
  await phone.openRoute(`/drives/${refusedDriveId}`);
  await captureState('sync-failed-drive', REFUSAL_TEXT);
  await phone.pressButton('Back');
  await phone.openRoute('/settings/account');
  await captureState('sync-failed', "1 drive didn't sync");

  await setOnline(phone, false);
  await page.getByRole('switch', { name: 'Sync drives' }).click();
  await phone.runInApp(({ runtime }, driveId) => runtime.driveRepository.deleteDrive(driveId), syncedDriveId);
  await captureState('sync-off-with-pending-delete', '1 deleted item still online');

  await server.database.deleteFrom('sessions').execute();
  await setOnline(phone, true);
  await captureState('account-expired', 'Your sign-in has expired');
  await phone.runInApp(
    ({ runtime }, driveId) => runtime.driveRepository.removeLocalSamples(driveId),
    removedDriveId,
  );
  await phone.openRoute(`/drives/${removedDriveId}`);
  await captureState('download-signed-out', 'This drive is stored online');
});

test('a delete that waits for an upload', async ({ page, phone, server, email, captureState }) => {
  await launchSignedInPhone(phone, server, await server.createAccount(email));
  const syncedDriveId = await storePhoneDrive(phone, { name: 'Morning drive' });
  await phone.runInApp(({ runtime }) => runtime.syncEngine.syncNow());
  await phone.openRoute('/history');

  await delayRequests(page, /chunks\/3$/);
  await storePhoneDrive(phone, { name: 'Track session 2', durationMs: 290_000 });
  await expect(page.getByText('Uploading 60%')).toBeVisible();
  await phone.runInApp(({ runtime }, driveId) => runtime.driveRepository.deleteDrive(driveId), syncedDriveId);
  await captureState('sync-delete-during-upload', '1 deleted item still online');
});

test('downloads and account deletion', async ({ page, phone, server, email, captureState }) => {
  const owner = await server.createAccount(email);
  const uploadDrive = async () => owner.uploadDrive(await buildTestDrive({ chunks: buildChunks(4_800) }));
  const { drive } = await uploadDrive();
  await uploadDrive();
  await uploadDrive();
  await launchSignedInPhone(phone, server, owner);

  await phone.openRoute('/history');
  await captureState('sync-online-only', 'Online only');
  await setOnline(phone, false);
  await phone.openRoute(`/drives/${drive.id}`);
  await captureState('download-offline', "You're offline");
  const releaseDownload = await delayRequests(page, /firstChunkIndex=5/);
  await page.route(/firstChunkIndex=0/, (route) => route.abort(), { times: 1 });
  await setOnline(phone, true);
  await captureState('download-failed', "Can't download this drive");
  await phone.pressButton('Try again');
  await captureState('download-progress', '63%');
  releaseDownload();
  await expect(page.getByRole('heading', { name: 'Highlights' })).toBeVisible();
  await phone.pressButton('Back');

  await phone.openRoute('/settings/account');
  await setOnline(phone, false);
  await phone.pressButton('Delete account');
  await captureState('account-delete-offline', "Can't check your drives right now");
  await setOnline(phone, true);
  await phone.pressButton('Retry');
  await captureState('account-delete', '2 drives stored only online');
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Delete my account');
  await captureState('account-delete-warning', 'Lose 2 drives for good?');
  await phone.pressButton('Cancel');
  await phone.pressButton('Download 2 drives');
  await captureState('account-delete-downloaded', 'All your drives are on this phone');
  await phone.pressButton('Delete my account');
  await captureState('account-deleted', 'Keep every drive');
});
