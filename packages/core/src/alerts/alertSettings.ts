import * as v from 'valibot';

import type { ValueRange } from '../telemetry/channels';
import { ALERT_CHANNEL_KEYS, type AlertChannelKey } from './alertEvent';
import { ALERT_RULES, type AlertRule } from './alertRules';

export const HYSTERESIS_RANGE_C: ValueRange = { min: 1, max: 10 };

export interface RuleSettings {
  isEnabled: boolean;
  /** In the channel's stored unit. */
  threshold: number;
}

export interface AlertSettings {
  rules: Record<AlertChannelKey, RuleSettings>;
  hysteresisC: number;
}

function mapRules<Result>(mapRule: (rule: AlertRule) => Result): Record<AlertChannelKey, Result> {
  const entries = ALERT_CHANNEL_KEYS.map((channelKey) => [channelKey, mapRule(ALERT_RULES[channelKey])]);
  return Object.fromEntries(entries) as Record<AlertChannelKey, Result>;
}

function createRangeSchema({ min, max }: ValueRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export const alertSettingsSchema: v.GenericSchema<AlertSettings> = v.object({
  rules: v.object(
    mapRules((rule) =>
      v.object({ isEnabled: v.boolean(), threshold: createRangeSchema(rule.thresholdRange) }),
    ),
  ),
  hysteresisC: createRangeSchema(HYSTERESIS_RANGE_C),
});

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  rules: mapRules((rule) => ({ isEnabled: rule.isEnabledByDefault, threshold: rule.defaultThreshold })),
  hysteresisC: 3,
};

export function changeRuleSettings(
  settings: AlertSettings,
  channelKey: AlertChannelKey,
  changes: Partial<RuleSettings>,
): AlertSettings {
  return {
    ...settings,
    rules: { ...settings.rules, [channelKey]: { ...settings.rules[channelKey], ...changes } },
  };
}
