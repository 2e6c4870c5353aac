/** The only module that converts between stored (metric) values and the units that a user sees and types. */
import * as v from 'valibot';

import { formatDecimal } from '../format/numbers';
import { CHANNELS, type ChannelKey } from './channels';

export const unitPreferencesSchema = v.object({
  unitSystem: v.picklist(['metric', 'imperial']),
  pressureUnit: v.picklist(['bar', 'psi', 'kPa']),
});

export type UnitPreferences = v.InferOutput<typeof unitPreferencesSchema>;

export const METRIC_UNITS: UnitPreferences = { unitSystem: 'metric', pressureUnit: 'bar' };
export const IMPERIAL_UNITS: UnitPreferences = { unitSystem: 'imperial', pressureUnit: 'psi' };

/** Shown instead of a null value. */
export const NO_VALUE_TEXT = '– –';

const PSI_PER_BAR = 14.5037738;
const KPA_PER_BAR = 100;
const KM_PER_MILE = 1.609344;

/** `displayValue = storedValue * factor + offset` */
interface DisplayUnit {
  label: string;
  factor: number;
  offset: number;
  decimals: number;
}

export function getDisplayUnit(channelKey: ChannelKey, units: UnitPreferences): DisplayUnit {
  const { unit, decimals } = CHANNELS[channelKey];
  const isImperial = units.unitSystem === 'imperial';
  if (unit === '°C' && isImperial) return { label: '°F', factor: 1.8, offset: 32, decimals };
  if (unit === 'km/h' && isImperial) return { label: 'mph', factor: 1 / KM_PER_MILE, offset: 0, decimals };
  if (unit === 'bar' && units.pressureUnit === 'psi') {
    return { label: 'psi', factor: PSI_PER_BAR, offset: 0, decimals: decimals - 1 };
  }
  if (unit === 'bar' && units.pressureUnit === 'kPa') {
    return { label: 'kPa', factor: KPA_PER_BAR, offset: 0, decimals: 0 };
  }
  // Manifold pressure stays in kPa when `pressureUnit` is bar, as in the ECU's load tables.
  if (unit === 'kPa' && units.pressureUnit === 'psi') {
    return { label: 'psi', factor: PSI_PER_BAR / KPA_PER_BAR, offset: 0, decimals: 1 };
  }
  return { label: unit, factor: 1, offset: 0, decimals };
}

/** Returns the unit to show after a labelled value, or '' when the channel's label already names it. */
export function getUnitSuffix(channelKey: ChannelKey, units: UnitPreferences): string {
  return channelKey === 'rpm' || channelKey === 'afr' ? '' : getDisplayUnit(channelKey, units).label;
}

export function toDisplayValue(channelKey: ChannelKey, value: number, units: UnitPreferences): number {
  const { factor, offset } = getDisplayUnit(channelKey, units);
  return value * factor + offset;
}

export function toStoredValue(channelKey: ChannelKey, displayValue: number, units: UnitPreferences): number {
  const { factor, offset } = getDisplayUnit(channelKey, units);
  return (displayValue - offset) / factor;
}

/** Converts a difference between two values, so no offset applies: 3 °C is 5.4 °F. */
export function toDisplayDifference(
  channelKey: ChannelKey,
  difference: number,
  units: UnitPreferences,
): number {
  return difference * getDisplayUnit(channelKey, units).factor;
}

/** Formats a stored `value` in the user's unit, without the unit's label. */
export function formatChannelValue(
  channelKey: ChannelKey,
  value: number | null,
  units: UnitPreferences,
): string {
  if (value === null) return NO_VALUE_TEXT;
  return formatDecimal(toDisplayValue(channelKey, value, units), getDisplayUnit(channelKey, units).decimals);
}

/** Formats a stored `value` with the label of the user's unit: "122 °C". */
export function formatChannelValueWithUnit(
  channelKey: ChannelKey,
  value: number | null,
  units: UnitPreferences,
): string {
  const { label } = getDisplayUnit(channelKey, units);
  const separator = ['', '°', ':1'].includes(label) ? '' : ' ';
  return `${formatChannelValue(channelKey, value, units)}${separator}${label}`;
}

export function formatDistance(
  distanceKm: number | null,
  units: UnitPreferences,
): { value: string; unit: string } {
  const unit = units.unitSystem === 'imperial' ? 'mi' : 'km';
  if (distanceKm === null) return { value: NO_VALUE_TEXT, unit };
  return { value: formatDecimal(unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm, 1), unit };
}
