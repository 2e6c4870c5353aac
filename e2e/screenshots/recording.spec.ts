import { expect } from '@playwright/test';

import { setSimulatorState } from '../support/phone/phoneState';
import { phoneTest as test } from '../support/phone/phoneTest';
import { rememberInterface } from '../support/phone/rememberInterface';

test('recording states', async ({ page, phone, captureState }) => {
  await phone.launchApp({ preferences: { gpsEnabled: true } });
  await rememberInterface(phone);
  await setSimulatorState(phone, { mode: 'track', hasGpsSignal: false });
  await phone.pressButton('Record');
  await captureState('recording-gps-searching', page.getByLabel('Searching for GPS'));

  await setSimulatorState(phone, { hasGpsSignal: true });
  await page.waitForFunction(() => globalThis.devHandle.runtime.parkedLock.store.getState().isMoving);
  await captureState('recording-active', page.getByLabel('GPS is following your route'));

  await phone.pressButton('Stop');
  await captureState('recording-stopped-while-moving', 'Drive saved');
  await expect(page.getByText('Drive saved')).toBeHidden();

  await phone.pressButton('Record');
  await setSimulatorState(phone, { mode: 'parked' });
  await page.waitForFunction(() => !globalThis.devHandle.runtime.parkedLock.store.getState().isMoving);
  await setSimulatorState(phone, { isSendingFrames: false });
  await expect(page.getByText('Lost', { exact: true })).toBeVisible();
  // Skips the 10 minutes of silence.
  await phone.runInApp(({ services: { clock } }) => {
    const { getMonotonicMs } = clock;
    clock.getMonotonicMs = () => getMonotonicMs() + 10 * 60_000;
  });
  await captureState('recording-waiting', 'A new drive starts by itself');

  await phone.runInApp(({ runtime }) => runtime.database.selectRows('PRAGMA query_only = ON'));
  await setSimulatorState(phone, { isSendingFrames: true });
  await captureState('recording-write-failed', "Can't save this drive");

  await phone.pressButton('Stop');
  await captureState('recording-not-saved', 'Drive not saved yet');
});

const GPS_STATES = [
  { name: 'ready', title: 'GPS is ready', settings: {}, permission: 'granted' },
  {
    name: 'approximate',
    title: 'Precise location is off',
    settings: { isPrecise: false },
    permission: 'granted',
  },
  {
    name: 'services-off',
    title: 'Location is off',
    settings: { areServicesEnabled: false },
    permission: 'granted',
  },
  {
    name: 'denied',
    title: "Location isn't allowed",
    settings: { areServicesEnabled: true },
    permission: 'denied',
  },
];

test('GPS states', async ({ page, phone, captureScreen }) => {
  await phone.launchApp({ preferences: { automaticRecordingEnabled: true } });
  await setSimulatorState(phone, { isEngineRunning: false });
  await rememberInterface(phone);
  await page.getByRole('button', { name: 'GPS is off' }).click();
  await expect(page.getByRole('heading', { name: 'GPS is off' })).toBeVisible();
  await captureScreen('recording-gps-off');
  await page.getByRole('switch', { name: 'Record route' }).click();

  for (const state of GPS_STATES) {
    await phone.runInApp(async ({ services, runtime }, { settings, permission }) => {
      await runtime.preferences.updatePreferences({ gpsEnabled: false });
      services.locationProvider.store.setState(settings);
      services.locationProvider.permissionStore.setState({ status: permission });
      await runtime.preferences.updatePreferences({ gpsEnabled: true });
    }, state);
    await expect(page.getByRole('heading', { name: state.title })).toBeVisible();
    await expect(page.getByRole('switch')).toBeChecked({ checked: state.permission === 'granted' });
    await captureScreen(`recording-gps-${state.name}`);
  }

  await page.keyboard.press('Escape');
  await phone.openRoute('/settings');
  await expect(page.getByRole('switch', { name: 'Record automatically' })).toBeVisible();
  await captureScreen('recording-settings-location-denied');
});
