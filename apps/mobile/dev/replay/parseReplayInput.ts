import { encodeFrames, type WireValues } from '@engine-telemetry/core/dev/frameEncoder';
import type { GpsPosition } from '@engine-telemetry/core/drives/chunkBuilder';
import { WIRE_CHANNELS } from '@engine-telemetry/core/telemetry/wireChannels';

import { parseHexCell, parseNumberCell } from './cellParsers';
import { parseCsvTable, TIME_COLUMN } from './csvTable';
import { InputError } from './inputError';

const MAX_DURATION_HOURS = 24;
const DEFAULT_BAROMETRIC_PRESSURE_KPA = 101;
const CHANNEL_COLUMNS = [...WIRE_CHANNELS.map(({ key }) => key), 'boost'];

export interface ReplayRow {
  /** From the first row. */
  elapsedMs: number;
  /** What the interface sends at that time. */
  bytes: Uint8Array;
  position: GpsPosition | null;
}

type GetNumber = (columnName: string) => number | undefined;

function checkColumns(columnNames: string[]): void {
  const hasChannels = columnNames.some((name) => CHANNEL_COLUMNS.includes(name));
  const isRawCapture = columnNames.includes('hex');
  const hasData = hasChannels || isRawCapture || columnNames.includes('lat');
  if (!hasData || (hasChannels && isRawCapture)) {
    throw new InputError('the header must have either channel columns, such as rpm, or a hex column');
  }
  if (columnNames.includes('lat') !== columnNames.includes('lon')) {
    throw new InputError('the header must have both lat and lon, or neither');
  }
}

function readWireValues(getNumber: GetNumber): WireValues {
  const values: WireValues = {};
  for (const { key } of WIRE_CHANNELS) values[key] = getNumber(key);

  // The app's own export has boost, which the wire carries as the difference of two pressures.
  const boostBar = getNumber('boost');
  if (boostBar !== undefined) {
    values.manifoldPressure ??=
      (values.barometricPressure ?? DEFAULT_BAROMETRIC_PRESSURE_KPA) + boostBar * 100;
    values.barometricPressure ??= values.manifoldPressure - boostBar * 100;
  }
  return values;
}

function readPosition(getNumber: GetNumber): GpsPosition | null {
  const lat = getNumber('lat');
  const lon = getNumber('lon');
  if (lat === undefined && lon === undefined) return null;
  if (lat === undefined || lon === undefined) {
    throw new InputError('the row must have both lat and lon, or neither');
  }
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new InputError(`lat ${lat} and lon ${lon} must be decimal degrees within ±90 and ±180`);
  }
  // Loggers write 0, 0 until they have a fix.
  return lat === 0 && lon === 0 ? null : { lat, lon, accuracyMetres: null };
}

/** Returns a function that is given each row's time in turn, and returns the time since the first row. */
function createElapsedTimeReader(): (timeMs: number | undefined) => number {
  let firstTimeMs: number | undefined;
  let previousTimeMs = -Infinity;
  return (timeMs) => {
    if (timeMs === undefined) throw new InputError(`${TIME_COLUMN} is empty`);
    if (timeMs < previousTimeMs) {
      throw new InputError(`${TIME_COLUMN} ${timeMs} is less than the previous row's ${previousTimeMs}`);
    }
    firstTimeMs ??= timeMs;
    previousTimeMs = timeMs;
    if (timeMs - firstTimeMs > MAX_DURATION_HOURS * 3_600_000) {
      throw new InputError(
        `${TIME_COLUMN} ${timeMs} is more than ${MAX_DURATION_HOURS} h after the first row`,
      );
    }
    return Math.round(timeMs - firstTimeMs);
  };
}

/** Parses a log or a raw capture. Throws an `InputError` when `text` is neither. */
export function parseReplayInput(text: string): { rows: ReplayRow[]; unknownColumnNames: string[] } {
  const table = parseCsvTable(text, [TIME_COLUMN, ...CHANNEL_COLUMNS, 'hex', 'lat', 'lon']);
  checkColumns(table.columnNames);
  const isRawCapture = table.columnNames.includes('hex');
  const readElapsedMs = createElapsedTimeReader();

  const rows = table.mapRows((getCell) => {
    const getNumber: GetNumber = (columnName) => parseNumberCell(columnName, getCell(columnName));
    return {
      elapsedMs: readElapsedMs(getNumber(TIME_COLUMN)),
      bytes: isRawCapture ? parseHexCell(getCell('hex')) : encodeFrames(readWireValues(getNumber)),
      position: readPosition(getNumber),
    };
  });
  if (rows.every(({ bytes, position }) => bytes.length === 0 && position === null)) {
    throw new InputError('no row has engine data or a position');
  }
  return { rows, unknownColumnNames: table.unknownColumnNames };
}
