import { readAlertEvents } from '../../../test/runtime/alertRecords';
import { MINUTE_MS, startRecordedDrive, startRecordingFixture } from '../../../test/runtime/recordingFixture';
import { setDatabaseReadOnly } from '../../../test/runtime/setDatabaseReadOnly';

const HOT_OIL = { oilTemp: 125 };

async function stopAndReadHighlights(app) {
  const { highlights } = await app.runtime.driveRepository.readOverview(await app.stopRecording());
  return highlights;
}

it('stores the event of an alert that fired while writes were failing', async () => {
  const app = await startRecordedDrive();
  await setDatabaseReadOnly(app.services, true);
  await app.sendReadings(HOT_OIL, 3_000);
  await setDatabaseReadOnly(app.services, false);

  const driveId = await app.stopRecording();

  expect(await app.runtime.alertEventRepository.listAlertEvents(driveId)).toMatchObject([
    { elapsedMs: 2_000 },
  ]);
});

it('stores an event at once, so that it survives a killed app', async () => {
  const app = await startRecordedDrive();
  await app.sendReadings(HOT_OIL, 2_100);

  const restartedApp = await app.restartApp();

  expect(await restartedApp.listDrives()).toMatchObject([{ summary: { alertCount: 1 } }]);
});

describe('an alert that fired before Record', () => {
  async function startRecordingAfterAlert() {
    const app = await startRecordingFixture();
    await app.sendReadings(HOT_OIL, 3_000);
    await app.startRecording();
    return app;
  }

  it('is a highlight of the drive in which it continues', async () => {
    const app = await startRecordingAfterAlert();

    await app.sendReadings({ oilTemp: 123 }, 5_000);

    expect(await stopAndReadHighlights(app)).toMatchObject([
      { kind: 'alert', startMs: 0, endMs: 5_100, worstValue: 123 },
    ]);
  });

  it('is no highlight of a drive that stays below the threshold', async () => {
    const app = await startRecordingAfterAlert();

    await app.sendReadings({ oilTemp: 118 }, 5_000);

    expect(await stopAndReadHighlights(app)).toEqual([]);
  });
});

describe('an alert that spans the 4 h split', () => {
  let app;

  beforeAll(async () => {
    app = await startRecordedDrive();
    await app.sendReadings({ oilTemp: 98 }, 239 * MINUTE_MS, MINUTE_MS);
    await app.sendReadings(HOT_OIL, 2 * MINUTE_MS, 1_000);
    await app.stopRecording();
  });

  it('is counted once in each drive', async () => {
    expect((await app.listDrives()).map(({ summary }) => summary.alertCount)).toEqual([1, 1]);
  });

  it('has one event', async () => {
    expect(await readAlertEvents(app)).toHaveLength(1);
  });
});
