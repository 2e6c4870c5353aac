import { buildAlertEvent } from '../../test/buildAlertEvent';
import { createLaneChartInput, createLoadedState } from '../../test/chartFixtures';
import { toDriveSamples, type Columns } from '../../test/sampleColumns';
import { createDriveSamples } from '../drives/driveSamples';
import { IMPERIAL_UNITS, METRIC_UNITS } from '../telemetry/units';
import { buildLaneChart, getSamplesToDraw, type LaneChartInput } from './laneChart';
import { createSampleLoadState } from './sampleLoadState';
import { getFullViewport } from './viewport';

const OIL_ALERT = buildAlertEvent({ channel: 'oilTemp', value: 123, threshold: 120, elapsedMs: 200 });

function buildLanes(columns: Columns, overrides?: Partial<LaneChartInput>) {
  return buildLaneChart(createLaneChartInput(toDriveSamples(columns), overrides)).lanes;
}

describe('buildLaneChart', () => {
  it('gives each channel its own lane and scale', () => {
    expect(buildLanes({ boost: [-0.5, 1.3], rpm: [900, 7_000] })).toMatchObject([
      { channelKey: 'boost', top: 0, plotBottom: 50, scale: { min: -0.5, max: 1.3 } },
      { channelKey: 'rpm', top: 50, plotBottom: 100, scale: { min: 900, max: 7_000 } },
    ]);
  });

  it.each([
    ['109 to 123 °C', { oilTemp: [109, 123] }, METRIC_UNITS],
    ['228 to 253 °F', { oilTemp: [109, 123] }, IMPERIAL_UNITS],
    ['11.7 to 15.3', { afr: [15.3, 11.7] }, METRIC_UNITS],
    ['13.9 V', { battery: [13.91, 13.92] }, METRIC_UNITS],
    ['No data', { battery: [null, null] }, METRIC_UNITS],
  ])('labels the range as "%s"', (expectedText, columns, units) => {
    expect(buildLanes(columns, { units })[0]?.rangeText).toBe(expectedText);
  });

  it('does not stretch sensor noise over a lane', () => {
    expect(buildLanes({ oilTemp: [99, 101] })[0]?.scale).toEqual({ min: 97, max: 103 });
  });

  it('puts a constant speed of 0 on the baseline', () => {
    expect(buildLanes({ speed: [0, 0] })[0]?.scale).toEqual({ min: 0, max: 13 });
  });

  it('finds gaps at the start, in the middle and at the end', () => {
    expect(buildLanes({ rpm: [null, 1, 1, null, null, 1, 1, null] })[0]?.gaps).toEqual([
      { startMs: 0, endMs: 100 },
      { startMs: 200, endMs: 500 },
      { startMs: 600, endMs: 700 },
    ]);
  });

  it('puts an alert and its threshold in the lane of its channel only', () => {
    expect(
      buildLanes({ oilTemp: [100, 110, 123], speed: [100, 110, 123] }, { alertEvents: [OIL_ALERT] }),
    ).toMatchObject([
      { thresholds: [120], alertEvents: [OIL_ALERT] },
      { thresholds: [], alertEvents: [] },
    ]);
  });

  it('omits an alert and a threshold that are out of view', () => {
    const viewport = { startMs: 0, endMs: 100 };

    expect(buildLanes({ oilTemp: [100, 110, 123] }, { alertEvents: [OIL_ALERT], viewport })).toMatchObject([
      { thresholds: [], alertEvents: [] },
    ]);
  });

  it('draws the full range of values from the overview alone', () => {
    expect(buildLanes({ rpm: [900, 7_000, 800] }, { samples: null })[0]?.rangeText).toBe('800 to 7000 rpm');
  });
});

describe('getSamplesToDraw', () => {
  const samples = createDriveSamples(144_000);
  const firstMinute = { startMs: 0, endMs: 60_000 };

  it('returns null when the overview has enough buckets for the width', () => {
    expect(getSamplesToDraw(createLoadedState(samples), getFullViewport(144_000), 320)).toBeNull();
  });

  it('returns the samples for a zoomed viewport', () => {
    expect(getSamplesToDraw(createLoadedState(samples), firstMinute, 320)).toBe(samples);
  });

  it('returns the samples at any zoom level when a chunk is damaged', () => {
    const loadState = createLoadedState(samples);
    const chunkStatuses = loadState.chunkStatuses.with(7, 'damaged');

    expect(getSamplesToDraw({ ...loadState, chunkStatuses }, getFullViewport(144_000), 320)).toBe(samples);
  });

  it('returns null while a chunk of the viewport is pending', () => {
    expect(getSamplesToDraw(createSampleLoadState(144_000), firstMinute, 320)).toBeNull();
  });
});
