import { changeRuleSettings, DEFAULT_ALERT_SETTINGS } from '@engine-telemetry/core/alerts/alertSettings';
import { IMPERIAL_UNITS } from '@engine-telemetry/core/telemetry/units';

import { createNodeServices } from '../../../dev/nodeServices';
import { getNotificationTitles, isAlarmPlaying, readAlertEvents } from '../../../test/runtime/alertRecords';
import { setDatabaseReadOnly } from '../../../test/runtime/setDatabaseReadOnly';
import { startLiveRuntime } from '../../../test/runtime/startLiveRuntime';

async function startWithOilAlert(options) {
  const app = await startLiveRuntime(options);
  await app.sendValues({ oilTemp: 165 }, 3_000);
  return app;
}

function createServicesWithNotifications(status) {
  const services = createNodeServices();
  services.notifier.permissionStore.setState({ status });
  return services;
}

describe('a firing', () => {
  it('stores oil at 165 °C, which is beyond the gauge scale', async () => {
    expect(await readAlertEvents(await startWithOilAlert())).toEqual([
      { channel: 'oilTemp', value: 165, threshold: 120 },
    ]);
  });

  it("notifies in the user's units", async () => {
    const app = await startWithOilAlert({ preferences: { units: IMPERIAL_UNITS } });

    expect(app.services.notifier.store.getState().notifications).toEqual([
      { title: 'Oil too hot: 329 °F', body: 'Ease off and let the engine cool. Your limit is 248 °F.' },
    ]);
  });

  it('is stored when notifications are denied', async () => {
    const app = await startWithOilAlert({ services: createServicesWithNotifications('denied') });

    expect(await readAlertEvents(app)).toHaveLength(1);
  });

  it('notifies when the database cannot be written', async () => {
    const app = await startLiveRuntime();
    await setDatabaseReadOnly(app.services, true);

    await app.sendValues({ coolantTemp: 110 }, 3_000);

    expect(getNotificationTitles(app)).toEqual(['Coolant too hot: 110 °C']);
  });

  it('notifies while timers are frozen', async () => {
    const app = await startLiveRuntime();
    app.services.clock.setTimersFrozen(true);

    await app.sendValues({ battery: 11, rpm: 2_000 }, 4_000);

    expect(getNotificationTitles(app)).toEqual(['Low voltage: 11.0 V']);
  });

  it('is timed from the start of the drive that is being recorded', async () => {
    const { runtime, sendValues } = await startLiveRuntime();
    runtime.recorder.startRecording();
    await sendValues({ oilTemp: 100 }, 10_000);
    await sendValues({ oilTemp: 121 }, 3_000);

    const [event] = await runtime.alertEventRepository.listAlertEvents(
      await runtime.recorder.stopRecording(),
    );

    expect(Math.floor(event.elapsedMs / 1_000)).toBe(12);
  });
});

describe('a changed setting', () => {
  it('applies a lower threshold without a restart', async () => {
    const app = await startLiveRuntime();
    const alertSettings = changeRuleSettings(DEFAULT_ALERT_SETTINGS, 'oilTemp', { threshold: 110 });
    await app.runtime.preferences.updatePreferences({ alertSettings });

    await app.sendValues({ oilTemp: 110 }, 3_000);

    expect(await readAlertEvents(app)).toEqual([{ channel: 'oilTemp', value: 110, threshold: 110 }]);
  });

  it('applies a wider hysteresis to an active alert', async () => {
    const app = await startWithOilAlert();
    const alertSettings = { ...DEFAULT_ALERT_SETTINGS, hysteresisC: 10 };
    await app.runtime.preferences.updatePreferences({ alertSettings });

    await app.sendValues({ oilTemp: 110 }, 3_000);

    expect(app.runtime.alertMonitor.store.getState().activeAlerts).toHaveLength(1);
  });

  it('clears the active alerts of an interface that is forgotten', async () => {
    const { runtime, services } = await startWithOilAlert();

    await runtime.interfaceRepository.forgetInterface(
      runtime.connection.store.getState().rememberedInterface.id,
    );
    await services.clock.advanceTime(0);

    expect(runtime.alertMonitor.store.getState().activeAlerts).toEqual([]);
  });
});

describe('the low oil pressure rule', () => {
  const NO_PRESSURE = { oilPress: 0, rpm: 5_000 };

  it('never fires in a car without the sensor', async () => {
    const app = await startLiveRuntime({ channelOverrides: NO_PRESSURE });

    await app.sendValues(NO_PRESSURE, 10_000);

    expect(getNotificationTitles(app)).toEqual([]);
  });

  it('stays armed after a restart once the interface has reported pressure', async () => {
    const firstLaunch = await startLiveRuntime({ channelOverrides: { oilPress: 4 } });
    const services = createNodeServices({ sqlDatabase: firstLaunch.services.sqlDatabase });
    const app = await startLiveRuntime({ services, channelOverrides: NO_PRESSURE });

    await app.sendValues(NO_PRESSURE, 1_000);

    expect(getNotificationTitles(app)).toEqual(['Low oil pressure: 0.0 bar']);
  });
});

describe('the alarm', () => {
  it('keeps playing while the alert lasts', async () => {
    const app = await startWithOilAlert();

    await app.sendValues({ oilTemp: 118 }, 30_000);

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it.each([
    ['the alert clears', (app) => app.sendValues({ oilTemp: 116 }, 500)],
    ['the data stops', (app) => app.stopFrames(4_000)],
    ['its channel stops', (app) => app.sendValues({ oilTemp: null }, 4_000)],
    [
      'its switch is turned off',
      (app) => app.runtime.preferences.updatePreferences({ alarmToneEnabled: false }),
    ],
  ])('stops when %s', async (_cause, applyCause) => {
    const app = await startWithOilAlert();

    await applyCause(app);

    expect(isAlarmPlaying(app)).toBe(false);
  });

  it('resumes after the system has paused it', async () => {
    const app = await startWithOilAlert();
    app.services.alarmPlayer.store.setState({ isPlaying: false });

    await app.sendValues({ oilTemp: 125 }, 3_000);

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('does not resume after it was silenced', async () => {
    const app = await startWithOilAlert();
    app.runtime.alarm.silenceAlarm();

    await app.sendValues({ oilTemp: 125 }, 10_000);

    expect(isAlarmPlaying(app)).toBe(false);
  });

  it('plays again for another alert after it was silenced', async () => {
    const app = await startWithOilAlert();
    app.runtime.alarm.silenceAlarm();

    await app.sendValues({ coolantTemp: 110 }, 3_000);

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('does not start while its switch is off', async () => {
    expect(isAlarmPlaying(await startWithOilAlert({ preferences: { alarmToneEnabled: false } }))).toBe(false);
  });
});

describe('the data loss warning', () => {
  it.each([
    [80, ['Engine data has stopped']],
    [0, []],
  ])('at %d km/h sends %j', async (speed, expectedTitles) => {
    const app = await startLiveRuntime({ channelOverrides: { speed } });

    await app.stopFrames(60_000);

    expect(getNotificationTitles(app)).toEqual(expectedTitles);
  });

  it.each([
    [5_000, 1],
    [70_000, 2],
  ])('with %d ms of data between two losses is sent %d times', async (liveDurationMs, expectedCount) => {
    const app = await startLiveRuntime({ channelOverrides: { speed: 80 } });

    await app.stopFrames(4_000);
    await app.sendValues({ speed: 80 }, liveDurationMs);
    await app.stopFrames(4_000);

    expect(getNotificationTitles(app)).toHaveLength(expectedCount);
  });
});

describe('a test alert', () => {
  it('stores no event', async () => {
    const app = await startLiveRuntime();

    app.runtime.testAlert.sendTestAlert();

    expect(await readAlertEvents(app)).toEqual([]);
  });

  it.each([
    [4_999, true],
    [5_000, false],
  ])('after %d ms plays the alarm: %s', async (durationMs, expected) => {
    const app = await startLiveRuntime();

    app.runtime.testAlert.sendTestAlert();
    await app.services.clock.advanceTime(durationMs);

    expect(isAlarmPlaying(app)).toBe(expected);
  });
});

it('requests notification permission when data first arrives', async () => {
  const { services } = await startLiveRuntime({ services: createServicesWithNotifications('undetermined') });

  expect(await services.notifier.getPermissionStatus()).toBe('granted');
});
