import type { ChannelKey, ValueRange } from '../telemetry/channels';
import type { AlertChannelKey } from './alertEvent';

/** All values are in the stored unit of their channel. */
export interface AlertRule {
  /** User-facing: the rule in the settings. */
  name: string;
  /** User-facing: the rule while it is firing. */
  headline: string;
  comparison: 'atOrAbove' | 'above' | 'below';
  /** The rule applies only while each of these channels is above its value. */
  preconditions: readonly { channelKey: ChannelKey; above: number }[];
  /** How long the condition must hold before the rule fires. */
  durationMs: number;
  /** Null selects the user's `hysteresisC`. */
  fixedHysteresis: number | null;
  /** Also re-arms after the preconditions have been unmet this long. For a value that is normal without them. */
  unmetPreconditionRearmMs?: number;
  /** The distance below the threshold from which a tile shows a warning; null for no warning state. */
  warningMargin: number | null;
  isEnabledByDefault: boolean;
  defaultThreshold: number;
  thresholdRange: ValueRange;
}

const TEMPERATURE_RULE = {
  comparison: 'atOrAbove',
  preconditions: [],
  durationMs: 2_000,
  fixedHysteresis: null,
  warningMargin: 5,
  isEnabledByDefault: true,
} as const;

export const ALERT_RULES: Record<AlertChannelKey, AlertRule> = {
  oilTemp: {
    ...TEMPERATURE_RULE,
    name: 'Oil temperature',
    headline: 'Oil too hot',
    defaultThreshold: 120,
    thresholdRange: { min: 60, max: 160 },
  },
  coolantTemp: {
    ...TEMPERATURE_RULE,
    name: 'Coolant temperature',
    headline: 'Coolant too hot',
    defaultThreshold: 105,
    thresholdRange: { min: 60, max: 130 },
  },
  oilPress: {
    name: 'Low oil pressure',
    headline: 'Low oil pressure',
    comparison: 'below',
    preconditions: [{ channelKey: 'rpm', above: 3_000 }],
    durationMs: 750,
    fixedHysteresis: 0.3,
    warningMargin: null,
    isEnabledByDefault: true,
    defaultThreshold: 1.5,
    thresholdRange: { min: 0.5, max: 5 },
  },
  battery: {
    name: 'Low voltage',
    headline: 'Low voltage',
    comparison: 'below',
    preconditions: [{ channelKey: 'rpm', above: 800 }],
    durationMs: 3_000,
    fixedHysteresis: 0.5,
    warningMargin: null,
    isEnabledByDefault: true,
    defaultThreshold: 11.5,
    thresholdRange: { min: 10, max: 13.5 },
  },
  lambda: {
    name: 'Lean under boost',
    headline: 'Lean under boost',
    comparison: 'above',
    preconditions: [
      { channelKey: 'boost', above: 0.5 },
      { channelKey: 'tps', above: 50 },
    ],
    durationMs: 500,
    fixedHysteresis: 0.03,
    unmetPreconditionRearmMs: 5_000,
    warningMargin: null,
    isEnabledByDefault: false,
    defaultThreshold: 0.92,
    thresholdRange: { min: 0.75, max: 1.1 },
  },
  boost: {
    name: 'Overboost',
    headline: 'Overboost',
    comparison: 'above',
    preconditions: [],
    durationMs: 500,
    fixedHysteresis: 0.1,
    warningMargin: null,
    isEnabledByDefault: false,
    defaultThreshold: 1.5,
    thresholdRange: { min: 0.3, max: 4 },
  },
};

export function isBeyondThreshold(channelKey: AlertChannelKey, value: number, threshold: number): boolean {
  switch (ALERT_RULES[channelKey].comparison) {
    case 'atOrAbove':
      return value >= threshold;
    case 'above':
      return value > threshold;
    case 'below':
      return value < threshold;
  }
}
