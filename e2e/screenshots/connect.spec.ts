import { expect } from '@playwright/test';

import { JSON_LOGGER, SERIAL_LOGGER } from '../../apps/mobile/dev/fakes/fakePeripherals';
import { phoneTest as test } from '../support/phone/phoneTest';

test.beforeEach(async ({ page, phone }) => {
  await page.clock.install();
  await phone.launchApp({ preferences: { hasCompletedSetup: false } });
});

test('first pairing', async ({ page, captureScreen }) => {
  await expect(page.getByText('Scanning · 2 found')).toBeVisible();
  await captureScreen('connect-results');

  await page.getByRole('button', { name: "Can't find your interface?" }).click();
  await expect(page.getByText('Close other dashboard apps')).toBeVisible();
  await captureScreen('connect-help');
  await page.getByRole('button', { name: 'Got it' }).click();

  await page.getByText('Other Bluetooth devices').click();
  await page.getByText('Unnamed device').scrollIntoViewIfNeeded();
  await captureScreen('connect-other-devices');

  await page.getByText('Dash cam').click();
  await expect(page.getByText("isn't a compatible interface")).toBeVisible();
  await captureScreen('connect-incompatible');

  await page.getByRole('button', { name: 'Choose another device' }).click();
  await page.getByText(SERIAL_LOGGER.name).click();
  await expect(page.getByText('Name your car')).toBeVisible();
  await captureScreen('connect-name-car');
});

test('an interface out of range', async ({ page, phone, captureScreen }) => {
  await expect(page.getByText('Scanning · 2 found')).toBeVisible();
  await phone.runInApp(
    ({ services }, ids) => ids.forEach((id) => services.bluetoothAdapter.setPeripheralInRange(id, false)),
    [SERIAL_LOGGER.id, JSON_LOGGER.id],
  );

  await page.getByText(SERIAL_LOGGER.name).click();
  await expect(page.getByText('Connecting to')).toBeVisible();
  await captureScreen('connect-connecting');

  await page.clock.fastForward(15_000);
  await expect(page.getByText("Couldn't connect")).toBeVisible();
  await captureScreen('connect-failed');

  await page.getByRole('button', { name: 'Choose another device' }).click();
  await expect(page.getByText('Looking for interfaces')).toBeVisible();
  await captureScreen('connect-scanning');

  await page.clock.fastForward(10_000);
  await expect(page.getByText('No interface found')).toBeVisible();
  await captureScreen('connect-none-found');

  await phone.runInApp(({ services }) => services.bluetoothAdapter.failScan());
  await expect(page.getByText("Couldn't search")).toBeVisible();
  await captureScreen('connect-scan-failed');
});

const UNAVAILABLE_STATES = [
  { name: 'bluetooth-off', adapterState: 'off', permission: 'granted', title: 'Bluetooth is off' },
  { name: 'permission-required', adapterState: 'on', permission: 'undetermined', title: 'Allow Bluetooth' },
  { name: 'permission-denied', adapterState: 'on', permission: 'denied', title: 'Bluetooth access is off' },
  { name: 'unsupported', adapterState: 'unsupported', permission: 'granted', title: 'no Bluetooth LE' },
];

test('Bluetooth unavailable', async ({ page, phone, captureScreen }) => {
  for (const state of UNAVAILABLE_STATES) {
    await phone.runInApp(({ services }, { adapterState, permission }) => {
      services.bluetoothAdapter.setAdapterState(adapterState);
      services.bluetoothAdapter.permissionStore.setState({ status: permission });
    }, state);
    await expect(page.getByRole('heading', { name: state.title })).toBeVisible();
    await captureScreen(`connect-${state.name}`);
  }
});
