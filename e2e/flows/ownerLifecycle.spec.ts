/** The main path through the whole product, by taps and typing alone. */
import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../apps/server/test/testData';
import { multiDeviceTest as test } from '../support/multiDeviceTest';
import { acknowledgeSafetyNotice, completeFirstLaunch, submitCredentials } from '../support/phone/phoneForms';
import { pressCarControl } from '../support/phone/simulatorControls';

const OWNER_EMAIL = 'driver@example.com';
const MECHANIC_EMAIL = 'tuner@example.com';
/** Long enough for the gap to be listed as a highlight. */
const DROPOUT_DURATION_MS = 4_000;

/** Returns a list that grows with the errors and warnings of `pages`. */
function collectConsoleProblems(pages: Page[]) {
  const problems: string[] = [];
  for (const page of pages) {
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      // `launchApp` causes this warning by emulating reduced motion.
      if (message.text().startsWith('[Reanimated] Reduced motion')) return;
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
  }
  return problems;
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Other tabs and screens lower in the stack stay in the page. */
function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

test('an owner goes from a fresh install to a deleted account', async ({
  page,
  phone,
  secondPhone,
  laptop,
  server,
}) => {
  test.slow();
  const consoleProblems = collectConsoleProblems([page, secondPhone.page]);

  await test.step('pair, name the car and switch on the route', async () => {
    await completeFirstLaunch(phone, { serverUrl: server.url, hasControlsButton: true });
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Record route' }).click();
    await openTab(page, 'Dashboard');
    await expect(page.getByLabel('Connection: Live')).toBeVisible();
  });

  await test.step('record on track, overheat and silence the alarm', async () => {
    await phone.pressButton('Record');
    await pressCarControl(page, 'radio', 'On track');
    await pressCarControl(page, 'switch', 'Overheat');
    await expect(page.getByRole('button', { name: 'Oil too hot' })).toBeVisible();
    await phone.pressButton(/Coolant too hot.*Tap to silence/);
    await expect(getVisibleText(page, 'Tap to silence')).toBeHidden();
  });

  await test.step('keep recording through a dropout', async () => {
    await pressCarControl(page, 'switch', 'Interface in range');
    await expect(page.getByLabel('Connection: Lost')).toBeVisible();
    await page.waitForTimeout(DROPOUT_DURATION_MS);
    await pressCarControl(page, 'switch', 'Interface in range');
    await expect(page.getByLabel('Connection: Live')).toBeVisible();
  });

  await test.step('restart the app and review the interrupted drive', async () => {
    await page.reload();
    await openTab(page, 'History');
    await expect(page.getByText('Interrupted')).toBeVisible();
    await phone.pressButton(/^Open \w+ drive/);
    await expect(page.getByRole('img', { name: /^Route/ })).toBeVisible();
    await expect(getVisibleText(page, 'Oil reached 120')).toBeVisible();
    await expect(getVisibleText(page, 'No data for')).toBeVisible();
  });

  await test.step('compare pulls', async () => {
    await phone.pressButton(/^Compare pulls/);
    await expect(page.getByRole('img', { name: 'Ignition angle chart' })).toBeVisible();
    await phone.pressButton('Back');
  });

  await test.step('export the drive', async () => {
    const [download] = await Promise.all([page.waitForEvent('download'), phone.pressButton('Export CSV')]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/^t_ms,.*,lat,lon\r?\n0,/);
    await phone.pressButton('Back');
  });

  await test.step('sign up and sync', async () => {
    await openTab(page, 'Settings');
    await phone.pressButton(/^Account/);
    await phone.pressButton('Create account');
    await submitCredentials(phone, OWNER_EMAIL, TEST_PASSWORD, 'Send code');
    await expect(page.getByText('Check your e-mail')).toBeVisible();
    await phone.fillField('6-digit code', server.mailer.getLatestCode(OWNER_EMAIL));
    await phone.pressButton('Add to account');
    await openTab(page, 'History');
    await phone.pressButton(/^Open \w+ drive/);
    await phone.pressButton('Share');
    await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
  });

  await test.step('share a link', async () => {
    await phone.pressButton('Create link');
    await laptop.page.goto(await page.getByText(`${server.url}/s/`).innerText());
    await expect(getVisibleText(laptop.page, 'Oil reached 120')).toBeVisible();
  });

  await test.step('revoke the link', async () => {
    await phone.pressButton(/^Revoke link: Created/);
    await phone.pressButton('Revoke link');
    await expect(page.getByText('This drive has no active links.')).toBeVisible();
    await page.keyboard.press('Escape');
    await phone.pressButton('Back');
    laptop.allowFailedRequests(404);
    await laptop.page.reload();
    await expect(laptop.page.getByRole('heading', { name: 'Link no longer available' })).toBeVisible();
  });

  await test.step('invite a mechanic, who signs up on the web', async () => {
    await openTab(page, 'Vehicles');
    await phone.pressButton(/^Silvia S15/);
    await phone.pressButton(/^Access/);
    await phone.fillField('Their e-mail', MECHANIC_EMAIL);
    await phone.pressButton('Send invitation');
    await expect(page.getByText('Invited today')).toBeVisible();

    await laptop.openPath('/shared');
    await laptop.page.getByRole('link', { name: 'Create an account' }).click();
    await laptop.submitForm({ 'E-mail': MECHANIC_EMAIL, Password: TEST_PASSWORD }, 'Send code');
    await expect(laptop.page.getByLabel('Code')).toBeVisible();
    await laptop.submitForm({ Code: server.mailer.getLatestCode(MECHANIC_EMAIL) }, 'Create account');
    await laptop.page.getByRole('link', { name: 'Silvia S15' }).click();
    await expect(laptop.page.getByRole('link', { name: 'Interrupted' })).toBeVisible();
  });

  await test.step("revoke the mechanic's access", async () => {
    await phone.pressButton(`Revoke ${MECHANIC_EMAIL}`);
    await phone.pressButton('Revoke access');
    await expect(page.getByText('Access revoked')).toBeVisible();
    await laptop.page.reload();
    await expect(laptop.page.getByRole('heading', { name: 'Vehicle not available' })).toBeVisible();
  });

  await test.step('restore the drive on a second phone', async () => {
    await acknowledgeSafetyNotice(secondPhone, { serverUrl: server.url });
    await secondPhone.pressButton('Not now');
    await openTab(secondPhone.page, 'Settings');
    await secondPhone.pressButton(/^Account/);
    await secondPhone.pressButton('Sign in');
    await submitCredentials(secondPhone, OWNER_EMAIL, TEST_PASSWORD, 'Sign in');
    await expect(secondPhone.page.getByText('Your account is up to date.')).toBeVisible();
    await openTab(secondPhone.page, 'History');
    await secondPhone.pressButton(/^Open \w+ drive/);
    await expect(getVisibleText(secondPhone.page, 'Oil reached 120')).toBeVisible();
  });

  await test.step('delete the account, and then the drive that it leaves on the phone', async () => {
    await openTab(page, 'Settings');
    await phone.pressButton('Delete account');
    await phone.fillField('Password', TEST_PASSWORD);
    await phone.pressButton('Delete my account');
    await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();

    await openTab(page, 'History');
    await phone.pressButton(/^Open \w+ drive/);
    await phone.pressButton('Delete drive');
    await phone.pressButton('Delete');
    await expect(page.getByRole('heading', { name: 'No drives yet' })).toBeVisible();
  });

  expect([...consoleProblems, ...laptop.getConsoleErrors()]).toEqual([]);
});
