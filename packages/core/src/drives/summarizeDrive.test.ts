import fc from 'fast-check';
import * as v from 'valibot';

import { generateDrive } from '../../dev/generateDrive';
import { buildAlertEvent } from '../../test/buildAlertEvent';
import {
  type Columns,
  countSamples,
  createColumn,
  createRamp,
  repeatValue,
  toChunkReader,
  yieldImmediately,
} from '../../test/sampleColumns';
import type { AlertEvent } from '../alerts/alertEvent';
import { getEdges } from '../chart/routeGeometry';
import { driveOverviewSchema } from './driveOverview';
import { driveSummarySchema } from './driveSummary';
import { COLUMN_KEYS } from './sampleChunk';
import { summarizeDrive } from './summarizeDrive';

const OIL_ALERT = buildAlertEvent();

function summarizeColumns(
  columns: Columns,
  { alertEvents = [] as AlertEvent[], damagedChunkIndexes = [] as number[] } = {},
) {
  return summarizeDrive({
    sampleCount: countSamples(columns),
    readChunks: toChunkReader(columns, damagedChunkIndexes),
    alertEvents,
    yieldToEventLoop: yieldImmediately,
  });
}

/** Laps of 90 s around a circle with a radius of 556 m. */
function createLaps(sampleCount: number, samplesPerFix = 10): Columns {
  const getAngle = (index: number) => (2 * Math.PI * index) / 903;
  return {
    lat: createColumn(sampleCount, (index) =>
      index % samplesPerFix === 0 ? 0.005 * Math.sin(getAngle(index)) : null,
    ),
    lon: createColumn(sampleCount, (index) =>
      index % samplesPerFix === 0 ? 0.005 * Math.cos(getAngle(index)) : null,
    ),
  };
}

describe('summary', () => {
  it('holds each maximum, and null for a channel without data', async () => {
    const { summary } = await summarizeColumns({ coolantTemp: [-6, null, -4], rpm: [900, 7210, 800] });

    expect(summary).toMatchObject({ maxCoolantTemp: -4, maxRpm: 7210, maxOilTemp: null, distanceKm: null });
  });

  it('integrates wheel speed into distance', async () => {
    expect((await summarizeColumns({ speed: repeatValue(120, 600) })).summary.distanceKm).toBe(2);
  });

  it('takes the distance from GPS when the speed sensor sends only 0', async () => {
    const { summary } = await summarizeColumns({ ...createLaps(901), speed: repeatValue(0, 901) });

    expect(summary.distanceKm).toBe(3.48);
  });

  it('counts alert events and lists each channel once', async () => {
    const alertEvents = [OIL_ALERT, { ...OIL_ALERT, elapsedMs: 9000 }];

    const { summary } = await summarizeColumns({ oilTemp: repeatValue(121, 100) }, { alertEvents });

    expect(summary).toMatchObject({ alertCount: 2, alertChannels: ['oilTemp'] });
  });

  it('draws RPM as the thumbnail of a car that did not move', async () => {
    const { summary } = await summarizeColumns({
      speed: repeatValue(0, 14),
      rpm: createRamp(1000, 4000, 14),
    });

    expect([summary.speedThumbnail[0], summary.speedThumbnail.at(-1)]).toEqual([
      [0, 75],
      [100, 0],
    ]);
  });

  it('draws the route thumbnail with as many points for 40 laps as for 2', async () => {
    const shortDrive = await summarizeColumns(createLaps(1800));
    const longDrive = await summarizeColumns(createLaps(36_000));

    expect(longDrive.summary.routeThumbnail).toHaveLength(shortDrive.summary.routeThumbnail.length);
  });
});

describe('overview', () => {
  it('orders highlights by severity, not by time', async () => {
    const { overview } = await summarizeColumns(
      {
        tps: [...repeatValue(null, 10), ...repeatValue(100, 20)],
        rpm: [...repeatValue(null, 10), ...createRamp(3000, 6000, 20)],
        faultFlags: [...repeatValue(null, 15), ...repeatValue(128, 15)],
        oilTemp: [...repeatValue(null, 20), ...repeatValue(121, 10)],
      },
      { alertEvents: [OIL_ALERT] },
    );

    expect(overview.highlights.map(({ kind }) => kind)).toEqual([
      'alert',
      'fault',
      'fullThrottlePull',
      'dataGap',
    ]);
  });

  it('keeps the 200 largest pulls and counts the others', async () => {
    const rpmGains = [900, ...new Array<number>(200).fill(2000)];

    const { overview } = await summarizeColumns({
      tps: rpmGains.flatMap(() => [...repeatValue(100, 19), 0]),
      rpm: rpmGains.flatMap((rpmGain) => createRamp(3000, 3000 + rpmGain, 20)),
    });

    expect(overview.omittedHighlightCount).toBe(1);
    expect(overview.highlights[0]?.startMs).toBe(2000);
  });

  it('skips the oil checks when oil temperature is absent and oil pressure is only 0', async () => {
    const { overview } = await summarizeColumns({
      oilPress: [0],
      coolantTemp: [90],
      battery: [14],
      lambda: [1],
      boost: [0],
      faultFlags: [0],
      tps: [0],
      rpm: [900],
    });

    expect(overview.skippedChecks).toEqual(['oilTemp', 'oilPress', 'oilPressureDip']);
  });

  it('shows a damaged chunk as a gap and reads the chunks after it', async () => {
    const { summary, overview } = await summarizeColumns(
      { rpm: createRamp(1, 1800, 1800) },
      { damagedChunkIndexes: [1] },
    );

    expect(overview.highlights).toMatchObject([{ kind: 'dataGap', startMs: 60_000, endMs: 120_000 }]);
    expect(summary.maxRpm).toBe(1800);
  });

  it.each([
    { samplesPerFix: 30, segmentCount: 1 },
    { samplesPerFix: 31, segmentCount: 4 },
  ])(
    'has $segmentCount route segments for fixes $samplesPerFix samples apart',
    async ({ samplesPerFix, segmentCount }) => {
      expect((await summarizeColumns(createLaps(100, samplesPerFix))).overview.route).toHaveLength(
        segmentCount,
      );
    },
  );

  it('cuts no corner of a circuit after 4 h of laps', async () => {
    const { overview } = await summarizeColumns(createLaps(144_000));

    const edgeSampleCounts = overview.route
      .flatMap(getEdges)
      .map(([from, to]) => to.sampleIndex - from.sampleIndex);
    expect(Math.max(...edgeSampleCounts)).toBeLessThanOrEqual(30);
  });

  it('keeps 4 h of road in one segment from start to end', async () => {
    const lat = createColumn(144_000, (index) => (index % 10 === 0 ? index / 50_000 : null));

    const { overview } = await summarizeColumns({ lat, lon: lat });

    expect(overview.route.map((segment) => [segment[0]?.sampleIndex, segment.at(-1)?.sampleIndex])).toEqual([
      [0, 143_990],
    ]);
  });

  it("finds the simulator's 300 ms oil pressure drop and no other dip", async () => {
    const drive = generateDrive({ seed: 1, durationMs: 900_000, oilPressureDropStartMs: 760_000 });

    const { overview } = await summarizeDrive({ ...drive, yieldToEventLoop: yieldImmediately });

    expect(overview.highlights.filter(({ kind }) => kind === 'oilPressureDip')).toMatchObject([
      { startMs: 760_000, endMs: 760_300 },
    ]);
  });

  it('takes the speed of every route point from GPS without a speed channel', async () => {
    const { overview } = await summarizeColumns(createLaps(21));

    expect(overview.route.flat().map(({ speed }) => speed)).toEqual([139, 139, 139]);
  });
});

describe('schemas', () => {
  async function expectValidResult(columns: Columns) {
    const { summary, overview } = await summarizeColumns(columns, { alertEvents: [OIL_ALERT] });

    expect(v.safeParse(driveSummarySchema, summary).issues).toBeUndefined();
    expect(v.safeParse(driveOverviewSchema, overview).issues).toBeUndefined();
  }

  it.each([
    { name: 'no samples', columns: {} },
    { name: 'one GPS fix', columns: { lat: [50], lon: [8] } },
    { name: '4 h of laps', columns: createLaps(144_000) },
    { name: '4 h of isolated fixes', columns: createLaps(144_000, 40) },
  ])('accept the result for $name', async ({ columns }) => {
    await expectValidResult(columns);
  });

  it('accept the result for arbitrary samples', async () => {
    const value = fc.option(
      fc.oneof(fc.integer({ min: -100, max: 100 }), fc.integer({ min: 0, max: 15_000 })),
    );
    const columns = fc.dictionary(
      fc.constantFrom(...COLUMN_KEYS),
      fc.array(value, { minLength: 60, maxLength: 60 }),
      { maxKeys: 24, size: 'max' },
    );

    await fc.assert(
      fc.asyncProperty(columns, (input) => expectValidResult(input)),
      { seed: 8 },
    );
  });
});
