import type { ChannelValues } from '../telemetry/channels';
import { createAlertEvaluator } from './alertEvaluator';
import type { AlertChannelKey } from './alertEvent';
import { changeRuleSettings, DEFAULT_ALERT_SETTINGS, type RuleSettings } from './alertSettings';

function createRuleFixture(
  channelKey: AlertChannelKey,
  ruleSettings: Partial<RuleSettings> = { isEnabled: true },
) {
  let settings = changeRuleSettings(DEFAULT_ALERT_SETTINGS, channelKey, ruleSettings);
  let currentValues: Partial<ChannelValues> = {};
  let timeMs = 0;
  const transitions: string[] = [];
  const evaluator = createAlertEvaluator(channelKey, (key) => currentValues[key] ?? null);

  /** Evaluates every 10 ms, the first and the last millisecond of `durationMs` included. */
  function sendValues(values: Partial<ChannelValues>, durationMs: number) {
    currentValues = values;
    for (const endTimeMs = timeMs + durationMs; timeMs <= endTimeMs; timeMs += 10) {
      const transition = evaluator.evaluateRule(settings, timeMs);
      if (transition) transitions.push(transition.kind);
    }
  }

  return {
    transitions,
    sendValues,
    skipTime: (durationMs: number) => (timeMs += durationMs),
    disableRule: () => (settings = changeRuleSettings(settings, channelKey, { isEnabled: false })),
  };
}

describe.each([
  {
    channelKey: 'oilTemp',
    otherValues: {},
    safe: 119.9,
    unsafe: 120,
    durationMs: 2_000,
    boundary: 117,
    recovered: 116.9,
  },
  {
    channelKey: 'coolantTemp',
    otherValues: {},
    safe: 104.9,
    unsafe: 105,
    durationMs: 2_000,
    boundary: 102,
    recovered: 101.9,
  },
  {
    channelKey: 'oilPress',
    otherValues: { rpm: 3_001 },
    safe: 1.5,
    unsafe: 1.49,
    durationMs: 750,
    boundary: 1.8,
    recovered: 1.81,
  },
  {
    channelKey: 'battery',
    otherValues: { rpm: 801 },
    safe: 11.5,
    unsafe: 11.49,
    durationMs: 3_000,
    boundary: 12,
    recovered: 12.01,
  },
  {
    channelKey: 'lambda',
    otherValues: { boost: 0.51, tps: 51 },
    safe: 0.92,
    unsafe: 0.93,
    durationMs: 500,
    boundary: 0.89,
    recovered: 0.88,
  },
  {
    channelKey: 'boost',
    otherValues: {},
    safe: 1.5,
    unsafe: 1.51,
    durationMs: 500,
    boundary: 1.4,
    recovered: 1.39,
  },
] as const)(
  'the $channelKey rule',
  ({ channelKey, otherValues, safe, unsafe, durationMs, boundary, recovered }) => {
    function getTransitions(...steps: [value: number | null, durationMs: number][]) {
      const { sendValues, transitions } = createRuleFixture(channelKey);
      steps.forEach(([value, stepDurationMs]) =>
        sendValues({ ...otherValues, [channelKey]: value }, stepDurationMs),
      );
      return transitions;
    }

    it('fires when its condition has held for its duration', () => {
      expect(getTransitions([unsafe, durationMs])).toEqual(['fired']);
    });

    it('does not fire before its duration', () => {
      expect(getTransitions([unsafe, durationMs - 10])).toEqual([]);
    });

    it('does not fire on the safe side of its threshold', () => {
      expect(getTransitions([safe, 10_000])).toEqual([]);
    });

    it('stays fired on the hysteresis boundary', () => {
      expect(getTransitions([unsafe, 4_000], [boundary, 10_000], [unsafe, 4_000])).toEqual(['fired']);
    });

    it('fires again after recovering past the hysteresis', () => {
      expect(getTransitions([unsafe, 4_000], [recovered, 0], [unsafe, 4_000])).toEqual([
        'fired',
        'rearmed',
        'fired',
      ]);
    });

    it('restarts its duration after a null value', () => {
      expect(getTransitions([unsafe, durationMs - 10], [null, 0], [unsafe, durationMs - 10])).toEqual([]);
    });

    it('does not re-arm on a null value', () => {
      expect(getTransitions([unsafe, 4_000], [null, 10_000], [unsafe, 4_000])).toEqual(['fired']);
    });
  },
);

it.each([
  ['cranking', 'battery', { battery: 8.3, rpm: 250 }],
  ['hot idle', 'oilPress', { oilPress: 0.9, rpm: 850 }],
  ['key-off', 'oilPress', { oilPress: 0, rpm: 0 }],
  ['fuel cut', 'lambda', { lambda: 1.99, boost: 0.8, tps: 0 }],
  ['an unknown RPM', 'oilPress', { oilPress: 0 }],
] as const)('does not fire during %s', (_situation, channelKey, values) => {
  const { sendValues, transitions } = createRuleFixture(channelKey);

  sendValues(values, 10_000);

  expect(transitions).toEqual([]);
});

it.each([
  ['oilPress', { oilPress: 1, rpm: 3_000 }],
  ['battery', { battery: 11, rpm: 800 }],
  ['lambda', { lambda: 1, boost: 0.5, tps: 100 }],
  ['lambda', { lambda: 1, boost: 1, tps: 50 }],
] as const)('does not fire the %s rule on the boundary of a precondition: %j', (channelKey, values) => {
  const { sendValues, transitions } = createRuleFixture(channelKey);

  sendValues(values, 10_000);

  expect(transitions).toEqual([]);
});

it.each(['lambda', 'boost'] as const)('leaves the %s rule off by default', (channelKey) => {
  const { sendValues, transitions } = createRuleFixture(channelKey, {});

  sendValues({ lambda: 1.1, boost: 2, tps: 100 }, 10_000);

  expect(transitions).toEqual([]);
});

it('does not count a silence of more than 3 s towards the duration', () => {
  const { sendValues, skipTime, transitions } = createRuleFixture('oilTemp');

  sendValues({ oilTemp: 121 }, 1_000);
  skipTime(4_000);
  sendValues({ oilTemp: 121 }, 1_000);

  expect(transitions).toEqual([]);
});

it('fires for each lean pull when the car cruises at lambda 1 in between', () => {
  const { sendValues, transitions } = createRuleFixture('lambda');

  sendValues({ lambda: 0.98, boost: 1, tps: 100 }, 2_000);
  sendValues({ lambda: 1, boost: -0.4, tps: 15 }, 5_000);
  sendValues({ lambda: 0.98, boost: 1, tps: 100 }, 2_000);

  expect(transitions).toEqual(['fired', 'rearmed', 'fired']);
});

it('clears a firing rule when it is switched off', () => {
  const { sendValues, disableRule, transitions } = createRuleFixture('oilTemp');
  sendValues({ oilTemp: 121 }, 3_000);

  disableRule();
  sendValues({ oilTemp: 121 }, 3_000);

  expect(transitions).toEqual(['fired', 'rearmed']);
});
