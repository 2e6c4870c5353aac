import { ChartLine } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSearchParams } from 'wouter';

import { ListPage } from '../layout/ListPage';
import { ButtonLink } from '../ui/ButtonLink';
import { StatusMessage } from '../ui/StatusMessage';
import { DriveList } from './DriveList';
import { VehicleFilter } from './VehicleFilter';

const NO_DRIVES_MESSAGE = (
  <StatusMessage
    icon={ChartLine}
    title="No drives yet"
    description="Sign in to the phone app with this account and turn on sync. Drives of someone else's car are under Shared with me."
  >
    <ButtonLink href="/shared">Go to Shared with me</ButtonLink>
  </StatusMessage>
);

const NO_VEHICLE_DRIVES_MESSAGE = (
  <StatusMessage
    icon={ChartLine}
    title="No drives with this vehicle"
    description="Assign a drive to it in the phone app, then sync."
  >
    <ButtonLink href="/">Show all vehicles</ButtonLink>
  </StatusMessage>
);

export function DrivesPage(): ReactNode {
  const [searchParams] = useSearchParams();
  const vehicleId = searchParams.get('vehicle') ?? undefined;
  return (
    <ListPage title="Drives">
      <VehicleFilter vehicleId={vehicleId} />
      <DriveList
        vehicleId={vehicleId}
        basePath="/drives"
        parent={{ label: 'Drives', href: '/' }}
        emptyMessage={vehicleId === undefined ? NO_DRIVES_MESSAGE : NO_VEHICLE_DRIVES_MESSAGE}
      />
    </ListPage>
  );
}
