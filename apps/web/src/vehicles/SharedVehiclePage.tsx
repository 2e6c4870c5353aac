import { ChartLine } from 'lucide-react';
import type { ReactNode } from 'react';

import { useSharedVehicles } from '../api/queries';
import { DriveList } from '../drives/DriveList';
import { StatusMessage } from '../ui/StatusMessage';
import { VehiclePage } from './VehiclePage';

export function SharedVehiclePage({ vehicleId }: { vehicleId: string }): ReactNode {
  return (
    <VehiclePage
      query={useSharedVehicles()}
      vehicleId={vehicleId}
      parent={{ label: 'Shared with me', href: '/shared' }}
      getSubtitle={({ ownerEmail }) => `Shared by ${ownerEmail} · View only`}
    >
      {({ id }) => (
        <DriveList
          vehicleId={id}
          basePath="/shared/drives"
          emptyMessage={
            <StatusMessage
              icon={ChartLine}
              title="No drives yet"
              description="Drives appear here once the owner records and syncs them."
            />
          }
        />
      )}
    </VehiclePage>
  );
}
