import { expect } from '@playwright/test';

import { overrideChannels } from '../support/phone/phoneState';
import { phoneTest as test } from '../support/phone/phoneTest';
import { rememberInterface } from '../support/phone/rememberInterface';

const SCREENS = [
  ['/settings', 'Record automatically', 'settings'],
  ['/settings/units', 'Imperial', 'settings-units'],
  ['/settings/appearance', 'No glare at night', 'settings-appearance'],
  ['/settings/about', 'An independent app', 'settings-about'],
  ['/tiles', 'Intake air', 'tile-editor'],
  ['/unknown', "This link doesn't open anything", 'not-found'],
];

test('settings', async ({ page, phone, captureScreen }) => {
  await phone.launchApp();
  await rememberInterface(phone);

  for (const [url, text, name] of SCREENS) {
    await phone.openRoute(url);
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
    await captureScreen(name);
  }
});

test('alerts', async ({ page, phone, captureScreen }) => {
  await phone.launchApp();
  await phone.runInApp(({ services }) =>
    services.notifier.permissionStore.setState({ status: 'undetermined', promptResult: 'denied' }),
  );
  await phone.openRoute('/settings/alerts');
  await expect(page.getByText('Allow notifications')).toBeVisible();
  await captureScreen('alerts-permission-prompt');

  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen('alerts-permission-denied');

  await page.getByRole('switch', { name: 'Lean under boost' }).click();
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await expect(page.getByText('Tap to silence').filter({ visible: true }).first()).toBeVisible();
  await captureScreen('alerts-test-alert');

  await page.getByRole('button', { name: /^Edit low oil pressure limit/ }).click();
  await page.getByRole('textbox').fill('900');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a number from')).toBeVisible();
  await captureScreen('alerts-typed-limit');
});

test('settings while moving', async ({ page, phone, captureScreen }) => {
  await phone.launchApp();
  await overrideChannels(phone, { speed: 80, coolantTemp: 109 });
  await rememberInterface(phone);
  await expect(page.getByText('Coolant too hot')).toBeVisible();

  await phone.openRoute('/settings');
  await expect(page.getByText('Parked only')).toBeVisible();
  await captureScreen('settings-moving-with-alert');
});
