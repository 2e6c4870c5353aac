import { roundToDecimals } from '../format/numbers';

const MAIN_CHANNEL_KEYS = [
  'oilTemp',
  'oilPress',
  'coolantTemp',
  'boost',
  'afr',
  'rpm',
  'speed',
  'iat',
  'battery',
  'tps',
] as const;

export const EXTRA_CHANNEL_KEYS = [
  'manifoldPressure',
  'lambda',
  'lambdaTarget',
  'ignitionAngle',
  'knockLevel',
  'injectorDuty',
  'fuelPressure',
  'egt',
  'gear',
  'ethanolContent',
] as const;

/** All channels in catalogue order, which is also the column order of exports. */
export const CHANNEL_KEYS = [...MAIN_CHANNEL_KEYS, ...EXTRA_CHANNEL_KEYS] as const;

export type ChannelKey = (typeof CHANNEL_KEYS)[number];

/** One value per channel in the catalogue's unit; null means no fresh, valid reading. */
export type ChannelValues = Record<ChannelKey, number | null>;

export interface TelemetryValues extends ChannelValues {
  faultFlags: number | null;
}

export interface ValueRange {
  min: number;
  max: number;
}

interface Channel {
  label: string;
  shortLabel: string;
  /** The unit in which values are stored and exported. */
  unit: string;
  /** A decoded value outside this range is a decode error. */
  validRange: ValueRange;
  gaugeRange: ValueRange;
  /** Display precision. Values are stored with one decimal more. */
  decimals: number;
}

export const CHANNELS: Record<ChannelKey, Channel> = {
  oilTemp: {
    label: 'Oil temp',
    shortLabel: 'Oil temp',
    unit: '°C',
    validRange: { min: -40, max: 220 },
    gaugeRange: { min: 40, max: 160 },
    decimals: 0,
  },
  oilPress: {
    label: 'Oil pressure',
    shortLabel: 'Oil press',
    unit: 'bar',
    validRange: { min: 0, max: 16 },
    gaugeRange: { min: 0, max: 8 },
    decimals: 1,
  },
  coolantTemp: {
    label: 'Coolant',
    shortLabel: 'Coolant',
    unit: '°C',
    validRange: { min: -40, max: 220 },
    gaugeRange: { min: 40, max: 130 },
    decimals: 0,
  },
  boost: {
    label: 'Boost',
    shortLabel: 'Boost',
    unit: 'bar',
    validRange: { min: -1.2, max: 5.5 },
    gaugeRange: { min: -1, max: 2 },
    decimals: 2,
  },
  afr: {
    label: 'AFR',
    shortLabel: 'AFR',
    unit: ':1',
    validRange: { min: 4, max: 25.5 },
    gaugeRange: { min: 10, max: 20 },
    decimals: 1,
  },
  rpm: {
    label: 'RPM',
    shortLabel: 'RPM',
    unit: 'rpm',
    validRange: { min: 0, max: 15000 },
    gaugeRange: { min: 0, max: 9000 },
    decimals: 0,
  },
  speed: {
    label: 'Speed',
    shortLabel: 'Speed',
    unit: 'km/h',
    validRange: { min: 0, max: 500 },
    gaugeRange: { min: 0, max: 260 },
    decimals: 0,
  },
  iat: {
    label: 'Intake air',
    shortLabel: 'Intake',
    unit: '°C',
    validRange: { min: -40, max: 127 },
    gaugeRange: { min: 0, max: 80 },
    decimals: 0,
  },
  battery: {
    label: 'Battery',
    shortLabel: 'Battery',
    unit: 'V',
    validRange: { min: 0, max: 25 },
    gaugeRange: { min: 10, max: 16 },
    decimals: 1,
  },
  tps: {
    label: 'Throttle',
    shortLabel: 'Throttle',
    unit: '%',
    validRange: { min: 0, max: 100 },
    gaugeRange: { min: 0, max: 100 },
    decimals: 0,
  },
  manifoldPressure: {
    label: 'Manifold pressure',
    shortLabel: 'MAP',
    unit: 'kPa',
    validRange: { min: 0, max: 600 },
    gaugeRange: { min: 0, max: 300 },
    decimals: 0,
  },
  lambda: {
    label: 'Lambda',
    shortLabel: 'Lambda',
    unit: '',
    validRange: { min: 0.3, max: 2 },
    gaugeRange: { min: 0.7, max: 1.3 },
    decimals: 2,
  },
  lambdaTarget: {
    label: 'Lambda target',
    shortLabel: 'Target',
    unit: '',
    validRange: { min: 0.3, max: 2 },
    gaugeRange: { min: 0.7, max: 1.3 },
    decimals: 2,
  },
  ignitionAngle: {
    label: 'Ignition angle',
    shortLabel: 'Ignition',
    unit: '°',
    validRange: { min: -64, max: 64 },
    gaugeRange: { min: -20, max: 50 },
    decimals: 1,
  },
  knockLevel: {
    label: 'Knock level',
    shortLabel: 'Knock',
    unit: 'V',
    validRange: { min: 0, max: 5 },
    gaugeRange: { min: 0, max: 5 },
    decimals: 2,
  },
  injectorDuty: {
    label: 'Injector duty',
    shortLabel: 'Injector',
    unit: '%',
    validRange: { min: 0, max: 127.5 },
    gaugeRange: { min: 0, max: 100 },
    decimals: 0,
  },
  fuelPressure: {
    label: 'Fuel pressure',
    shortLabel: 'Fuel press',
    unit: 'bar',
    validRange: { min: 0, max: 16 },
    gaugeRange: { min: 0, max: 8 },
    decimals: 1,
  },
  egt: {
    label: 'Exhaust temp',
    shortLabel: 'Exhaust',
    unit: '°C',
    validRange: { min: 0, max: 1400 },
    gaugeRange: { min: 200, max: 1100 },
    decimals: 0,
  },
  gear: {
    label: 'Gear',
    shortLabel: 'Gear',
    unit: '',
    validRange: { min: -1, max: 10 },
    gaugeRange: { min: 0, max: 6 },
    decimals: 0,
  },
  ethanolContent: {
    label: 'Ethanol',
    shortLabel: 'Ethanol',
    unit: '%',
    validRange: { min: 0, max: 100 },
    gaugeRange: { min: 0, max: 100 },
    decimals: 0,
  },
};

export const EMPTY_VALUES: Readonly<TelemetryValues> = {
  ...(Object.fromEntries(CHANNEL_KEYS.map((key) => [key, null])) as ChannelValues),
  faultFlags: null,
};

export function isChannelKey(key: string): key is ChannelKey {
  return Object.hasOwn(CHANNELS, key);
}

export function roundToStoredPrecision(channelKey: ChannelKey, value: number): number {
  return roundToDecimals(value, CHANNELS[channelKey].decimals + 1);
}
