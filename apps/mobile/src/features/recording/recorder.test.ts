import { SERIAL_LOGGER } from '../../../dev/fakes/fakePeripherals';
import { storeVehicle } from '../../../test/data/storeVehicle';
import { MINUTE_MS, startRecordedDrive, startRecordingFixture } from '../../../test/runtime/recordingFixture';
import { rememberInterface } from '../../../test/runtime/rememberInterface';

const IDLE = { rpm: 900 };

describe('Record and Stop', () => {
  it('stores a complete drive with its totals', async () => {
    const app = await startRecordedDrive();

    await app.sendReadings({ rpm: 3_450, oilTemp: 98 }, 30_000);
    const id = await app.stopRecording();

    expect(await app.listDrives()).toMatchObject([
      {
        id,
        name: 'Afternoon drive',
        state: 'complete',
        sampleCount: 301,
        startedAt: Date.parse('2027-01-08T14:20:00Z'),
        endedAt: Date.parse('2027-01-08T14:20:30.1Z'),
        summary: { maxRpm: 3_450, maxOilTemp: 98 },
      },
    ]);
  });

  it('publishes its progress once a second', async () => {
    const app = await startRecordedDrive();
    const progress = [];
    app.runtime.recorder.store.subscribe(({ elapsedMs, sampleCount }) =>
      progress.push([elapsedMs, sampleCount]),
    );

    await app.sendReadings(IDLE, 2_500, 10);

    expect(progress).toEqual([
      [1_000, 10],
      [2_000, 20],
    ]);
  });

  it('catches up when the app resumes', async () => {
    const app = await startRecordedDrive();
    app.clock.setTimersFrozen(true);
    await app.clock.advanceTime(42_000);

    app.services.appLifecycle.setInForeground(true);

    expect(app.getRecorderState().elapsedMs).toBe(42_000);
  });

  it('ignores Record while it is recording', async () => {
    const app = await startRecordedDrive();
    const { driveId } = app.getRecorderState();

    await app.startRecording();

    expect(await app.stopRecording()).toBe(driveId);
  });

  it('ignores Stop while it is idle', async () => {
    const app = await startRecordingFixture();

    expect(await app.stopRecording()).toBeNull();
  });

  it("assigns the interface's vehicle", async () => {
    const app = await startRecordingFixture();
    const vehicleId = await storeVehicle(app, { name: 'Silvia' });
    await rememberInterface(app);
    await app.runtime.interfaceRepository.assignVehicle(SERIAL_LOGGER.id, vehicleId);
    await app.clock.advanceTime(0);

    await app.startRecording();
    await app.stopRecording();

    expect(await app.listDrives()).toMatchObject([{ vehicleName: 'Silvia' }]);
  });

  it('gives the drive to the signed-in user', async () => {
    const app = await startRecordedDrive({
      preferences: { account: { id: 'user-1', email: 'a@example.com' } },
    });

    await app.stopRecording();

    expect(await app.listDrives()).toMatchObject([{ ownerId: 'user-1' }]);
  });
});

describe('10 minutes without activity', () => {
  async function recordUntilSilence(options) {
    const app = await startRecordedDrive(options);
    await app.sendReadings(IDLE, 5_000);
    return app;
  }

  it('keeps recording through a shorter silence', async () => {
    const app = await recordUntilSilence();

    await app.clock.advanceTime(10 * MINUTE_MS - 1_000);

    expect(app.getRecorderState().status).toBe('recording');
  });

  it('leaves Record on, as waiting', async () => {
    const app = await recordUntilSilence();

    await app.clock.advanceTime(10 * MINUTE_MS);

    expect(app.getRecorderState()).toMatchObject({ status: 'waiting', driveId: null });
  });

  it('completes the drive without its empty tail', async () => {
    const app = await recordUntilSilence();

    await app.clock.advanceTime(10 * MINUTE_MS);

    const [drive] = await app.listDrives();
    expect(await app.readColumn(drive.id, 'rpm')).toEqual(new Array(50).fill(900));
  });

  it('deletes the stored chunks of the empty tail', async () => {
    const app = await recordUntilSilence();

    await app.clock.advanceTime(10 * MINUTE_MS);

    expect(await app.runtime.database.selectRows('SELECT chunk_index FROM drive_samples')).toEqual([
      { chunk_index: 0 },
    ]);
  });

  it.each([false, true])(
    'starts a new drive at the next frame (timers frozen: %s)',
    async (areTimersFrozen) => {
      const app = await recordUntilSilence();
      app.clock.setTimersFrozen(areTimersFrozen);
      await app.clock.advanceTime(15 * MINUTE_MS);

      await app.sendReadings(IDLE, 2_000);
      await app.stopRecording();

      expect(await app.listDrives()).toMatchObject([{ sampleCount: 50 }, { sampleCount: 21 }]);
    },
  );

  it('starts no drive after a Stop while waiting', async () => {
    const app = await recordUntilSilence();
    await app.clock.advanceTime(10 * MINUTE_MS);

    await app.stopRecording();
    await app.sendReadings(IDLE, 1_000);

    expect(app.getRecorderState().status).toBe('idle');
  });

  it('keeps a drive that never received a frame', async () => {
    const app = await startRecordedDrive();

    await app.clock.advanceTime(10 * MINUTE_MS);

    expect(await app.listDrives()).toMatchObject([{ state: 'complete', sampleCount: 1 }]);
  });

  it.each([
    { motion: 'moves', degreesPerMinute: 0.01, expectedStatus: 'recording' },
    { motion: 'only drifts', degreesPerMinute: 0.000_01, expectedStatus: 'waiting' },
  ])('is $expectedStatus when the GPS position $motion', async ({ degreesPerMinute, expectedStatus }) => {
    const app = await recordUntilSilence({ preferences: { gpsEnabled: true } });

    for (let minute = 0; minute < 12; minute += 1) {
      app.emitFix({ lat: 52 + minute * degreesPerMinute });
      await app.clock.advanceTime(MINUTE_MS);
    }

    expect(app.getRecorderState().status).toBe(expectedStatus);
  });
});

describe('the 4 h limit', () => {
  it('continues in a new drive, and loses and repeats no sample', async () => {
    const app = await startRecordedDrive();
    await app.sendReadings(IDLE, 239 * MINUTE_MS, MINUTE_MS);

    await app.sendReadings((index) => ({ rpm: index }), MINUTE_MS + 300);
    await app.stopRecording();

    const [first, second] = await app.listDrives();
    expect(first).toMatchObject({ sampleCount: 144_000, endedAt: second.startedAt });
    expect((await app.readColumn(first.id, 'rpm')).slice(-2)).toEqual([598, 599]);
    expect(await app.readColumn(second.id, 'rpm')).toEqual([600, 601, 602, 602]);
  });

  it('stays in the recording status, so that GPS is not restarted', async () => {
    const app = await startRecordedDrive();
    const statuses = new Set();
    app.runtime.recorder.store.subscribe(({ status }) => statuses.add(status));

    await app.sendReadings(IDLE, 241 * MINUTE_MS, MINUTE_MS);

    expect([...statuses]).toEqual(['recording']);
  });

  it('starts no empty drive when the final silence spans the limit', async () => {
    const app = await startRecordedDrive();
    await app.sendReadings(IDLE, 236 * MINUTE_MS, MINUTE_MS);

    await app.clock.advanceTime(10 * MINUTE_MS);

    expect(await app.listDrives()).toMatchObject([{ sampleCount: 141_001 }]);
  });
});
