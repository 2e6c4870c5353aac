import { formatDayAndTime } from '@engine-telemetry/core/format/dates';
import { ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';

import { describeError } from '../api/describeError';
import { useDriveList } from '../api/queries';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useNow } from '../ui/useNow';
import styles from './pulls.module.css';

interface DriveSelectProps {
  vehicleId: string;
  openDriveId: string;
  value: string;
  onChange: (driveId: string) => void;
}

/** Chooses among a vehicle's drives that have pulls. */
export function DriveSelect({ vehicleId, openDriveId, value, onChange }: DriveSelectProps): ReactNode {
  const query = useDriveList({ vehicleId, filter: 'withPulls' });
  const otherDrives = query.data?.filter(({ id }) => id !== openDriveId) ?? [];
  const nowEpochMs = useNow();

  return (
    <>
      <div className={styles.select}>
        <select aria-label="Show pulls from" value={value} onChange={(event) => onChange(event.target.value)}>
          <option value={openDriveId}>This drive</option>
          {otherDrives.map(({ id, name, startedAt }) => (
            <option key={id} value={id}>
              {name} · {formatDayAndTime(startedAt, nowEpochMs)}
            </option>
          ))}
        </select>
        <ChevronDown size={18} />
      </div>
      {query.hasNextPage && (
        <Button variant="plain" isBusy={query.isFetching} onClick={() => void query.fetchNextPage()}>
          List older drives too
        </Button>
      )}
      {query.isError && (
        <Notice title="Can't list the other drives" detail={describeError(query.error)}>
          <Button onClick={() => void query.refetch()}>Try again</Button>
        </Notice>
      )}
    </>
  );
}
