import { createStore } from 'zustand/vanilla';

import { createNodeServices } from '../../../dev/nodeServices';
import { superviseBackgroundService } from './superviseBackgroundService';

const HOUR_MS = 3_600_000;

function createFixture({ services = createNodeServices(), ...connectionState } = {}) {
  const dependencies = {
    ...services,
    connection: {
      store: createStore(() => ({
        status: 'scanning',
        permission: 'granted',
        rememberedInterface: { id: 'logger' },
        ...connectionState,
      })),
    },
    preferences: { store: createStore(() => ({ automaticRecordingEnabled: false })) },
    recorder: { store: createStore(() => ({ status: 'idle' })) },
  };
  superviseBackgroundService(dependencies);
  return { ...dependencies, isRunning: () => services.backgroundService.store.getState().isRunning };
}

it('starts in the foreground before the car connects', () => {
  expect(createFixture().isRunning()).toBe(true);
});

it.each([
  ['Bluetooth permission', { permission: 'undetermined' }],
  ['a remembered interface', { rememberedInterface: null }],
])('does not start without %s', (_condition, connectionState) => {
  expect(createFixture(connectionState).isRunning()).toBe(false);
});

it('defers a start from the background until the app is opened', () => {
  const { appLifecycle, connection, isRunning } = createFixture({ permission: 'undetermined' });
  appLifecycle.setInForeground(false);

  connection.store.setState({ permission: 'granted', status: 'live' });
  expect(isRunning()).toBe(false);

  appLifecycle.setInForeground(true);
  expect(isRunning()).toBe(true);
});

it.each(['lost', 'idle'])('stays, without a restart, through 2 h of %s in the background', async (status) => {
  const { appLifecycle, backgroundService, clock, connection } = createFixture({ status: 'live' });
  appLifecycle.setInForeground(false);

  connection.store.setState({ status });
  await clock.advanceTime(2 * HOUR_MS);

  expect(backgroundService.store.getState()).toEqual({ isRunning: true, startCount: 1 });
});

it('stops after 3 h in the background without the car', async () => {
  const { appLifecycle, clock, isRunning } = createFixture();

  appLifecycle.setInForeground(false);
  await clock.advanceTime(3 * HOUR_MS);

  expect(isRunning()).toBe(false);
});

it.each([
  ['connection', { status: 'live' }],
  ['recorder', { status: 'waiting' }],
  ['preferences', { automaticRecordingEnabled: true }],
])('has no timeout while %s is %j', async (storeOwner, state) => {
  const fixture = createFixture();
  fixture[storeOwner].store.setState(state);

  fixture.appLifecycle.setInForeground(false);
  await fixture.clock.advanceTime(12 * HOUR_MS);

  expect(fixture.isRunning()).toBe(true);
});

it('stops when the interface is forgotten', () => {
  const { connection, isRunning } = createFixture();

  connection.store.setState({ rememberedInterface: null });

  expect(isRunning()).toBe(false);
});

it('reports a failed start and tries again', async () => {
  const services = createNodeServices();
  const error = new Error('channel does not exist');
  jest.spyOn(services.backgroundService, 'startService').mockRejectedValueOnce(error);
  const { isRunning } = createFixture({ services });

  await services.clock.advanceTime(60_000);

  expect(services.reportedErrors).toEqual([{ operation: 'startBackgroundService', error }]);
  expect(isRunning()).toBe(true);
});
