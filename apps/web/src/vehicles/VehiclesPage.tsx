import { Car } from 'lucide-react';
import type { ReactNode } from 'react';

import { useOwnedVehicles } from '../api/queries';
import { ListPage } from '../layout/ListPage';
import { VehicleCard } from './VehicleCard';
import { VehicleGrid } from './VehicleGrid';

function describeAccess(granteeCount: number): string {
  if (granteeCount === 0) return 'Only you have access';
  return `Shared with ${granteeCount} ${granteeCount === 1 ? 'person' : 'people'}`;
}

export function VehiclesPage(): ReactNode {
  return (
    <ListPage title="Vehicles" subtitle="Choose a vehicle to manage who can see its drives.">
      <VehicleGrid
        query={useOwnedVehicles()}
        emptyMessage={{
          icon: Car,
          title: 'No vehicles yet',
          description: 'Add your car in the phone app and turn on sync.',
        }}
      >
        {(vehicle) => (
          <VehicleCard
            key={vehicle.id}
            vehicle={vehicle}
            href={`/vehicles/${vehicle.id}`}
            accessText={describeAccess(vehicle.granteeCount)}
          />
        )}
      </VehicleGrid>
    </ListPage>
  );
}
