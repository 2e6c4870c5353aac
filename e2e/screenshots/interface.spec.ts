import { expect } from '@playwright/test';

import { overrideChannels, setSimulatorState } from '../support/phone/phoneState';
import { phoneTest as test } from '../support/phone/phoneTest';
import { rememberInterface } from '../support/phone/rememberInterface';

const LONG_INTERFACE_NAME = 'EMULOGGER under the passenger footwell 2';

test.beforeEach(({ phone }) => phone.launchApp());

test('interface settings', async ({ page, phone, captureScreen, hasLongContent }) => {
  await phone.openRoute('/settings/interface');
  await expect(page.getByText('Connect once')).toBeVisible();
  await captureScreen('interface-empty');

  await rememberInterface(phone, hasLongContent ? LONG_INTERFACE_NAME : undefined);
  await expect(page.getByText('Engine data is arriving')).toBeVisible();
  await captureScreen('interface');

  await page.getByText('Forget this interface').click();
  await expect(page.getByText('Your vehicles and drives are kept')).toBeVisible();
  await captureScreen('interface-forget');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByText('Change interface').click();
  await expect(page.getByText('Scanning · 2 found')).toBeVisible();
  await captureScreen('connect-remembered');
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('button', { name: 'Vehicle None' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Silvia S15');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Vehicle Silvia S15' }).click();
  await expect(page.getByText('Which car is it in?')).toBeVisible();
  await captureScreen('interface-vehicle');
  await page.getByRole('radio', { name: 'Silvia S15' }).click();

  await overrideChannels(phone, { speed: 50 });
  await expect(page.getByRole('button', { name: 'Change interface' })).toBeDisabled();
  await captureScreen('interface-parked-only');
});

test('diagnostics', async ({ page, phone, captureScreen }) => {
  await phone.openRoute('/settings/diagnostics');
  await expect(page.getByText('Connect one to see engine data')).toBeVisible();
  await captureScreen('diagnostics-no-interface');

  // The graph fills in real time.
  await rememberInterface(phone);
  await page.waitForTimeout(4_000);
  await setSimulatorState(phone, { isSendingFrames: false });
  await expect(page.getByText('The interface sent no data')).toBeVisible();
  await captureScreen('diagnostics-silent');

  await setSimulatorState(phone, { isSendingFrames: true });
  await expect(page.getByText('Engine data is arriving')).toBeVisible();
  await page.waitForTimeout(3_000);
  await captureScreen('diagnostics');

  await phone.runInApp(({ services }) => services.bluetoothAdapter.setAdapterState('off'));
  await expect(page.getByRole('button', { name: 'Turn on Bluetooth' })).toBeVisible();
  await captureScreen('diagnostics-bluetooth-off');
});
