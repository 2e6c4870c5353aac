import { IMPERIAL_UNITS } from '@engine-telemetry/core/telemetry/units';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/screens/renderApp';
import { renderLiveApp } from '../../../test/screens/renderLiveApp';

function getButton(name) {
  return screen.getByRole('button', { name });
}

it('offers Connect when no interface is remembered', async () => {
  await renderApp();

  expect(screen.getByText('No interface connected')).toBeOnTheScreen();
  expect(getButton('Connect')).toBeOnTheScreen();
});

it('shows the "Not a certified instrument" footer', async () => {
  await renderLiveApp();

  expect(screen.getByText('Not a certified instrument')).toBeOnTheScreen();
});

it('shows the banner of an alert whose channel has no tile', async () => {
  const { sendValues } = await renderLiveApp({ preferences: { tileOrder: ['rpm'] } });

  await sendValues({ coolantTemp: 110 }, 3_000);

  expect(screen.getByText('Coolant too hot: 110 °C')).toBeOnTheScreen();
});

it('shows no idle RPM after key-off', async () => {
  const { stopFrames } = await renderLiveApp({ channelOverrides: { rpm: 850 } });

  await stopFrames(3_500);

  expect(getButton('RPM, no reading, max 850')).toBeOnTheScreen();
});

it('shows no value for a channel that stops while the others go on', async () => {
  const { sendValues } = await renderLiveApp();

  await sendValues({ oilTemp: null, rpm: 3_450 }, 3_500);

  expect(getButton(/^Oil temp, no reading/)).toBeOnTheScreen();
  expect(getButton(/^RPM, 3450 rpm/)).toBeOnTheScreen();
});

it('shows 0.00 bar of boost at altitude', async () => {
  await renderLiveApp({ channelOverrides: { manifoldPressure: 80, barometricPressure: 80 } });

  expect(getButton(/^Boost, 0\.00 bar/)).toBeOnTheScreen();
});

it('converts a peak when the units change to imperial', async () => {
  const { runtime, sendValues } = await renderLiveApp({ channelOverrides: { oilTemp: 110 } });
  await sendValues({ oilTemp: 100 }, 500);

  await act(() => runtime.preferences.updatePreferences({ units: IMPERIAL_UNITS }));

  expect(getButton('Oil temp, 212 °F, max 230')).toBeOnTheScreen();
});

it('shows "Sensor fault" instead of the value that the ECU substitutes', async () => {
  await renderLiveApp({ channelOverrides: { faultFlags: 1, coolantTemp: 120 } });

  expect(getButton('Coolant, no reading, sensor fault')).toHaveTextContent(/Sensor fault/);
});

it('names the faults under "Check engine"', async () => {
  await renderLiveApp({ channelOverrides: { faultFlags: 0b1000_0010 } });

  expect(getButton(/Check engine/)).toHaveTextContent(/Intake air sensor, Knock/);
});

it('says when Bluetooth is switched off', async () => {
  const { services } = await renderLiveApp();

  await act(async () => services.bluetoothAdapter.setAdapterState('off'));

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

it.each([
  ['Dashboard', true],
  ['Settings', false],
])('on the %s tab keeps the screen awake: %s', async (tabName, expected) => {
  const { services, user } = await renderLiveApp();

  await user.press(getButton(tabName));

  expect(services.systemUi.store.getState().isKeptAwake).toBe(expected);
});

describe('the tile editor', () => {
  async function openTileEditor(tileOrder = ['rpm', 'boost', 'speed']) {
    const { runtime, user } = await renderLiveApp({ preferences: { tileOrder } });
    await user.longPress(getButton(/^RPM/));
    return { user, getTileOrder: () => runtime.preferences.store.getState().tileOrder };
  }

  it('saves added and removed tiles on Done', async () => {
    const { user, getTileOrder } = await openTileEditor();

    await user.press(getButton('Remove Boost'));
    await user.press(getButton('Add Lambda'));
    await user.press(getButton('Done'));

    expect(getTileOrder()).toEqual(['rpm', 'speed', 'lambda']);
  });

  it('saves nothing on Cancel', async () => {
    const { user, getTileOrder } = await openTileEditor();

    await user.press(getButton('Remove Boost'));
    await user.press(getButton('Cancel'));

    expect(getTileOrder()).toEqual(['rpm', 'boost', 'speed']);
  });

  it('reorders a tile with a screen reader action', async () => {
    const { user, getTileOrder } = await openTileEditor();

    fireEvent(screen.getByLabelText(/^Reorder Speed/), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await user.press(getButton('Done'));

    expect(getTileOrder()).toEqual(['rpm', 'speed', 'boost']);
  });

  it('does not let the last tile be removed', async () => {
    await openTileEditor(['rpm']);

    expect(getButton('Remove RPM')).toBeDisabled();
  });

  it('does not let an eleventh tile be added', async () => {
    await openTileEditor([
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
    ]);

    expect(getButton('Add Lambda')).toBeDisabled();
  });
});
