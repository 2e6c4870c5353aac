import { formatFullDateTime } from '@engine-telemetry/core/format/dates';
import { FileDown } from 'lucide-react';
import type { ReactNode } from 'react';

import { DriveStatistics } from '../drives/DriveStatistics';
import { formatDriveSubtitle } from '../drives/formatDriveSubtitle';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PageTitle } from '../ui/PageTitle';
import styles from './DriveHeader.module.css';
import { useOpenDrive } from './openDrive';
import { useDriveExport } from './useDriveExport';

const EXPORT_BUTTONS = [
  { format: 'csv', label: 'Export CSV', description: 'Export CSV for spreadsheets' },
  { format: 'msl', label: 'MSL', description: 'Export MSL for MegaLogViewer' },
] as const;

export function DriveHeader({ actions }: { actions: ReactNode }): ReactNode {
  const { drive, role } = useOpenDrive().detail;
  const { exportState, startExport } = useDriveExport();
  const subtitle = formatDriveSubtitle(formatFullDateTime(drive.startedAt), drive);
  const runningExport = exportState.status === 'running' ? exportState : null;

  return (
    <>
      <div className={styles.header}>
        <PageTitle title={drive.name} subtitle={role === 'owner' ? subtitle : `${subtitle} · Read-only`} />
        <DriveStatistics drive={drive} />
        <div className={styles.actions}>
          {EXPORT_BUTTONS.map(({ format, label, description }) => (
            <Button
              key={format}
              icon={FileDown}
              title={description}
              aria-label={description}
              isBusy={runningExport?.format === format}
              disabled={runningExport !== null && runningExport.format !== format}
              onClick={() => startExport(format)}
            >
              {runningExport?.format === format ? `${Math.round(runningExport.fraction * 100)} %` : label}
            </Button>
          ))}
          {actions}
        </div>
      </div>
      {exportState.status === 'failed' && (
        <Notice title="The export failed" detail={exportState.message}>
          <Button onClick={() => startExport(exportState.format)}>Try again</Button>
        </Notice>
      )}
    </>
  );
}
