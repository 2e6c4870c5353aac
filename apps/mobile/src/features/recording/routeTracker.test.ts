import { createNodeServices } from '../../../dev/nodeServices';
import { MINUTE_MS, startRecordedDrive, startRecordingFixture } from '../../../test/runtime/recordingFixture';

const WITH_GPS = { preferences: { gpsEnabled: true } };

const getStatus = (app) => app.runtime.routeTracker.store.getState().status;
const isUpdating = (app) => app.services.locationProvider.store.getState().isUpdating;

/** Returns `[sampleIndex, lat]` for each sample that has a fix. */
async function stopAndReadFixes(app) {
  const latitudes = await app.stopAndReadColumn('lat');
  return [...latitudes.entries()].filter(([, lat]) => lat !== null);
}

describe('fixes', () => {
  it.each([
    { elapsedMs: 1_240, expectedIndex: 12 },
    { elapsedMs: 1_260, expectedIndex: 13 },
  ])('attaches a fix at $elapsedMs ms to sample $expectedIndex', async ({ elapsedMs, expectedIndex }) => {
    const app = await startRecordedDrive(WITH_GPS);
    await app.clock.advanceTime(elapsedMs);

    app.emitFix({ lat: 52.1 });
    await app.clock.advanceTime(1_000);

    expect(await stopAndReadFixes(app)).toEqual([[expectedIndex, 52.1]]);
  });

  it('keeps one fix a second from a faster receiver', async () => {
    const app = await startRecordedDrive(WITH_GPS);

    for (let index = 0; index < 25; index += 1) {
      app.emitFix({ lat: index });
      await app.clock.advanceTime(100);
    }

    expect(await stopAndReadFixes(app)).toEqual([
      [0, 0],
      [10, 10],
      [20, 20],
    ]);
  });

  it('keeps every fix of a 1 Hz receiver that jitters around a whole second', async () => {
    const app = await startRecordedDrive(WITH_GPS);
    await app.clock.advanceTime(960);

    app.emitFix({ lat: 1 });
    await app.clock.advanceTime(980);
    app.emitFix({ lat: 2 });

    expect(await stopAndReadFixes(app)).toEqual([
      [10, 1],
      [19, 2],
    ]);
  });

  it('places a late batch by its timestamps, in chunks that are already written too', async () => {
    const app = await startRecordedDrive(WITH_GPS);
    await app.sendReadings({ rpm: 900 }, 130_000);

    app.emitFix({ lat: 52.1, ageMs: 125_000 });
    app.emitFix({ lat: 52.2, ageMs: 60_000 });
    app.emitFix({ lat: 52.3, ageMs: 2_000 });

    expect(await stopAndReadFixes(app)).toEqual([
      [50, 52.1],
      [700, 52.2],
      [1_280, 52.3],
    ]);
  });

  it('places a fix correctly after the system clock has changed', async () => {
    const app = await startRecordedDrive(WITH_GPS);
    app.clock.shiftEpoch(-3_600_000);
    await app.clock.advanceTime(3_000);

    app.emitFix({ lat: 52.1, ageMs: 500 });

    expect(await stopAndReadFixes(app)).toEqual([[25, 52.1]]);
  });

  it.each([
    { kind: 'cached fix from before the drive', fix: { ageMs: 30_000 } },
    { kind: 'cell tower fix', fix: { accuracyMetres: 1_400 } },
  ])('drops a $kind', async ({ fix }) => {
    const app = await startRecordedDrive(WITH_GPS);
    await app.clock.advanceTime(1_000);

    app.emitFix(fix);

    expect(await stopAndReadFixes(app)).toEqual([]);
  });

  it('locks editing by GPS speed', async () => {
    const app = await startRecordedDrive(WITH_GPS);

    app.emitFix({ speedKmh: 50 });

    expect(app.runtime.parkedLock.store.getState().isMoving).toBe(true);
  });
});

describe('location updates', () => {
  it('are off by default', async () => {
    expect(isUpdating(await startRecordedDrive())).toBe(false);
  });

  it('stop with the recording', async () => {
    const app = await startRecordedDrive(WITH_GPS);

    await app.stopRecording();

    expect(isUpdating(app)).toBe(false);
  });

  it('stop at launch when a killed process left them running', async () => {
    const services = createNodeServices();
    await services.locationProvider.startUpdates();

    expect(isUpdating(await startRecordingFixture({ ...WITH_GPS, services }))).toBe(false);
  });

  it('start only once the app is opened, for a recording that began in the background', async () => {
    const app = await startRecordingFixture(WITH_GPS);
    app.services.appLifecycle.setInForeground(false);
    await app.startRecording();
    expect(isUpdating(app)).toBe(false);

    app.services.appLifecycle.setInForeground(true);
    await app.clock.advanceTime(0);

    expect(isUpdating(app)).toBe(true);
  });

  it.each([
    { waitingMinutes: 60, expected: true },
    { waitingMinutes: 120, expected: false },
  ])(
    'are running after $waitingMinutes minutes of waiting: $expected',
    async ({ waitingMinutes, expected }) => {
      const app = await startRecordedDrive(WITH_GPS);
      app.services.appLifecycle.setInForeground(false);
      await app.clock.advanceTime((10 + waitingMinutes) * MINUTE_MS);

      app.emitFix();
      await app.clock.advanceTime(0);

      expect(isUpdating(app)).toBe(expected);
    },
  );
});

describe('status', () => {
  it('follows the signal of a recording', async () => {
    const app = await startRecordingFixture(WITH_GPS);
    const statuses = [getStatus(app)];
    app.runtime.routeTracker.store.subscribe(({ status }) => statuses.push(status));

    await app.startRecording();
    app.emitFix();
    await app.clock.advanceTime(5_000);
    await app.stopRecording();

    expect(statuses).toEqual(['ready', 'searching', 'active', 'searching', 'ready']);
  });

  it.each([
    { promptResult: 'granted', phone: {}, status: 'ready', gpsEnabled: true },
    { promptResult: 'denied', phone: {}, status: 'denied', gpsEnabled: false },
    { promptResult: 'granted', phone: { isPrecise: false }, status: 'approximate', gpsEnabled: true },
    {
      promptResult: 'granted',
      phone: { areServicesEnabled: false },
      status: 'servicesOff',
      gpsEnabled: true,
    },
  ])(
    'is $status, with gpsEnabled $gpsEnabled, after switching on',
    async ({ promptResult, phone, ...expected }) => {
      const app = await startRecordingFixture();
      app.services.locationProvider.permissionStore.setState({ status: 'undetermined', promptResult });
      app.services.locationProvider.store.setState(phone);

      await app.runtime.preferences.updatePreferences({ gpsEnabled: true });
      await app.clock.advanceTime(0);

      const { gpsEnabled } = app.runtime.preferences.store.getState();
      expect({ status: getStatus(app), gpsEnabled }).toEqual(expected);
    },
  );

  it('notices a change in the system settings when the app returns', async () => {
    const app = await startRecordedDrive(WITH_GPS);
    app.services.locationProvider.permissionStore.setState({ status: 'denied' });

    app.services.appLifecycle.setInForeground(true);
    await app.clock.advanceTime(0);

    expect(getStatus(app)).toBe('denied');
  });

  it('recovers when location services are switched on without leaving the app', async () => {
    const app = await startRecordingFixture(WITH_GPS);
    app.services.locationProvider.store.setState({ areServicesEnabled: false });
    await app.startRecording();

    app.services.locationProvider.store.setState({ areServicesEnabled: true });
    await app.clock.advanceTime(5_000);
    app.emitFix();

    expect(getStatus(app)).toBe('active');
  });

  it('asks again at Record when a one-time permission has expired', async () => {
    const app = await startRecordingFixture(WITH_GPS);
    app.services.locationProvider.permissionStore.setState({ status: 'undetermined' });

    await app.startRecording();
    app.emitFix();

    expect(getStatus(app)).toBe('active');
  });
});
