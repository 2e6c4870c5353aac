import type { ExportFormat } from '@engine-telemetry/core/drives/export/exportDrive';
import { useState } from 'react';

import { describeError } from '../api/describeError';
import { downloadDrive } from './downloadDrive';
import { useOpenDrive } from './openDrive';

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; format: ExportFormat; fraction: number }
  | { status: 'failed'; format: ExportFormat; message: string };

/** Not a TanStack mutation, because the page of a share link has no query client. */
export function useDriveExport(): { exportState: ExportState; startExport: (format: ExportFormat) => void } {
  const { detail, readChunks } = useOpenDrive();
  const [exportState, setExportState] = useState<ExportState>({ status: 'idle' });

  function startExport(format: ExportFormat): void {
    const onProgress = (fraction: number): void => setExportState({ status: 'running', format, fraction });
    onProgress(0);
    downloadDrive({ drive: detail.drive, format, readChunks, onProgress }).then(
      () => setExportState({ status: 'idle' }),
      (error: unknown) => setExportState({ status: 'failed', format, message: describeError(error) }),
    );
  }

  return { exportState, startExport };
}
