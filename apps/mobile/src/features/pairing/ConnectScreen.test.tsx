import { act, screen } from '@testing-library/react-native';

import { SERIAL_LOGGER } from '../../../dev/fakes/fakePeripherals';
import { createNodeServices } from '../../../dev/nodeServices';
import { connectSimulator } from '../../../test/runtime/connectSimulator';
import { renderApp } from '../../../test/screens/renderApp';

async function renderFirstLaunch({ bluetoothState = {}, permissionState = {} } = {}) {
  const services = createNodeServices();
  const adapter = services.bluetoothAdapter;
  adapter.store.setState(bluetoothState);
  adapter.permissionStore.setState(permissionState);
  const app = await renderApp({ services, preferences: { hasCompletedSetup: false } });
  await app.advanceTime(1_000);
  return { ...app, adapter };
}

describe('scanning', () => {
  it('lists an interface with its signal strength', async () => {
    await renderFirstLaunch();

    expect(screen.getByRole('button', { name: /EMULOGGER/ })).toHaveTextContent(/Strong signal · −52 dBm/);
  });

  it('keeps other devices collapsed', async () => {
    await renderFirstLaunch();

    expect(screen.getByRole('button', { name: 'Other Bluetooth devices (3)' })).toBeCollapsed();
    expect(screen.queryByText('Dash cam')).not.toBeOnTheScreen();
  });

  it('says when nothing was found', async () => {
    const { advanceTime } = await renderFirstLaunch({ bluetoothState: { peripheralIdsInRange: [] } });

    await advanceTime(10_000);

    expect(screen.getByText('No interface found')).toBeOnTheScreen();
  });

  it('marks the remembered interface, which does not advertise while linked', async () => {
    await renderApp({ url: '/connect', prepare: connectSimulator });

    expect(await screen.findByRole('button', { name: /EMULOGGER/ })).toHaveTextContent(/Remembered/);
  });

  it('disables the list while the car moves', async () => {
    await renderApp({ url: '/connect', prepare: (app) => connectSimulator(app, { speed: 50 }) });

    expect(await screen.findByRole('button', { name: /EMULOGGER/ })).toBeDisabled();
  });

  it('stops in the background', async () => {
    const { adapter, services } = await renderFirstLaunch();

    await act(async () => services.appLifecycle.setInForeground(false));

    expect(adapter.store.getState().isScanning).toBe(false);
  });

  it('opens the dashboard and stops on "Not now"', async () => {
    const { adapter, pressButton } = await renderFirstLaunch();

    await pressButton('Not now');

    expect(await screen.findByText('No interface connected')).toBeOnTheScreen();
    expect(adapter.store.getState().isScanning).toBe(false);
  });
});

describe('Bluetooth availability', () => {
  it('asks for the permission by itself', async () => {
    const { adapter } = await renderFirstLaunch({ permissionState: { status: 'undetermined' } });

    expect(adapter.permissionStore.getState().status).toBe('granted');
  });

  it('offers the settings when the permission is denied', async () => {
    const { pressButton, services } = await renderFirstLaunch({ permissionState: { status: 'denied' } });

    await pressButton('Open settings');

    expect(services.systemUi.store.getState().settingsOpenCount).toBe(1);
  });

  it('continues to the dashboard on a device without Bluetooth LE', async () => {
    const { pressButton } = await renderFirstLaunch({ bluetoothState: { adapterState: 'unsupported' } });

    await pressButton('Continue');

    expect(await screen.findByText('No interface connected')).toBeOnTheScreen();
  });

  it('scans once Bluetooth is switched on', async () => {
    const { advanceTime, pressButton } = await renderFirstLaunch({ bluetoothState: { adapterState: 'off' } });

    await pressButton('Turn on Bluetooth');
    await advanceTime(1_000);

    expect(screen.getByText('EMULOGGER')).toBeOnTheScreen();
  });
});

describe('pairing', () => {
  it('assigns the interface to the car that the user names', async () => {
    const { fillField, getPathname, pressButton, runtime } = await renderFirstLaunch();

    await pressButton(/EMULOGGER/);
    await fillField('Name', 'Silvia S15');
    await pressButton('Save');

    expect(await runtime.vehicleRepository.listVehicles()).toMatchObject([
      { name: 'Silvia S15', interfaceName: 'EMULOGGER' },
    ]);
    expect(getPathname()).toBe('/');
  });

  it('stays paired when naming the car is skipped', async () => {
    const { pressButton } = await renderFirstLaunch();

    await pressButton(/EMULOGGER/);
    await pressButton('Skip');

    expect(screen.getByRole('button', { name: 'Connection: Connecting' })).toBeOnTheScreen();
  });

  it('names an incompatible device', async () => {
    const { pressButton } = await renderFirstLaunch();

    await pressButton(/Other Bluetooth devices/);
    await pressButton(/Dash cam/);

    expect(await screen.findByText("Dash cam isn't a compatible interface")).toBeOnTheScreen();
  });

  it('can be tried again after a failure', async () => {
    const { adapter, pressButton } = await renderFirstLaunch();
    adapter.setAttemptsRejected(true);
    await pressButton(/EMULOGGER/);

    adapter.setAttemptsRejected(false);
    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Connected' })).toBeOnTheScreen();
  });

  it('returns to the scan when it is cancelled', async () => {
    const { adapter, pressButton } = await renderFirstLaunch();
    act(() => adapter.setPeripheralInRange(SERIAL_LOGGER.id, false));
    await pressButton(/EMULOGGER/);

    await pressButton('Cancel');

    expect(await screen.findByText('Looking for interfaces')).toBeOnTheScreen();
  });
});
