import { EMPTY_VEHICLE_FORM } from '@engine-telemetry/core/vehicles/vehicleForm';
import { useState, type ReactNode } from 'react';

import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { useConnectionState } from '../connection/useConnectionState';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { useCreateVehicle } from './useVehicles';
import { VehicleForm } from './VehicleForm';

export function NewVehicleScreen(): ReactNode {
  const rememberedInterface = useConnectionState((state) => state.rememberedInterface);
  const [hasInterface, setHasInterface] = useState(rememberedInterface?.vehicleId === null);
  const createVehicle = useCreateVehicle(hasInterface ? rememberedInterface?.id : undefined);

  return (
    <Screen header={<BackHeader title="New vehicle" />}>
      <ParkedOnly>
        <VehicleForm defaultValues={EMPTY_VEHICLE_FORM} saveVehicle={createVehicle} onSaved={navigateBack}>
          {rememberedInterface !== null && (
            <SwitchRow
              label={`${rememberedInterface.displayName} is in this car`}
              description="Its new drives are filed here"
              value={hasInterface}
              onValueChange={setHasInterface}
            />
          )}
        </VehicleForm>
      </ParkedOnly>
    </Screen>
  );
}
