/** The one sample format of SQLite, the API and PostgreSQL: JSON with one array per column. */
import * as v from 'valibot';

import { CHANNEL_KEYS } from '../telemetry/channels';
import { SAMPLES_PER_CHUNK } from './sampleTiming';

/** Non-null only at the samples to which a real GPS fix is attached. `gpsAccuracy` is in metres. */
export const ROUTE_COLUMN_KEYS = ['lat', 'lon', 'gpsAccuracy'] as const;

export const COLUMN_KEYS = [...CHANNEL_KEYS, 'faultFlags', ...ROUTE_COLUMN_KEYS] as const;

export type ColumnKey = (typeof COLUMN_KEYS)[number];
export type SampleColumn = (number | null)[];

export interface SampleChunk {
  /** `SAMPLES_PER_CHUNK`, except in the last chunk of a drive. */
  sampleCount: number;
  /** Each column has `sampleCount` entries. A column with no value is omitted. */
  columns: Partial<Record<ColumnKey, SampleColumn>>;
}

/** Reads consecutive chunks of one drive. Resolves with `chunkCount` entries; a damaged or missing chunk is null. */
export type ChunkReader = (firstChunkIndex: number, chunkCount: number) => Promise<(SampleChunk | null)[]>;

// v.array() allocates a result object per element, and a chunk has up to 14,400 elements.
export const sampleColumnSchema = v.custom<SampleColumn>(
  (input) => Array.isArray(input) && input.every((value) => value === null || Number.isFinite(value)),
  'must be an array of finite numbers and nulls',
);

export const sampleChunkSchema: v.GenericSchema<SampleChunk> = v.pipe(
  v.object({
    sampleCount: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(SAMPLES_PER_CHUNK)),
    columns: v.record(v.picklist(COLUMN_KEYS), sampleColumnSchema),
  }),
  v.forward(
    v.check(
      ({ sampleCount, columns }) => Object.values(columns).every((column) => column.length === sampleCount),
      'every column must have sampleCount entries',
    ),
    ['columns'],
  ),
);
