import type { ChannelKey } from './channels';

/** Fault names by bit index in the ECU's `faultFlags` value. */
export const FAULT_NAMES = [
  'Coolant sensor',
  'Intake air sensor',
  'MAP sensor',
  'Wideband sensor',
  'EGT 1 sensor',
  'EGT 2 sensor',
  'EGT alarm',
  'Knock',
  'Flex-fuel sensor',
  'Drive-by-wire',
  'Fuel pressure',
  'Differential control',
  'DSG',
  'Electronic wastegate',
  'Oil pressure',
] as const;

/** By bit index, the channels for which the ECU substitutes a fixed number while that bit is set. */
const SENSOR_CHANNEL_KEYS: readonly (readonly ChannelKey[])[] = [
  ['coolantTemp'],
  ['iat'],
  ['manifoldPressure', 'boost'],
  ['afr', 'lambda'],
  ['egt'],
];

export function hasFault(faultFlags: number, bitIndex: number): boolean {
  return (faultFlags & (1 << bitIndex)) !== 0;
}

export function getFaultNames(faultFlags: number): string[] {
  return FAULT_NAMES.filter((_name, bitIndex) => hasFault(faultFlags, bitIndex));
}

/** Returns the channels whose sensor has failed according to `faultFlags`. */
export function getFaultedChannelKeys(faultFlags: number): ChannelKey[] {
  return SENSOR_CHANNEL_KEYS.flatMap((keys, bitIndex) => (hasFault(faultFlags, bitIndex) ? keys : []));
}
