import type { ChannelKey } from './channels';

/** A value that an interface can send. `boost` is sent only by formats that do not derive it. */
export type ReadingKey = ChannelKey | 'barometricPressure' | 'faultFlags';

export type WireKey = Exclude<ReadingKey, 'boost'>;

export interface WireChannel {
  id: number;
  key: WireKey;
  type: 'u8' | 's8' | 'u16' | 's16';
  /** `physicalValue = rawValue / divider` */
  divider: number;
  /** Set when a car without the sensor sends a raw 0. */
  isZeroNoReading?: true;
}

export const WIRE_CHANNELS: readonly WireChannel[] = [
  { id: 1, key: 'rpm', type: 'u16', divider: 1 },
  { id: 2, key: 'manifoldPressure', type: 'u16', divider: 1 },
  { id: 3, key: 'tps', type: 'u8', divider: 1 },
  { id: 4, key: 'iat', type: 's8', divider: 1 },
  { id: 5, key: 'battery', type: 'u16', divider: 37 },
  { id: 6, key: 'ignitionAngle', type: 's8', divider: 2 },
  { id: 8, key: 'egt', type: 'u16', divider: 1, isZeroNoReading: true },
  { id: 10, key: 'knockLevel', type: 'u8', divider: 51 },
  { id: 12, key: 'afr', type: 'u8', divider: 10 },
  { id: 13, key: 'gear', type: 's8', divider: 1 },
  { id: 14, key: 'barometricPressure', type: 'u8', divider: 1 },
  { id: 19, key: 'injectorDuty', type: 'u8', divider: 2 },
  { id: 21, key: 'oilPress', type: 'u8', divider: 16 },
  { id: 22, key: 'oilTemp', type: 'u8', divider: 1, isZeroNoReading: true },
  { id: 23, key: 'fuelPressure', type: 'u8', divider: 16 },
  { id: 24, key: 'coolantTemp', type: 's16', divider: 1 },
  { id: 25, key: 'ethanolContent', type: 'u8', divider: 2 },
  { id: 27, key: 'lambda', type: 'u8', divider: 128 },
  { id: 28, key: 'speed', type: 'u16', divider: 4 },
  { id: 32, key: 'lambdaTarget', type: 'u8', divider: 100 },
  { id: 255, key: 'faultFlags', type: 'u16', divider: 1 },
];

/** Selects the dividers reported for version 3 firmware instead of those in `WIRE_CHANNELS`. */
export interface FirmwareScales {
  usesAlternativeTpsScale: boolean;
  usesAlternativeSpeedScale: boolean;
}

export const DEFAULT_FIRMWARE_SCALES: FirmwareScales = {
  usesAlternativeTpsScale: false,
  usesAlternativeSpeedScale: false,
};

const ALTERNATIVE_TPS_DIVIDER = 2;
const ALTERNATIVE_SPEED_DIVIDER = 16;

export function getDivider(wireChannel: WireChannel, scales: FirmwareScales): number {
  if (wireChannel.key === 'tps' && scales.usesAlternativeTpsScale) return ALTERNATIVE_TPS_DIVIDER;
  if (wireChannel.key === 'speed' && scales.usesAlternativeSpeedScale) return ALTERNATIVE_SPEED_DIVIDER;
  return wireChannel.divider;
}
