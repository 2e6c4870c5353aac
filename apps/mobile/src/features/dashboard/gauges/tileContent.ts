import type { AlertSettings, RuleSettings } from '@engine-telemetry/core/alerts/alertSettings';
import { roundToDecimals } from '@engine-telemetry/core/format/numbers';
import { CHANNELS, type ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import {
  formatChannelValue,
  getDisplayUnit,
  toDisplayValue,
  type UnitPreferences,
} from '@engine-telemetry/core/telemetry/units';

import type { Gauge, GaugeState } from '../../telemetry/liveGauges';
import { MIN_PEAK_CHANNEL_KEYS } from '../../telemetry/peakTracker';
import { getDisplayRange, getRangeFraction } from './gaugeScale';

/** Everything that a tile shows, as primitives: a tile renders only when one of them changes. */
export interface TileContent {
  label: string;
  valueText: string;
  unitLabel: string;
  peakText: string | null;
  state: GaugeState;
  /** The fractions are positions on the gauge from 0 to 1. The gauge is lit from the origin to the value. */
  originFraction: number;
  valueFraction: number | null;
  peakFraction: number | null;
  thresholdFraction: number | null;
}

const STATE_DESCRIPTIONS: Record<GaugeState, string> = {
  normal: '',
  warning: 'warning',
  alert: 'alert',
  sensorFault: 'sensor fault',
};

export function getTileContent(
  channelKey: ChannelKey,
  { value, peak, state }: Gauge,
  units: UnitPreferences,
  alertSettings: AlertSettings,
): TileContent {
  const { label: unitLabel, decimals } = getDisplayUnit(channelKey, units);
  const range = getDisplayRange(channelKey, units);
  const rules: Partial<Record<ChannelKey, RuleSettings>> = alertSettings.rules;
  const rule = rules[channelKey];
  const peakKind = MIN_PEAK_CHANNEL_KEYS.includes(channelKey) ? 'min' : 'max';

  // Rounded like the text, so that a change too small to read causes no render.
  function getFraction(storedValue: number | null): number | null {
    if (storedValue === null) return null;
    return getRangeFraction(roundToDecimals(toDisplayValue(channelKey, storedValue, units), decimals), range);
  }

  return {
    label: CHANNELS[channelKey].label,
    valueText: formatChannelValue(channelKey, value, units),
    unitLabel,
    peakText: peak === null ? null : `${peakKind} ${formatChannelValue(channelKey, peak, units)}`,
    state,
    originFraction: getRangeFraction(0, range),
    valueFraction: getFraction(value),
    peakFraction: getFraction(peak),
    thresholdFraction: getFraction(rule?.isEnabled ? rule.threshold : null),
  };
}

/** "Oil temp, 122 °C, alert, max 122" */
export function formatTileDescription({
  label,
  valueText,
  valueFraction,
  unitLabel,
  state,
  peakText,
}: TileContent): string {
  const reading = valueFraction === null ? 'no reading' : `${valueText} ${unitLabel}`.trim();
  return [label, reading, STATE_DESCRIPTIONS[state], peakText].filter(Boolean).join(', ');
}
