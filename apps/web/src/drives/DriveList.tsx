import type { ListedDrive } from '@engine-telemetry/core/api/driveEndpoints';
import { groupDrivesByDay } from '@engine-telemetry/core/drives/groupDrivesByDay';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';

import { describeError } from '../api/describeError';
import { useDriveList } from '../api/queries';
import { QueryView } from '../api/QueryView';
import { Button } from '../ui/Button';
import { ButtonLink } from '../ui/ButtonLink';
import { ErrorText } from '../ui/ErrorText';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import surfaces from '../ui/surfaces.module.css';
import text from '../ui/text.module.css';
import { useNow } from '../ui/useNow';
import { VEHICLE_UNAVAILABLE_TEXT } from '../vehicles/vehicleUnavailableText';
import { DriveRow } from './DriveRow';

interface DriveListProps {
  /** Without it, the list holds all of the user's own drives. */
  vehicleId: string | undefined;
  /** A drive opens at `${basePath}/${drive.id}`. */
  basePath: string;
  emptyMessage: ReactNode;
  /** The page that is offered when the server does not find the vehicle. */
  parent: { label: string; href: string };
}

export function DriveList({ vehicleId, basePath, emptyMessage, parent }: DriveListProps): ReactNode {
  const query = useDriveList({ vehicleId });
  const nowEpochMs = useNow();

  function renderDrives(drives: ListedDrive[]): ReactNode {
    if (drives.length === 0) return emptyMessage;
    return (
      <>
        {groupDrivesByDay(drives, nowEpochMs).map((day) => (
          <section key={day.heading} className={surfaces.list}>
            <h2 className={text.label}>{day.heading}</h2>
            <ul className={surfaces.list}>
              {day.drives.map((drive) => (
                <DriveRow key={drive.id} drive={drive} href={`${basePath}/${drive.id}`} />
              ))}
            </ul>
          </section>
        ))}
        {query.isFetchNextPageError && <ErrorText message={describeError(query.error)} />}
        {query.hasNextPage && (
          <Button isBusy={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
            Show older drives
          </Button>
        )}
      </>
    );
  }

  return (
    <QueryView
      query={query}
      loading={<Skeleton label="Loading drives" rowCount={5} />}
      notFound={
        <StatusMessage icon={SearchX} {...VEHICLE_UNAVAILABLE_TEXT}>
          <ButtonLink href={parent.href}>Go to {parent.label}</ButtonLink>
        </StatusMessage>
      }
    >
      {renderDrives}
    </QueryView>
  );
}
