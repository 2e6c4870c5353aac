import type { ReactNode } from 'react';

import type { StoredVehicle } from '../../../database/vehicleRepository';
import { Screen } from '../../../ui/Screen';
import { BackHeader } from '../../../ui/ScreenHeader';
import { useActiveUserId } from '../../account/useAccount';
import { ParkedOnly } from '../../parkedLock/ParkedOnly';
import { RouteVehicleLoader } from '../../vehicles/RouteVehicleLoader';
import { SignInRequiredView } from '../SignInRequiredView';
import { GrantList } from './GrantList';
import { InvitationForm } from './InvitationForm';
import { UnsyncedVehicleView } from './UnsyncedVehicleView';

function VehicleAccess({ vehicle }: { vehicle: StoredVehicle }): ReactNode {
  const activeUserId = useActiveUserId();
  if (activeUserId === null) return <SignInRequiredView />;
  return (
    <ParkedOnly>
      {vehicle.hasOnlineCopy && vehicle.ownerId === activeUserId ? (
        <>
          <InvitationForm vehicleId={vehicle.id} />
          <GrantList vehicle={vehicle} />
        </>
      ) : (
        <UnsyncedVehicleView vehicle={vehicle} userId={activeUserId} />
      )}
    </ParkedOnly>
  );
}

export function VehicleAccessScreen(): ReactNode {
  return (
    <RouteVehicleLoader
      renderScreen={(vehicle) => (
        <Screen header={<BackHeader title="Access" subtitle={vehicle.name} />}>
          <VehicleAccess vehicle={vehicle} />
        </Screen>
      )}
    />
  );
}
