/** The output depends on the samples alone: not on the locale, the display units or any name that a user typed. */
import { formatFileTimestamp } from '../../format/dates';
import { iterateChunks } from '../iterateChunks';
import type { ChunkReader, SampleChunk } from '../sampleChunk';
import { getChunkCount, getChunkSampleCount, SAMPLE_INTERVAL_MS, SAMPLES_PER_CHUNK } from '../sampleTiming';
import { EXPORT_COLUMN_KEYS, EXPORT_FORMATS, type ExportFormatDefinition } from './exportFormats';

export type ExportFormat = keyof typeof EXPORT_FORMATS;

interface ExportOptions {
  format: ExportFormat;
  sampleCount: number;
  readChunks: ChunkReader;
  /** Receives the header, then the rows of one chunk at a time. The export waits for each call. */
  writeText: (text: string) => void | Promise<void>;
  onProgress?: (fraction: number) => void;
  /** Once it is aborted, the export resolves early with the file incomplete. */
  signal?: { readonly aborted: boolean };
}

function formatChunkRows(chunk: SampleChunk, chunkIndex: number, definition: ExportFormatDefinition): string {
  const columns = EXPORT_COLUMN_KEYS.map((columnKey) => chunk.columns[columnKey] ?? []);
  const rows: string[] = [];
  for (let index = 0; index < chunk.sampleCount; index += 1) {
    const time = definition.formatTime((chunkIndex * SAMPLES_PER_CHUNK + index) * SAMPLE_INTERVAL_MS);
    // join() writes null and undefined as empty cells.
    const cells = columns.map((column) => column[index]).join(definition.separator);
    rows.push(`${time}${definition.separator}${cells}\n`);
  }
  return rows.join('');
}

/** Writes one row per sample. The rows of a damaged chunk hold only their time. */
export async function exportDrive(options: ExportOptions): Promise<{ damagedChunkCount: number }> {
  const { format, sampleCount, readChunks, writeText, onProgress, signal } = options;
  const definition = EXPORT_FORMATS[format];
  let damagedChunkCount = 0;

  await writeText(definition.headerRows.map((cells) => `${cells.join(definition.separator)}\n`).join(''));
  for await (const { chunkIndex, chunk } of iterateChunks(readChunks, sampleCount)) {
    if (signal?.aborted) break;
    if (chunk === null) damagedChunkCount += 1;
    const rows = { sampleCount: getChunkSampleCount(chunkIndex, sampleCount), columns: chunk?.columns ?? {} };
    await writeText(formatChunkRows(rows, chunkIndex, definition));
    onProgress?.((chunkIndex + 1) / getChunkCount(sampleCount));
  }
  return { damagedChunkCount };
}

/** "drive-2027-01-08-1420.csv" */
export function getExportFileName(startedAt: number, format: ExportFormat): string {
  return `drive-${formatFileTimestamp(startedAt)}.${format}`;
}

export function getExportMimeType(format: ExportFormat): string {
  return EXPORT_FORMATS[format].mimeType;
}
