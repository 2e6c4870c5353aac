import { startRecordedDrive } from '../../../test/runtime/recordingFixture';

const getRisingRpm = (index) => ({ rpm: 1_000 + index });

describe('sampling', () => {
  it('stores the latest value at each multiple of 100 ms', async () => {
    const app = await startRecordedDrive();

    await app.sendReadings(getRisingRpm, 440, 40);

    expect(await app.stopAndReadColumn('rpm')).toEqual([1_000, 1_002, 1_005, 1_007, 1_010]);
  });

  it('stores a value with one decimal more than it is displayed with', async () => {
    const app = await startRecordedDrive();

    await app.sendReadings({ battery: 13.7297 }, 100);

    expect(await app.stopAndReadColumn('battery')).toEqual([13.73, 13.73]);
  });

  it('stores nulls from one second after the last frame until the next one', async () => {
    const app = await startRecordedDrive();

    await app.sendReadings({ rpm: 900 }, 1_400, 1_400);
    await app.sendReadings({ rpm: 950 }, 100);

    expect((await app.stopAndReadColumn('rpm')).slice(10)).toEqual([900, null, null, null, 950, 950]);
  });

  it('stores null for a channel that stopped 3 s ago while the others continue', async () => {
    const app = await startRecordedDrive();

    await app.sendReadings({ rpm: 900, oilTemp: 95 }, 100);
    await app.sendReadings({ rpm: 900 }, 3_100);

    expect((await app.stopAndReadColumn('oilTemp')).slice(30)).toEqual([95, null, null]);
  });

  it('loses no samples while timers are frozen', async () => {
    const app = await startRecordedDrive();
    app.clock.setTimersFrozen(true);

    await app.sendReadings(getRisingRpm, 500);

    expect(await app.stopAndReadColumn('rpm')).toEqual([1_000, 1_001, 1_002, 1_003, 1_004, 1_004]);
  });

  it('does not fill a gap with the frame that ends it while timers are frozen', async () => {
    const app = await startRecordedDrive();
    app.clock.setTimersFrozen(true);

    await app.sendReadings({ rpm: 900 }, 5_000, 5_000);
    await app.sendReadings({ rpm: 3_000 }, 100);

    expect((await app.stopAndReadColumn('rpm')).slice(48)).toEqual([null, null, 3_000, 3_000]);
  });

  it('keeps the samples in order when the system clock is set back', async () => {
    const app = await startRecordedDrive();

    await app.sendReadings({ rpm: 900 }, 200);
    app.clock.shiftEpoch(-3_600_000);
    await app.sendReadings({ rpm: 950 }, 200);

    expect(await app.stopAndReadColumn('rpm')).toEqual([900, 900, 950, 950, 950]);
  });
});
