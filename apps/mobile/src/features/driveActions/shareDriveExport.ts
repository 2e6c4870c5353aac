import type { Drive } from '@engine-telemetry/core/drives/drive';
import {
  exportDrive,
  type ExportFormat,
  getExportFileName,
  getExportMimeType,
} from '@engine-telemetry/core/drives/export/exportDrive';
import type { ChunkReader } from '@engine-telemetry/core/drives/sampleChunk';

import type { Services } from '../../services/services';

interface DriveExport {
  drive: Pick<Drive, 'startedAt' | 'sampleCount'>;
  format: ExportFormat;
  readChunks: ChunkReader;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Writes the file and opens the share sheet. A cancelled or failed export is deleted, never shared. */
export async function shareDriveExport(
  { fileExporter, clock }: Pick<Services, 'fileExporter' | 'clock'>,
  { drive, ...options }: DriveExport,
): Promise<{ damagedChunkCount: number }> {
  const file = fileExporter.createFile(
    getExportFileName(drive.startedAt, options.format),
    getExportMimeType(options.format),
  );
  try {
    const result = await exportDrive({
      ...options,
      sampleCount: drive.sampleCount,
      writeText(text) {
        file.appendText(text);
        return clock.yieldToEventLoop();
      },
    });
    if (options.signal.aborted) file.deleteFile();
    else await file.shareFile();
    return result;
  } catch (error) {
    file.deleteFile();
    throw error;
  }
}
