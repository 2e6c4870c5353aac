import { toVehicleFormValues } from '@engine-telemetry/core/vehicles/vehicleForm';
import type { ReactNode } from 'react';

import type { StoredVehicle } from '../../database/vehicleRepository';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { RouteVehicleLoader } from './RouteVehicleLoader';
import { VehicleForm } from './VehicleForm';

function VehicleEditor({ vehicle }: { vehicle: StoredVehicle }): ReactNode {
  const { vehicleRepository } = useRuntime();
  const { clock } = useServices();
  return (
    <Screen header={<BackHeader title="Edit vehicle" subtitle={vehicle.name} />}>
      <ParkedOnly>
        <VehicleForm
          defaultValues={toVehicleFormValues(vehicle)}
          saveVehicle={(details) => vehicleRepository.updateVehicle(vehicle.id, details, clock.getEpochMs())}
          onSaved={navigateBack}
        />
      </ParkedOnly>
    </Screen>
  );
}

export function EditVehicleScreen(): ReactNode {
  return <RouteVehicleLoader renderScreen={(vehicle) => <VehicleEditor vehicle={vehicle} />} />;
}
