import { EMPTY_VEHICLE_FORM, type VehicleDetails } from '@engine-telemetry/core/vehicles/vehicleForm';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { useConnectionState } from '../connection/useConnectionState';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { useCreateVehicle } from './useVehicles';
import { VehicleForm } from './VehicleForm';

/** The optional route parameter `driveId` names a drive to assign to the new vehicle. */
export function NewVehicleScreen(): ReactNode {
  const { driveId } = useLocalSearchParams<{ driveId?: string }>();
  const { driveRepository } = useRuntime();
  const { clock } = useServices();
  const rememberedInterface = useConnectionState((state) => state.rememberedInterface);
  const [hasInterface, setHasInterface] = useState(rememberedInterface?.vehicleId === null);
  const createVehicle = useCreateVehicle(hasInterface ? rememberedInterface?.id : undefined);

  async function saveVehicle(details: VehicleDetails): Promise<void> {
    const vehicleId = await createVehicle(details);
    if (driveId !== undefined) await driveRepository.assignVehicle(driveId, vehicleId, clock.getEpochMs());
  }

  return (
    <Screen header={<BackHeader title="New vehicle" />}>
      <ParkedOnly>
        <VehicleForm defaultValues={EMPTY_VEHICLE_FORM} saveVehicle={saveVehicle} onSaved={navigateBack}>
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
