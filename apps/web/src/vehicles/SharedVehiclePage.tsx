import { ChartLine } from 'lucide-react';
import type { ReactNode } from 'react';

import { useSharedVehicles } from '../api/queries';
import { DriveList } from '../drives/DriveList';
import { StatusMessage } from '../ui/StatusMessage';
import { VehiclePage } from './VehiclePage';

const PARENT_PAGE = { label: 'Shared with me', href: '/shared' };

export function SharedVehiclePage({ vehicleId }: { vehicleId: string }): ReactNode {
  return (
    <VehiclePage
      query={useSharedVehicles()}
      vehicleId={vehicleId}
      parent={PARENT_PAGE}
      getSubtitle={({ ownerEmail }) => `Shared by ${ownerEmail} · Read-only`}
    >
      {({ id }) => (
        <DriveList
          vehicleId={id}
          basePath="/shared/drives"
          parent={PARENT_PAGE}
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
