import { IMPERIAL_UNITS, METRIC_UNITS } from '../../telemetry/units';
import { describeHighlight } from './describeHighlight';
import type { Highlight } from './highlight';

const interval = { startMs: 1000, endMs: 4000, focusMs: 1000 };
const oilAlert: Highlight = {
  kind: 'alert',
  ...interval,
  channel: 'oilTemp',
  threshold: 120,
  worstValue: 123,
  beyondThresholdMs: 42_000,
};
const fault: Highlight = { kind: 'fault', ...interval, bitIndex: 7, occurrenceCount: 1, rpm: 5100 };
const dip: Highlight = {
  kind: 'oilPressureDip',
  ...interval,
  minPressure: 2.7,
  medianPressure: 4.7,
  rpm: 5100,
};
const pull: Highlight = {
  kind: 'fullThrottlePull',
  ...interval,
  startRpm: 3900,
  endRpm: 7200,
  peakBoost: 1.36,
  leanestAfr: 11.9,
  leanestLambda: 0.81,
  iatRise: 5,
};

describe('describeHighlight', () => {
  it.each<[string, string, Highlight]>([
    ['Oil reached 120 °C', 'Peak 123 °C, above the limit for 42 s', oilAlert],
    [
      'Voltage below 11.5 V',
      'Lowest 10.9 V, below the limit for 3 min 5 s',
      { ...oilAlert, channel: 'battery', threshold: 11.5, worstValue: 10.9, beyondThresholdMs: 185_000 },
    ],
    ['ECU fault: Knock', 'For 3 s, starting at 5,100 rpm', fault],
    ['ECU fault: Knock', '4 times in 3 s', { ...fault, occurrenceCount: 4, rpm: null }],
    ['Oil pressure dip', '2.7 bar at 5,100 rpm; usually 4.7', dip],
    ['Full-throttle pull', '3,900 to 7,200 rpm · 1.36 bar · AFR 11.9 · intake\u00A0+5\u00A0°C', pull],
    [
      'Full-throttle pull',
      '3,900 to 7,200 rpm · lambda 0.81',
      { ...pull, peakBoost: null, leanestAfr: null, iatRise: null },
    ],
    ['No data for 0.8 s', 'Connection lost or ignition off', { kind: 'dataGap', ...interval, endMs: 1800 }],
  ])('writes "%s" and "%s"', (title, detail, highlight) => {
    expect(describeHighlight(highlight, METRIC_UNITS)).toEqual({ title, detail });
  });

  it.each<[string, Highlight]>([
    ['Peak 253 °F, above the limit for 42 s', oilAlert],
    ['39 psi at 5,100 rpm; usually 68', dip],
    ['3,900 to 7,200 rpm · 19.7 psi · AFR 11.9 · intake\u00A0+9\u00A0°F', pull],
  ])('writes "%s" in imperial units', (detail, highlight) => {
    expect(describeHighlight(highlight, IMPERIAL_UNITS).detail).toBe(detail);
  });
});
