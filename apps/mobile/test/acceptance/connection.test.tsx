import { screen } from '@testing-library/react-native';

import { JSON_LOGGER, SERIAL_LOGGER } from '../../dev/fakes/fakePeripherals';
import { createNodeServices } from '../../dev/nodeServices';
import { connectSimulator } from '../runtime/connectSimulator';
import { rememberInterface } from '../runtime/rememberInterface';
import { renderApp } from '../screens/renderApp';

const FRESH_INSTALL = { safetyAcknowledged: false, hasCompletedSetup: false };

describe('acceptance check 1: first launch', () => {
  it.each(['/', '/connect', '/settings/alerts'])('shows only the safety notice at %s', async (url) => {
    await renderApp({ url, preferences: FRESH_INSTALL });

    expect(screen.getByRole('heading', { name: 'Before you drive' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Connect' })).not.toBeOnTheScreen();
  });

  it('shows Connect after the notice is acknowledged', async () => {
    const { user } = await renderApp({ preferences: FRESH_INSTALL });

    await user.press(screen.getByRole('button', { name: 'I understand' }));

    expect(await screen.findByRole('heading', { name: 'Connect' })).toBeOnTheScreen();
  });
});

describe('acceptance check 2: remembered interface', () => {
  it.each([SERIAL_LOGGER, JSON_LOGGER])(
    'is Live with the values of $name after a relaunch',
    async ({ name }) => {
      const firstRun = await renderApp({ preferences: { hasCompletedSetup: false } });
      await firstRun.advanceTime(1_000);
      await firstRun.user.press(screen.getByText(name));
      await screen.findByText('Name your car');
      firstRun.unmount();
      const services = createNodeServices({ sqlDatabase: firstRun.services.sqlDatabase });
      services.ecuSimulator.overrideChannels({ rpm: 3450, coolantTemp: 88 });
      services.ecuSimulator.startSimulation();

      const { advanceTime } = await renderApp({ services });
      await advanceTime(500);

      expect(screen.getByRole('button', { name: 'Connection: Live' })).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /^RPM, 3450/ })).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /^Coolant, 88 °C/ })).toBeOnTheScreen();
    },
  );

  it('shows no reading instead of zeros when the interface is paired but silent', async () => {
    const { advanceTime } = await renderApp({ prepare: rememberInterface });

    await advanceTime(5_000);

    expect(screen.getByRole('button', { name: 'Connection: Connecting' })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /, no reading/ })).toHaveLength(8);
  });
});

describe('acceptance check 3: connection loss', () => {
  async function renderAfterSilence() {
    const app = await renderApp({ prepare: connectSimulator });
    app.services.ecuSimulator.store.setState({ isSendingFrames: false });
    await app.advanceTime(4_000);
    return app;
  }

  it('shows Lost after 4 s without frames', async () => {
    await renderAfterSilence();

    expect(screen.getByRole('button', { name: 'Connection: Lost' })).toBeOnTheScreen();
  });

  it('retries while it is Lost', async () => {
    const { advanceTime, services } = await renderAfterSilence();

    await advanceTime(6_000);

    expect(services.bluetoothAdapter.getAttemptCount()).toBe(3);
  });

  it('is Live again when frames resume', async () => {
    const { advanceTime, services } = await renderAfterSilence();

    services.ecuSimulator.store.setState({ isSendingFrames: true });
    await advanceTime(500);

    expect(screen.getByRole('button', { name: 'Connection: Live' })).toBeOnTheScreen();
  });
});
