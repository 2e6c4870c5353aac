import type { Drive } from '@engine-telemetry/core/drives/drive';
import {
  exportDrive,
  getExportFileName,
  getExportMimeType,
  type ExportFormat,
} from '@engine-telemetry/core/drives/export/exportDrive';
import type { ChunkReader } from '@engine-telemetry/core/drives/sampleChunk';

/** The browser reads the object URL some time after the click, and reports no event for it. */
const OBJECT_URL_LIFETIME_MS = 60_000;

interface DownloadOptions {
  drive: Drive;
  format: ExportFormat;
  readChunks: ChunkReader;
  onProgress: (fraction: number) => void;
}

export async function downloadDrive({
  drive,
  format,
  readChunks,
  onProgress,
}: DownloadOptions): Promise<void> {
  const parts: Blob[] = [];
  await exportDrive({
    format,
    sampleCount: drive.sampleCount,
    readChunks,
    onProgress,
    // A Blob keeps its text outside the JavaScript heap.
    writeText: (text) => void parts.push(new Blob([text])),
  });

  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: getExportMimeType(format) }));
  link.download = getExportFileName(drive.startedAt, format);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
