/** Maps an alert threshold to and from the numbers that a user edits in their own units. */
import { clampValue, formatDecimal, parseDecimal, roundToDecimals } from '../format/numbers';
import { getDisplayUnit, toDisplayValue, toStoredValue, type UnitPreferences } from '../telemetry/units';
import type { AlertChannelKey } from './alertEvent';
import { ALERT_RULES } from './alertRules';

/** The increment of the plus and minus buttons where one displayed digit would be too fine. */
const COARSE_STEPS: Partial<Record<AlertChannelKey, Record<string, number>>> = {
  oilPress: { kPa: 10 },
  boost: { bar: 0.05, psi: 0.5, kPa: 5 },
};

/** All numbers are in the display unit. */
export interface ThresholdScale {
  unitLabel: string;
  decimals: number;
  min: number;
  max: number;
  step: number;
}

export function getThresholdScale(channelKey: AlertChannelKey, units: UnitPreferences): ThresholdScale {
  const { label, decimals } = getDisplayUnit(channelKey, units);
  const { min, max } = ALERT_RULES[channelKey].thresholdRange;
  const step = COARSE_STEPS[channelKey]?.[label] ?? 1 / 10 ** decimals;
  const getStepCount = (value: number): number =>
    roundToDecimals(toDisplayValue(channelKey, value, units) / step, 6);
  return {
    unitLabel: label,
    decimals,
    step,
    min: roundToDecimals(Math.ceil(getStepCount(min)) * step, decimals),
    max: roundToDecimals(Math.floor(getStepCount(max)) * step, decimals),
  };
}

/** Rounds `displayValue` to the displayed precision, limits it to the scale and converts it to the stored unit. */
export function toStoredThreshold(
  channelKey: AlertChannelKey,
  displayValue: number,
  units: UnitPreferences,
): number {
  const { min, max, decimals } = getThresholdScale(channelKey, units);
  const limitedValue = clampValue(roundToDecimals(displayValue, decimals), min, max);
  return roundToDecimals(toStoredValue(channelKey, limitedValue, units), 6);
}

/** Parses a typed threshold, with or without its unit. `errorMessage` is user-facing. */
export function parseThreshold(
  text: string,
  { min, max, decimals, unitLabel }: ThresholdScale,
): { displayValue: number } | { errorMessage: string } {
  const displayValue = parseDecimal(text.toLowerCase().replace(unitLabel.toLowerCase(), ''));
  if (displayValue !== null && displayValue >= min && displayValue <= max) return { displayValue };
  return {
    errorMessage: `Enter a number from ${formatDecimal(min, decimals)} to ${formatDecimal(max, decimals)}.`,
  };
}
