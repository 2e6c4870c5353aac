import { IMPERIAL_UNITS } from '@engine-telemetry/core/telemetry/units';

import { SERIAL_LOGGER } from '../../../dev/fakes/fakePeripherals';
import { createNodeServices } from '../../../dev/nodeServices';
import { startLiveRuntime } from '../../../test/runtime/startLiveRuntime';
import { startTestRuntime } from '../../../test/runtime/startTestRuntime';
import { createEventChannel } from '../../services/eventChannel';

function findDisplay(services, kind) {
  return services.companionDisplays.find((display) => display.kind === kind);
}

function getLastSnapshot(services, kind) {
  return findDisplay(services, kind).store.getState().lastSnapshot;
}

/** Starts the runtime with no screen and stays live for 2 s. `watchOverrides` replaces members of the fake watch. */
async function startLiveApp(watchOverrides = {}) {
  const services = createNodeServices();
  Object.assign(findDisplay(services, 'watch'), watchOverrides);
  const app = await startLiveRuntime({ services, channelOverrides: { oilTemp: 96 } });
  await services.clock.advanceTime(2_000);
  return app;
}

async function sendOilTemp(services, oilTemp, durationMs) {
  services.ecuSimulator.overrideChannels({ oilTemp });
  await services.clock.advanceTime(durationMs);
}

async function disconnectCar(services, durationMs = 0) {
  services.bluetoothAdapter.setPeripheralInRange(SERIAL_LOGGER.id, false);
  await services.clock.advanceTime(durationMs);
}

it('tells the widget at first launch that no car has connected', async () => {
  const { services } = await startTestRuntime();

  await services.clock.advanceTime(0);

  expect(getLastSnapshot(services, 'widget')).toMatchObject({ status: 'away', lastConnection: null });
});

it('gives the widget a value for every channel on connecting', async () => {
  const { services } = await startLiveApp();

  const { values } = getLastSnapshot(services, 'widget').lastConnection;

  expect(Object.values(values).map(({ state }) => state)).toEqual(Array(6).fill('normal'));
});

describe.each(['watch', 'liveActivity', 'ongoingNotification'])('the %s with timers frozen', (kind) => {
  async function startSuspendedApp() {
    const { services } = await startLiveApp();
    services.appLifecycle.setInForeground(false);
    services.clock.setTimersFrozen(true);
    return services;
  }

  it('follows the frames', async () => {
    const services = await startSuspendedApp();

    await sendOilTemp(services, 101, 6_000);

    expect(getLastSnapshot(services, kind).values.oilTemp.text).toBe('101');
  });

  it('shows an alert as soon as it fires', async () => {
    const services = await startSuspendedApp();

    await sendOilTemp(services, 122, 2_400);

    expect(getLastSnapshot(services, kind)).toMatchObject({
      alertText: 'Oil too hot',
      values: { oilTemp: { state: 'alert' } },
    });
  });

  it('drops a channel that stops while the others go on', async () => {
    const services = await startSuspendedApp();

    await sendOilTemp(services, null, 3_400);

    expect(getLastSnapshot(services, kind).values).toMatchObject({
      oilTemp: { state: 'absent' },
      rpm: { state: 'normal' },
    });
  });

  it('shows no value after a disconnect', async () => {
    const services = await startSuspendedApp();

    await disconnectCar(services);

    expect(getLastSnapshot(services, kind)).toMatchObject({
      status: 'lost',
      values: { rpm: { state: 'absent' } },
    });
  });
});

it('tells the Live Activity when the car has stayed away for 30 minutes', async () => {
  const { services } = await startLiveApp();

  await disconnectCar(services, 1_801_000);

  expect(getLastSnapshot(services, 'liveActivity').status).toBe('away');
});

it('requests one haptic for one alert', async () => {
  const showSnapshot = jest.fn();
  const { services } = await startLiveApp({ showSnapshot });

  await sendOilTemp(services, 122, 20_000);

  const signalIds = showSnapshot.mock.calls.flatMap(([snapshot]) => snapshot.recentSignalIds);
  expect(new Set(signalIds).size).toBe(1);
});

it('stops repeating a signal after 5 s', async () => {
  const { services } = await startLiveApp();

  await sendOilTemp(services, 122, 8_000);

  expect(getLastSnapshot(services, 'watch')).toMatchObject({ alertText: 'Oil too hot', recentSignalIds: [] });
});

it("responds to the watch's request with no frames and no timers", async () => {
  const requests = createEventChannel();
  const { services } = await startLiveApp({ subscribeToRequests: requests.subscribe });
  services.clock.setTimersFrozen(true);
  await disconnectCar(services, 60_000);

  requests.emitEvent();

  expect(getLastSnapshot(services, 'watch').capturedAt).toBe(services.clock.getEpochMs());
});

it('gives the Live Activity the start time of the recording', async () => {
  const { services, runtime } = await startLiveApp();
  const startedAt = services.clock.getEpochMs();

  runtime.recorder.startRecording();
  await services.clock.advanceTime(7_300);

  expect(getLastSnapshot(services, 'liveActivity').recordingStartedAt).toBe(startedAt);
});

it('updates the widget when a recording stops', async () => {
  const { services, runtime } = await startLiveApp();
  runtime.recorder.startRecording();
  await services.clock.advanceTime(1_000);
  await sendOilTemp(services, 108, 5_000);

  await runtime.recorder.stopRecording();
  await services.clock.advanceTime(200);

  expect(getLastSnapshot(services, 'widget').lastConnection.values.oilTemp.text).toBe('108');
});

it('keeps the last values when frames stop without a disconnect event', async () => {
  const { services } = await startLiveApp();
  await sendOilTemp(services, 103, 1_000);

  services.ecuSimulator.store.setState({ isSendingFrames: false });
  await services.clock.advanceTime(5_000);

  expect(getLastSnapshot(services, 'widget').lastConnection).toMatchObject({
    isOngoing: false,
    values: { oilTemp: { text: '103' } },
  });
});

it('keeps the last values across a restart', async () => {
  const { services } = await startLiveApp();
  await sendOilTemp(services, 99, 1_000);
  await disconnectCar(services);

  const restarted = await startTestRuntime({
    services: createNodeServices({ sqlDatabase: services.sqlDatabase }),
  });
  await restarted.services.clock.advanceTime(0);

  expect(getLastSnapshot(restarted.services, 'widget').lastConnection.values.oilTemp.text).toBe('99');
});

it("converts the widget's last values when the units change", async () => {
  const { services, runtime } = await startLiveApp();
  await disconnectCar(services);

  await runtime.preferences.updatePreferences({ units: IMPERIAL_UNITS });

  expect(getLastSnapshot(services, 'widget').lastConnection.values.oilTemp).toMatchObject({
    text: '205',
    unit: '°F',
  });
});

it("follows the name of the interface's vehicle", async () => {
  const { services, runtime } = await startLiveApp();
  const vehicle = {
    id: 'vehicle-1',
    ownerId: null,
    name: 'S15',
    make: null,
    model: null,
    year: null,
    createdAt: 1,
  };
  await runtime.vehicleRepository.createVehicle(vehicle, SERIAL_LOGGER.id);
  await services.clock.advanceTime(200);

  await runtime.vehicleRepository.updateVehicle(vehicle.id, { ...vehicle, name: 'Silvia S15' }, 2);
  await services.clock.advanceTime(200);

  expect(getLastSnapshot(services, 'widget').title).toBe('Silvia S15');
});

function throwError() {
  throw new Error('watch session is not activated');
}

it.each([
  ['throws', { showSnapshot: throwError }],
  ['rejects', { showSnapshot: async () => throwError() }],
  ['never settles', { showSnapshot: () => new Promise(() => undefined) }],
  ['cannot be subscribed to', { subscribeToRequests: throwError }],
])(
  'keeps the dashboard, the recorder and other displays working when one %s',
  async (_failure, watchOverrides) => {
    const { services, runtime } = await startLiveApp(watchOverrides);

    runtime.recorder.startRecording();
    await sendOilTemp(services, 101, 10_000);

    expect(runtime.liveGauges.store.getState().gauges.oilTemp.value).toBe(101);
    expect(runtime.recorder.store.getState().sampleCount).toBeGreaterThanOrEqual(100);
    expect(getLastSnapshot(services, 'liveActivity').values.oilTemp.text).toBe('101');
  },
);
