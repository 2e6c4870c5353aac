import { SERIAL_LOGGER } from '../../dev/fakes/fakePeripherals';
import { getNotificationTitles } from '../runtime/alertRecords';
import { connectSimulator } from '../runtime/connectSimulator';
import { MINUTE_MS, startRecordingFixture } from '../runtime/recordingFixture';

describe('a suspended app that records for 20 minutes and disconnects once', () => {
  let app;
  let driveId;

  beforeAll(async () => {
    app = await startRecordingFixture();
    const { appLifecycle, bluetoothAdapter, clock, ecuSimulator } = app.services;
    await connectSimulator(app);
    await app.startRecording();
    appLifecycle.setInForeground(false);
    clock.setTimersFrozen(true);

    await clock.advanceTime(5 * MINUTE_MS);
    bluetoothAdapter.setPeripheralInRange(SERIAL_LOGGER.id, false);
    await clock.advanceTime(MINUTE_MS);
    bluetoothAdapter.setPeripheralInRange(SERIAL_LOGGER.id, true);
    await clock.advanceTime(9 * MINUTE_MS);
    ecuSimulator.overrideChannels({ oilTemp: 125 });
    await clock.advanceTime(5 * MINUTE_MS);
    driveId = await app.stopRecording();
  });

  it('produces one drive with a sample for every 100 ms', async () => {
    expect(await app.listDrives()).toMatchObject([{ state: 'complete', sampleCount: 12_001 }]);
  });

  it('produces one gap, from a second after the disconnect until the reconnect', async () => {
    const { highlights } = await app.runtime.driveRepository.readOverview(driveId);

    expect(highlights.filter(({ kind }) => kind === 'dataGap')).toMatchObject([
      { startMs: expect.closeTo(301_000, -3), endMs: expect.closeTo(360_000, -3) },
    ]);
  });

  it('produces one alert event, 2 s after the oil became too hot', async () => {
    expect(await app.runtime.alertEventRepository.listAlertEvents(driveId)).toMatchObject([
      { channel: 'oilTemp', value: 125, elapsedMs: expect.closeTo(902_000, -3) },
    ]);
  });

  it('produces one notification', () => {
    expect(getNotificationTitles(app)).toEqual(['Oil too hot: 125 °C']);
  });
});
