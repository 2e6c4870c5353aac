import { expect, mergeTests } from '@playwright/test';

import { TEST_PASSWORD } from '../../apps/server/test/testData';
import { storePhoneDrive } from '../support/phone/phoneDrives';
import { submitCredentials } from '../support/phone/phoneForms';
import { createPhone, phoneTest } from '../support/phone/phoneTest';
import { serverTest } from '../support/serverTest';

const test = mergeTests(phoneTest, serverTest);

const OVERHEATING_DRIVE = {
  name: 'Track session 3',
  durationMs: 400_000,
  overheating: { startMs: 60_000, durationMs: 60_000 },
};

function readDriveContents(phone, driveId: string) {
  return phone.runInApp(
    async ({ runtime }, id) => ({
      chunkJson: (await runtime.driveRepository.createChunkReader(id)(0, 7)).map((chunk) =>
        JSON.stringify(chunk),
      ),
      alertEvents: await runtime.alertEventRepository.listAlertEvents(id),
    }),
    driveId,
  );
}

test('a drive recorded before sign-up comes back on a second phone', async ({
  browser,
  page,
  phone,
  phonePreviewUrl,
  server,
}) => {
  await phone.launchApp({ serverUrl: server.url });
  const driveId = await storePhoneDrive(phone, OVERHEATING_DRIVE);
  await phone.openRoute('/settings/account');
  await phone.pressButton('Create account');
  await submitCredentials(phone, 'Driver@Example.com ', TEST_PASSWORD, 'Send code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await phone.fillField('6-digit code', server.mailer.getLatestCode('driver@example.com'));
  await phone.pressButton('Add to account');
  await expect
    .poll(() => phone.runInApp(({ runtime }, id) => runtime.driveRepository.findDrive(id), driveId))
    .toMatchObject({ syncState: 'synced' });

  const secondPhone = createPhone(await browser.newPage(), phonePreviewUrl);
  await secondPhone.launchApp({ serverUrl: server.url });
  await secondPhone.openRoute('/settings/account/sign-in');
  await submitCredentials(secondPhone, 'driver@example.com', TEST_PASSWORD, 'Sign in');
  await expect(secondPhone.page.getByText('Your account is up to date.')).toBeVisible();
  await secondPhone.openRoute('/history');
  await expect(secondPhone.page.getByText('Online only')).toBeVisible();
  await secondPhone.page.getByRole('button', { name: 'Open Track session 3' }).click();

  await expect(secondPhone.page.getByText('Oil reached 120').first()).toBeVisible();
  expect(await readDriveContents(secondPhone, driveId)).toEqual(await readDriveContents(phone, driveId));
  await secondPhone.page.close();
});
