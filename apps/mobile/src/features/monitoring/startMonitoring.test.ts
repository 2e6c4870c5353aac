import { JSON_LOGGER } from '../../../dev/fakes/fakePeripherals';
import { encodeJsonFrame } from '../../../dev/jsonProfile';
import { connectSimulator } from '../../../test/runtime/connectSimulator';
import { startTestRuntime } from '../../../test/runtime/startTestRuntime';

const REPORT_INTERVAL_MS = 300_000;

async function startLiveApp(preferences = {}) {
  const app = await startTestRuntime({ preferences });
  await connectSimulator(app, {}, JSON_LOGGER);
  return {
    ...app.services,
    preferences: app.runtime.preferences,
    getMetrics: app.services.metricsReporter.store.getState,
  };
}

it.each([true, false])(
  'runs the reporter from launch only if monitoringEnabled (%s)',
  async (monitoringEnabled) => {
    const { getMetrics } = await startLiveApp({ monitoringEnabled });

    expect(getMetrics().isReporting).toBe(monitoringEnabled);
  },
);

it.each([true, false])('follows the switch when it changes to %s', async (monitoringEnabled) => {
  const { getMetrics, preferences } = await startLiveApp({ monitoringEnabled: !monitoringEnabled });

  await preferences.updatePreferences({ monitoringEnabled });

  expect(getMetrics().isReporting).toBe(monitoringEnabled);
});

it('sends the reconnects and decode errors of an interval as one event', async () => {
  const { bluetoothAdapter, clock, getMetrics } = await startLiveApp();
  bluetoothAdapter.emitNotification(JSON_LOGGER.id, encodeJsonFrame({ rpm: 99_000 }));
  bluetoothAdapter.emitNotification(JSON_LOGGER.id, encodeJsonFrame({ oilTemp: 900 }));
  bluetoothAdapter.setPeripheralInRange(JSON_LOGGER.id, false);
  await clock.advanceTime(1_000);
  bluetoothAdapter.setPeripheralInRange(JSON_LOGGER.id, true);

  await clock.advanceTime(REPORT_INTERVAL_MS);

  expect(getMetrics().events).toEqual([
    {
      eventName: 'connectionSummary',
      counts: { connectCount: 2, lossCount: 1, reconnectCount: 1, decodeErrorCount: 2 },
    },
  ]);
});

it('sends no event for an interval in which nothing happened', async () => {
  const { clock, getMetrics } = await startLiveApp();

  await clock.advanceTime(2 * REPORT_INTERVAL_MS);

  expect(getMetrics().events).toHaveLength(1);
});

it('sends the buffered counts when the app leaves the foreground', async () => {
  const { appLifecycle, getMetrics } = await startLiveApp();

  appLifecycle.setInForeground(false);

  expect(getMetrics().events).toMatchObject([{ counts: { connectCount: 1 } }]);
});

it('drops the counts of an interval that ends offline', async () => {
  const { clock, getMetrics, networkMonitor } = await startLiveApp();
  networkMonitor.setOnline(false);
  await clock.advanceTime(REPORT_INTERVAL_MS);

  networkMonitor.setOnline(true);
  await clock.advanceTime(REPORT_INTERVAL_MS);

  expect(getMetrics().events).toEqual([]);
});

it('never sends what happened while the switch was off', async () => {
  const { appLifecycle, getMetrics, preferences } = await startLiveApp({ monitoringEnabled: false });

  await preferences.updatePreferences({ monitoringEnabled: true });
  appLifecycle.setInForeground(false);

  expect(getMetrics().events).toEqual([]);
});
