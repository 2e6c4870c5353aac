/** Changes a `SampleChunk` in place. After each call the chunk satisfies `sampleChunkSchema`. */
import { roundToDecimals } from '../format/numbers';
import { CHANNEL_KEYS, roundToStoredPrecision, type TelemetryValues } from '../telemetry/channels';
import type { Coordinate } from './route';
import { COLUMN_KEYS, type ColumnKey, ROUTE_COLUMN_KEYS, type SampleChunk } from './sampleChunk';

/** About 0.1 m. */
const COORDINATE_DECIMALS = 6;

export interface GpsPosition extends Coordinate {
  accuracyMetres: number | null;
}

function setValue(chunk: SampleChunk, columnKey: ColumnKey, index: number, value: number | null): void {
  if (value === null && chunk.columns[columnKey] === undefined) return;
  const column = (chunk.columns[columnKey] ??= new Array<null>(chunk.sampleCount).fill(null));
  column[index] = value;
}

/** Rounds `values` to their stored precision. An absent key is null. */
export function appendSample(chunk: SampleChunk, values: Partial<TelemetryValues>): void {
  const index = chunk.sampleCount;
  chunk.sampleCount += 1;
  for (const channelKey of CHANNEL_KEYS) {
    const value = values[channelKey] ?? null;
    setValue(chunk, channelKey, index, value === null ? null : roundToStoredPrecision(channelKey, value));
  }
  setValue(chunk, 'faultFlags', index, values.faultFlags ?? null);
  for (const columnKey of ROUTE_COLUMN_KEYS) setValue(chunk, columnKey, index, null);
}

/** `index` is relative to the chunk and less than its `sampleCount`. */
export function attachPosition(chunk: SampleChunk, index: number, position: GpsPosition): void {
  const { lat, lon, accuracyMetres } = position;
  setValue(chunk, 'lat', index, roundToDecimals(lat, COORDINATE_DECIMALS));
  setValue(chunk, 'lon', index, roundToDecimals(lon, COORDINATE_DECIMALS));
  setValue(chunk, 'gpsAccuracy', index, accuracyMetres === null ? null : roundToDecimals(accuracyMetres, 1));
}

/** Keeps the first `sampleCount` samples. */
export function truncateChunk(chunk: SampleChunk, sampleCount: number): void {
  chunk.sampleCount = sampleCount;
  for (const columnKey of COLUMN_KEYS) {
    const column = chunk.columns[columnKey];
    column?.splice(sampleCount);
    if (column?.every((value) => value === null)) delete chunk.columns[columnKey];
  }
}
