import type { AlertChannelKey } from '@engine-telemetry/core/alerts/alertEvent';
import { ALERT_RULES } from '@engine-telemetry/core/alerts/alertRules';
import { CHANNELS } from '@engine-telemetry/core/telemetry/channels';
import { formatChannelValueWithUnit, type UnitPreferences } from '@engine-telemetry/core/telemetry/units';

const ADVICE: Record<AlertChannelKey, string> = {
  oilTemp: 'Ease off and let the engine cool.',
  coolantTemp: 'Ease off, and stop if it keeps rising.',
  oilPress: 'Lift off and stop as soon as it is safe.',
  battery: 'The battery may not be charging.',
  lambda: 'Lift off and stay out of boost.',
  boost: 'Lift off and check the boost control.',
};

/** "Oil too hot: 122 °C" */
export function formatAlertTitle(channelKey: AlertChannelKey, value: number, units: UnitPreferences): string {
  return `${ALERT_RULES[channelKey].headline}: ${formatChannelValueWithUnit(channelKey, value, units)}`;
}

export function formatAlertBody(
  channelKey: AlertChannelKey,
  threshold: number,
  units: UnitPreferences,
): string {
  return `${ADVICE[channelKey]} Your limit is ${formatChannelValueWithUnit(channelKey, threshold, units)}.`;
}

/** "Below this for 0.75 s, with the engine above 3000 rpm." */
export function formatRuleCondition(channelKey: AlertChannelKey, units: UnitPreferences): string {
  const { comparison, durationMs, preconditions } = ALERT_RULES[channelKey];
  const comparisonText = { atOrAbove: 'At or above', above: 'Above', below: 'Below' }[comparison];
  const preconditionTexts = preconditions.map((precondition) => {
    const subject =
      precondition.channelKey === 'rpm'
        ? 'the engine'
        : CHANNELS[precondition.channelKey].label.toLowerCase();
    return `${subject} above ${formatChannelValueWithUnit(precondition.channelKey, precondition.above, units)}`;
  });
  const suffix = preconditions.length > 0 ? `, with ${preconditionTexts.join(' and ')}` : '';
  return `${comparisonText} this for ${durationMs / 1_000} s${suffix}.`;
}
