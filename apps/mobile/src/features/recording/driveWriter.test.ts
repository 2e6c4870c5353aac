import { setDatabaseFull } from '../../../dev/simulator/setDatabaseFull';
import { getNotificationTitles } from '../../../test/runtime/alertRecords';
import { MINUTE_MS, startRecordedDrive } from '../../../test/runtime/recordingFixture';

const READINGS = { rpm: 3_450, oilTemp: 98, coolantTemp: 88, battery: 13.85, afr: 13.1 };

describe('a killed app', () => {
  it.each([5_000, 5_300, 5_600, 61_500])('loses at most the last second of %i ms', async (durationMs) => {
    const app = await startRecordedDrive();
    await app.sendReadings(READINGS, durationMs);

    const [drive] = await (await app.restartApp()).listDrives();

    expect(drive.sampleCount * 100).toBeGreaterThanOrEqual(durationMs - 1_000);
  });

  it('finds the drive interrupted, with the totals of the stored samples', async () => {
    const app = await startRecordedDrive();
    await app.sendReadings(READINGS, 8_200);

    const restartedApp = await app.restartApp();

    expect(await restartedApp.listDrives()).toMatchObject([
      {
        state: 'interrupted',
        sampleCount: 80,
        endedAt: Date.parse('2027-01-08T14:20:08Z'),
        summary: { maxOilTemp: 98 },
      },
    ]);
  });

  it('keeps a drive that has no stored sample', async () => {
    const app = await startRecordedDrive();

    const restartedApp = await app.restartApp();

    expect(await restartedApp.listDrives()).toMatchObject([{ state: 'interrupted', sampleCount: 0 }]);
  });

  it('keeps the chunks before a damaged last one', async () => {
    const app = await startRecordedDrive();
    await app.sendReadings(READINGS, 65_000);
    await app.services.sqlDatabase.runStatement("UPDATE drive_samples SET chunk = '{' WHERE chunk_index = 1");

    const restartedApp = await app.restartApp();

    expect(await restartedApp.listDrives()).toMatchObject([{ state: 'interrupted', sampleCount: 600 }]);
  });

  it('keeps no empty tail when it is killed while the totals are computed', async () => {
    const app = await startRecordedDrive();
    await app.sendReadings(READINGS, 5_000);
    app.clock.yieldToEventLoop = () => new Promise(() => undefined);
    await app.clock.advanceTime(10 * MINUTE_MS);

    const restartedApp = await app.restartApp();

    expect(await restartedApp.listDrives()).toMatchObject([{ state: 'interrupted', sampleCount: 50 }]);
  });

  it('leaves no short chunk before another when a slow write spans their boundary', async () => {
    const app = await startRecordedDrive();
    await app.sendReadings(READINGS, 59_000);
    const { saveChunk } = app.runtime.recordingRepository;
    jest.spyOn(app.runtime.recordingRepository, 'saveChunk').mockImplementationOnce(async (...args) => {
      await saveChunk(...args);
      await new Promise<void>((resolve) => app.clock.startTimeout(resolve, 1_000));
    });
    await app.sendReadings(READINGS, 1_200);

    const restartedApp = await app.restartApp();

    expect(await restartedApp.listDrives()).toMatchObject([{ sampleCount: 592 }]);
  });
});

describe('full storage', () => {
  async function recordUntilWritesFail() {
    const app = await startRecordedDrive();
    await app.sendReadings(READINGS, MINUTE_MS + 1_000);
    await setDatabaseFull(app.runtime.database, true);
    await app.sendReadings(READINGS, 2 * MINUTE_MS);
    return app;
  }

  it('shows the failure and keeps recording', async () => {
    const app = await recordUntilWritesFail();

    expect(app.getRecorderState()).toMatchObject({ status: 'recording', hasWriteError: true });
  });

  it('reports consecutive failures once', async () => {
    const app = await recordUntilWritesFail();

    expect(app.services.reportedErrors).toMatchObject([
      { operation: 'writeDrive', error: { code: 'SQLITE_FULL' } },
    ]);
  });

  it('does not stop alerts', async () => {
    const app = await recordUntilWritesFail();

    await app.sendReadings({ oilTemp: 125 }, 3_000);

    expect(getNotificationTitles(app)).toEqual(['Oil too hot: 125 °C']);
  });

  it('leaves the earlier samples readable', async () => {
    const app = await recordUntilWritesFail();
    const readChunks = app.runtime.driveRepository.createChunkReader(app.getRecorderState().driveId);

    expect(await readChunks(0, 1)).toMatchObject([{ sampleCount: 600 }]);
  });

  it('clears the failure once there is space', async () => {
    const app = await recordUntilWritesFail();

    await setDatabaseFull(app.runtime.database, false);
    await app.sendReadings(READINGS, 1_000);

    expect(app.getRecorderState().hasWriteError).toBe(false);
  });

  it('resolves Stop with null', async () => {
    const app = await recordUntilWritesFail();

    expect(await app.stopRecording()).toBeNull();
  });

  it('stores every sample of a stopped drive once there is space', async () => {
    const app = await recordUntilWritesFail();
    await app.stopRecording();

    await setDatabaseFull(app.runtime.database, false);
    await app.clock.advanceTime(5_000);

    const [drive] = await app.listDrives();
    expect(await app.readColumn(drive.id, 'rpm')).toEqual(new Array(1_811).fill(3_450));
  });
});

describe('write cost', () => {
  it('writes only the current chunk, however long the drive is', async () => {
    const app = await startRecordedDrive();
    await app.sendReadings(READINGS, 3 * MINUTE_MS + 5_000);
    const saveChunk = jest.spyOn(app.runtime.recordingRepository, 'saveChunk');

    await app.sendReadings(READINGS, 2_400);

    expect(saveChunk.mock.calls.map(([, chunkIndex]) => chunkIndex)).toEqual([3, 3, 3]);
  });
});
