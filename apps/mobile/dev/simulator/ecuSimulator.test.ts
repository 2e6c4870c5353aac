import { connectSimulator } from '../../test/runtime/connectSimulator';
import { startRecordedDrive } from '../../test/runtime/recordingFixture';
import { JSON_LOGGER } from '../fakes/fakePeripherals';

async function recordSimulator(...simulatorOptions) {
  const app = await startRecordedDrive({ preferences: { gpsEnabled: true } });
  await connectSimulator(app, ...simulatorOptions);
  return {
    ...app,
    simulator: app.services.ecuSimulator,
    getLiveValues: () => app.runtime.telemetry.getValues(app.clock.getMonotonicMs()),
    stopAndReadOverview: async () => app.runtime.driveRepository.readOverview(await app.stopRecording()),
  };
}

it('sends about 384 frames a second in 20-byte notifications', async () => {
  const app = await recordSimulator();
  const byteCounts = [];
  app.services.bluetoothAdapter.subscribeToNotifications(({ bytes }) => byteCounts.push(bytes.length));

  await app.clock.advanceTime(11_000);

  expect(byteCounts).toEqual(new Array(1_050).fill(20));
});

it('sends every channel with no decode error', async () => {
  const app = await recordSimulator();
  app.simulator.store.setState({ mode: 'track' });

  await app.clock.advanceTime(120_000);

  expect(Object.values(app.getLiveValues())).not.toContain(null);
  expect(app.runtime.connection.diagnostics.getSnapshot().decodeErrorCount).toBe(0);
});

it('replaces or omits an overridden channel', async () => {
  const app = await recordSimulator({ oilTemp: 111, rpm: null });

  expect(app.getLiveValues()).toMatchObject({ oilTemp: 111, rpm: null });
});

it('feeds the JSON stand-in', async () => {
  const app = await recordSimulator({ rpm: 3_450 }, JSON_LOGGER);

  expect(app.getLiveValues().rpm).toBe(3_450);
});

it('gives a route while driving', async () => {
  const app = await recordSimulator();
  app.simulator.store.setState({ mode: 'track' });

  await app.clock.advanceTime(30_000);

  expect((await app.stopAndReadOverview()).route).toHaveLength(1);
});

it('raises the oil alert and then the coolant alert when overheating', async () => {
  const app = await recordSimulator();
  app.simulator.store.setState({ isOverheating: true });

  await app.clock.advanceTime(30_000);

  const alertEvents = await app.runtime.alertEventRepository.listAlertEvents(await app.stopRecording());
  expect(alertEvents.map(({ channel }) => channel)).toEqual(['oilTemp', 'coolantTemp']);
});

it('gives a highlight and no alert for the 300 ms oil pressure drop', async () => {
  const app = await recordSimulator();
  app.simulator.store.setState({ mode: 'track' });
  await app.clock.advanceTime(30_000);

  app.simulator.dropOilPressure();
  await app.clock.advanceTime(10_000);

  const { highlights } = await app.stopAndReadOverview();
  expect(highlights.filter(({ kind }) => kind !== 'fullThrottlePull')).toMatchObject([
    { kind: 'oilPressureDip' },
  ]);
});
