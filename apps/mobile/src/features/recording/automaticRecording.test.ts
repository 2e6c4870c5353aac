import { MINUTE_MS, startRecordingFixture } from '../../../test/runtime/recordingFixture';

const RUNNING = { rpm: 900 };
const STOPPED = { rpm: 0 };

async function startWithReadings(readings) {
  const app = await startRecordingFixture({ preferences: { automaticRecordingEnabled: true } });
  await app.sendReadings(readings, 5_000);
  return app;
}

describe('Record automatically', () => {
  it('is off by default', async () => {
    const app = await startRecordingFixture();

    await app.sendReadings(RUNNING, 5_000);

    expect(app.getRecorderState().status).toBe('idle');
  });

  it.each([
    { rpm: 0, expectedStatus: 'idle' },
    { rpm: 250, expectedStatus: 'idle' },
    { rpm: 700, expectedStatus: 'recording' },
  ])('is $expectedStatus at $rpm rpm', async ({ rpm, expectedStatus }) => {
    const app = await startWithReadings({ rpm });

    expect(app.getRecorderState().status).toBe(expectedStatus);
  });

  it('starts when it is switched on with the engine running', async () => {
    const app = await startRecordingFixture();
    await app.sendReadings(RUNNING, 1_000);

    await app.runtime.preferences.updatePreferences({ automaticRecordingEnabled: true });
    await app.sendReadings(RUNNING, 100);

    expect(app.getRecorderState().status).toBe('recording');
  });

  it('completes the drive 2 minutes after the engine stops', async () => {
    const app = await startWithReadings(RUNNING);

    await app.sendReadings(STOPPED, 3 * MINUTE_MS);

    expect(await app.listDrives()).toMatchObject([{ state: 'complete', sampleCount: 1_249 }]);
  });

  it('completes the drive, without its empty tail, 2 minutes after the data stops', async () => {
    const app = await startWithReadings(RUNNING);

    await app.clock.advanceTime(2 * MINUTE_MS);

    expect(await app.listDrives()).toMatchObject([{ state: 'complete', sampleCount: 50 }]);
  });

  it('continues the drive after a shorter stop', async () => {
    const app = await startWithReadings(RUNNING);
    const { driveId } = app.getRecorderState();

    await app.sendReadings(STOPPED, 2 * MINUTE_MS - 1_000);
    await app.sendReadings(RUNNING, 5_000);

    expect(app.getRecorderState().driveId).toBe(driveId);
  });

  it('separates two runs when no timer ran between them', async () => {
    const app = await startWithReadings(RUNNING);
    app.clock.setTimersFrozen(true);
    await app.clock.advanceTime(5 * MINUTE_MS);

    await app.sendReadings(RUNNING, 2_000);
    await app.stopRecording();

    expect(await app.listDrives()).toMatchObject([{ sampleCount: 50 }, { sampleCount: 21 }]);
  });

  it('does not complete a drive that the driver started', async () => {
    const app = await startWithReadings(STOPPED);
    await app.startRecording();

    await app.sendReadings(RUNNING, 5_000);
    await app.sendReadings(STOPPED, 3 * MINUTE_MS);

    expect(app.getRecorderState().status).toBe('recording');
  });
});

describe('after a manual Stop', () => {
  it.each([
    { event: 'more running', readings: RUNNING, durationMs: 3 * MINUTE_MS, expectedStatus: 'idle' },
    { event: 'a near stall', readings: { rpm: 400 }, durationMs: 500, expectedStatus: 'idle' },
    { event: 'a short dropout', readings: {}, durationMs: 20_000, expectedStatus: 'idle' },
    { event: 'an engine restart', readings: STOPPED, durationMs: 500, expectedStatus: 'recording' },
    {
      event: 'key-off with no 0 rpm frame',
      readings: {},
      durationMs: 3 * MINUTE_MS,
      expectedStatus: 'recording',
    },
  ])('the recorder is $expectedStatus following $event', async ({ readings, durationMs, expectedStatus }) => {
    const app = await startWithReadings(RUNNING);
    await app.stopRecording();

    await app.sendReadings(readings, durationMs);
    await app.sendReadings(RUNNING, 1_000);

    expect(app.getRecorderState().status).toBe(expectedStatus);
  });
});
