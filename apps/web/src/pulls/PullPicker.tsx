import { useState, type ReactNode } from 'react';

import { useDriveDetail } from '../api/queries';
import { QueryView } from '../api/QueryView';
import { useOpenDrive } from '../driveView/openDrive';
import { Skeleton } from '../ui/Skeleton';
import { DriveSelect } from './DriveSelect';
import { PullList } from './PullList';
import styles from './pulls.module.css';
import type { PullSlotsProps } from './pullSlotsProps';

function OtherDrivePulls({ driveId, ...slotsProps }: PullSlotsProps & { driveId: string }): ReactNode {
  const query = useDriveDetail(driveId);
  return (
    <QueryView query={query} loading={<Skeleton label="Loading pulls" rowCount={4} rowHeight={52} />}>
      {(detail) => <PullList detail={detail} {...slotsProps} />}
    </QueryView>
  );
}

/** Lists the pulls of the open drive or, except for a link holder, of another drive of its vehicle. */
export function PullPicker(slotsProps: PullSlotsProps): ReactNode {
  const { detail } = useOpenDrive();
  const { drive, role } = detail;
  const [driveId, setDriveId] = useState(drive.id);

  return (
    <div className={styles.picker}>
      {role !== 'linkHolder' && drive.vehicleId !== null && (
        <DriveSelect
          vehicleId={drive.vehicleId}
          openDriveId={drive.id}
          value={driveId}
          onChange={setDriveId}
        />
      )}
      {driveId === drive.id ? (
        <PullList detail={detail} {...slotsProps} />
      ) : (
        <OtherDrivePulls driveId={driveId} {...slotsProps} />
      )}
    </div>
  );
}
