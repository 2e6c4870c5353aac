import { CHANNEL_KEYS, CHANNELS, isChannelKey } from '../../telemetry/channels';

export const EXPORT_COLUMN_KEYS = [...CHANNEL_KEYS, 'lat', 'lon'] as const;

type ExportColumnKey = (typeof EXPORT_COLUMN_KEYS)[number];

export interface ExportFormatDefinition {
  mimeType: string;
  separator: string;
  headerRows: string[][];
  formatTime: (elapsedMs: number) => string;
}

/** The abbreviations that tuning tools use. */
const MSL_COLUMN_NAMES: Record<ExportColumnKey, string> = {
  oilTemp: 'Oil Temp',
  oilPress: 'Oil Pressure',
  coolantTemp: 'CLT',
  boost: 'Boost',
  afr: 'AFR',
  rpm: 'RPM',
  speed: 'Speed',
  iat: 'IAT',
  battery: 'Batt V',
  tps: 'TPS',
  manifoldPressure: 'MAP',
  lambda: 'Lambda',
  lambdaTarget: 'Lambda Target',
  ignitionAngle: 'Ignition Angle',
  knockLevel: 'Knock Level',
  injectorDuty: 'Injector Duty',
  fuelPressure: 'Fuel Pressure',
  egt: 'EGT',
  gear: 'Gear',
  ethanolContent: 'Ethanol',
  lat: 'Latitude',
  lon: 'Longitude',
};

/** An MSL file declares no encoding, so it holds only ASCII. A ratio gets a word, so that no unit is empty. */
const MSL_UNITS: Record<string, string> = { '°C': 'C', '°': 'deg', ':1': 'AFR', '': 'none' };

function getMslUnit(columnKey: ExportColumnKey): string {
  const unit = isChannelKey(columnKey) ? CHANNELS[columnKey].unit : '°';
  return MSL_UNITS[unit] ?? unit;
}

/** By file extension. */
export const EXPORT_FORMATS: Record<'csv' | 'msl', ExportFormatDefinition> = {
  csv: {
    mimeType: 'text/csv',
    separator: ',',
    headerRows: [['t_ms', ...EXPORT_COLUMN_KEYS]],
    formatTime: String,
  },
  msl: {
    // With a text type, Android's share targets and some browsers append their own extension.
    mimeType: 'application/octet-stream',
    separator: '\t',
    headerRows: [
      ['Time', ...EXPORT_COLUMN_KEYS.map((columnKey) => MSL_COLUMN_NAMES[columnKey])],
      ['s', ...EXPORT_COLUMN_KEYS.map(getMslUnit)],
    ],
    formatTime: (elapsedMs) => (elapsedMs / 1_000).toFixed(3),
  },
};
