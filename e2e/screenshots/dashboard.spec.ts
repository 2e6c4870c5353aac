import { expect } from '@playwright/test';

import { phoneTest as test } from '../support/phoneTest';
import { rememberInterface } from '../support/rememberInterface';

const PEAK_VALUES = {
  rpm: 7_210,
  manifoldPressure: 238,
  oilTemp: 108,
  oilPress: 5.7,
  coolantTemp: 94,
  speed: 188,
  iat: 44,
};
const LIVE_VALUES = {
  rpm: 5_840,
  manifoldPressure: 224,
  oilTemp: 104,
  oilPress: 5.1,
  coolantTemp: 91,
  afr: 11.8,
  speed: 136,
  iat: 38,
  tps: 100,
};
/** A 360 dp Android phone in landscape, without its status and navigation bars. */
const MIN_WINDOW_HEIGHT = 312;
const TEN_TILES = [
  'rpm',
  'boost',
  'oilTemp',
  'oilPress',
  'coolantTemp',
  'afr',
  'speed',
  'iat',
  'battery',
  'tps',
];

function assignVehicle(phone, name) {
  return phone.runInApp(async ({ runtime }, vehicleName) => {
    const id = crypto.randomUUID();
    await runtime.vehicleRepository.createVehicle({
      id,
      ownerId: null,
      name: vehicleName,
      make: null,
      model: null,
      year: null,
      createdAt: Date.now(),
    });
    await runtime.interfaceRepository.assignVehicle(
      runtime.connection.store.getState().rememberedInterface.id,
      id,
    );
  }, name);
}

test('dashboard', async ({ page, phone, captureScreen, hasLongContent }) => {
  const overrideChannels = (values) =>
    phone.runInApp(({ services }, overrides) => services.ecuSimulator.overrideChannels(overrides), values);
  const setSendingFrames = (value) =>
    phone.runInApp(
      ({ services }, isSendingFrames) => services.ecuSimulator.store.setState({ isSendingFrames }),
      value,
    );
  const setTiles = (keys) =>
    phone.runInApp(({ runtime }, tileOrder) => runtime.preferences.updatePreferences({ tileOrder }), keys);

  async function captureWithText(text, name) {
    await expect(page.getByText(text).first()).toBeVisible();
    await captureScreen(`dashboard-${name}`);
  }

  await phone.launchApp();
  await captureWithText('No interface connected', 'no-interface');

  await setSendingFrames(false);
  await rememberInterface(phone);
  await captureWithText('Connecting', 'connecting');
  await captureWithText('No engine data', 'silent-interface');

  await assignVehicle(phone, hasLongContent ? 'Nissan Silvia S15 Spec-R Aero track car!' : 'Silvia S15');
  await overrideChannels(PEAK_VALUES);
  await setSendingFrames(true);
  await expect(page.getByText(/^min /)).toBeVisible();
  await overrideChannels(LIVE_VALUES);
  await captureWithText('5840', 'live');

  await page.getByRole('button', { name: /^RPM/ }).click();
  await captureWithText('Parked only', 'parked-only');
  await expect(page.getByText('Parked only')).toBeHidden();

  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await overrideChannels({ oilTemp: 122, coolantTemp: 101 });
  await expect(page.getByRole('button', { name: /^Oil temp.*alert/ })).toBeVisible();
  await captureWithText('Tap to silence', 'alert');

  await setSendingFrames(false);
  await captureWithText('Lost', 'lost');

  await overrideChannels({ ...LIVE_VALUES, faultFlags: 0b101 });
  await setSendingFrames(true);
  await captureWithText('Check engine', 'sensor-fault');

  await overrideChannels({ faultFlags: 0 });
  await expect(page.getByText('Check engine')).toBeHidden();
  await setTiles(TEN_TILES);
  await captureWithText('Throttle', 'ten-tiles');
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: Math.max(viewport.height / 2, MIN_WINDOW_HEIGHT) });
  await captureWithText('5840', 'short-window');
  await page.setViewportSize(viewport);
  await setTiles(['speed', 'oilTemp', 'manifoldPressure']);
  await captureWithText('Manifold pressure', 'three-tiles');

  await setTiles(TEN_TILES.slice(0, 8));
  await phone.runInApp(({ services }) => services.bluetoothAdapter.setAdapterState('off'));
  await captureWithText('Bluetooth is off', 'bluetooth-off');
});
