import { expect } from '@playwright/test';

import { SERIAL_LOGGER } from '../../apps/mobile/dev/fakes/fakePeripherals';
import { LONG_VEHICLE_NAME } from '../support/longContent';
import { overrideChannels, setSimulatorState, storePhoneVehicle } from '../support/phone/phoneState';
import { phoneTest as test } from '../support/phone/phoneTest';
import { rememberInterface } from '../support/phone/rememberInterface';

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
const EIGHT_TILES = ['rpm', 'boost', 'oilTemp', 'oilPress', 'coolantTemp', 'afr', 'speed', 'iat'];

async function assignVehicle(phone, name) {
  const ids = { interfaceId: SERIAL_LOGGER.id, vehicleId: await storePhoneVehicle(phone, { name }) };
  await phone.runInApp(
    ({ runtime }, { interfaceId, vehicleId }) =>
      runtime.interfaceRepository.assignVehicle(interfaceId, vehicleId),
    ids,
  );
}

test('dashboard', async ({ page, phone, captureState, hasLongContent }) => {
  const setTiles = (keys) =>
    phone.runInApp(({ runtime }, tileOrder) => runtime.preferences.updatePreferences({ tileOrder }), keys);

  await phone.launchApp();
  await captureState('dashboard-no-interface', 'No interface connected');

  await setSimulatorState(phone, { isSendingFrames: false });
  await rememberInterface(phone);
  await captureState('dashboard-connecting', 'Connecting');
  await captureState('dashboard-silent-interface', 'No engine data');

  await assignVehicle(phone, hasLongContent ? LONG_VEHICLE_NAME : 'Silvia S15');
  await overrideChannels(phone, PEAK_VALUES);
  await setSimulatorState(phone, { isSendingFrames: true });
  await expect(page.getByText(/^min /)).toBeVisible();
  await overrideChannels(phone, LIVE_VALUES);
  await expect(page.getByText('11.8')).toBeVisible();
  await captureState('dashboard-live', '5840');

  await page.getByRole('button', { name: /^RPM/ }).click();
  await captureState('dashboard-parked-only', 'Parked only');
  await expect(page.getByText('Parked only')).toBeHidden();

  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await overrideChannels(phone, { oilTemp: 122, coolantTemp: 101 });
  await expect(page.getByRole('button', { name: /^Oil temp.*alert/ })).toBeVisible();
  await captureState('dashboard-alert', 'Tap to silence');
  await phone.pressButton(/^RPM/);
  await captureState('dashboard-alert-over-hint', 'Parked only');

  await setSimulatorState(phone, { isSendingFrames: false });
  await captureState('dashboard-lost', 'Lost');

  await overrideChannels(phone, { ...LIVE_VALUES, faultFlags: 0b101 });
  await setSimulatorState(phone, { isSendingFrames: true });
  await captureState('dashboard-sensor-fault', 'Check engine');

  await overrideChannels(phone, { faultFlags: 0 });
  await expect(page.getByText('Check engine')).toBeHidden();
  await setTiles([...EIGHT_TILES, 'battery', 'tps']);
  await captureState('dashboard-ten-tiles', 'Throttle');
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: Math.max(viewport.height / 2, MIN_WINDOW_HEIGHT) });
  await captureState('dashboard-short-window', '5840');
  await page.setViewportSize(viewport);
  await setTiles(['speed', 'oilTemp', 'manifoldPressure']);
  await captureState('dashboard-three-tiles', 'Manifold pressure');

  await setTiles(EIGHT_TILES);
  await phone.runInApp(({ services }) => services.bluetoothAdapter.setAdapterState('off'));
  await captureState('dashboard-bluetooth-off', 'Bluetooth is off');
  await phone.runInApp(({ services }) =>
    services.bluetoothAdapter.permissionStore.setState({ status: 'denied' }),
  );
  await captureState('dashboard-bluetooth-denied', 'Bluetooth not allowed');
});
