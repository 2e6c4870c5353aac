import { Users } from 'lucide-react';
import type { ReactNode } from 'react';

import { useSharedVehicles } from '../api/queries';
import { useSession } from '../auth/useSession';
import { ListPage } from '../layout/ListPage';
import { VehicleCard } from './VehicleCard';
import { VehicleGrid } from './VehicleGrid';

export function SharedVehiclesPage(): ReactNode {
  const email = useSession(({ user }) => user?.email);
  return (
    <ListPage title="Shared with me" subtitle="You can view these vehicles' drives, and change nothing.">
      <VehicleGrid
        query={useSharedVehicles()}
        emptyMessage={{
          icon: Users,
          title: 'Nothing shared with you yet',
          description: `Ask the car's owner to invite ${email}.`,
        }}
      >
        {(vehicle) => (
          <VehicleCard
            key={vehicle.id}
            vehicle={vehicle}
            href={`/shared/${vehicle.id}`}
            accessText={`Shared by ${vehicle.ownerEmail}`}
          />
        )}
      </VehicleGrid>
    </ListPage>
  );
}
