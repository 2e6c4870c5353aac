import { EMPTY_VEHICLE_FORM } from '@engine-telemetry/core/vehicles/vehicleForm';
import { useMutation } from '@tanstack/react-query';
import Car from 'lucide-react-native/icons/car';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';

import type { StoredInterface } from '../../database/interfaceRepository';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { RadioRow } from '../../ui/RadioRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { SAVE_FAILED_MESSAGE } from '../../ui/Toast';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { useCreateVehicle, useVehicles } from '../vehicles/useVehicles';
import { VehicleForm } from '../vehicles/VehicleForm';

interface InterfaceVehiclePickerProps {
  storedInterface: StoredInterface;
  onAssigned: () => void;
}

/** Assigns `storedInterface` to an existing vehicle, or to a new one that only needs a name. */
export function InterfaceVehiclePicker({
  storedInterface,
  onAssigned,
}: InterfaceVehiclePickerProps): ReactNode {
  const { interfaceRepository } = useRuntime();
  const { data: vehicles = [] } = useVehicles();
  const createVehicle = useCreateVehicle(storedInterface.id);
  const assignment = useMutation({
    mutationFn: (vehicleId: string | null) =>
      interfaceRepository.assignVehicle(storedInterface.id, vehicleId),
    onSuccess: onAssigned,
  });

  return (
    <ParkedOnly>
      {vehicles.length > 0 && (
        <Section title="Which car is it in?">
          <RowGroup>
            {vehicles.map(({ id, name }) => (
              <RadioRow
                key={id}
                icon={Car}
                label={name}
                isSelected={id === storedInterface.vehicleId}
                onSelect={() => assignment.mutate(id)}
              />
            ))}
            {storedInterface.vehicleId !== null && (
              <RadioRow
                icon={CircleSlash}
                label="No vehicle"
                isSelected={false}
                onSelect={() => assignment.mutate(null)}
              />
            )}
          </RowGroup>
          {assignment.isError && <ErrorMessage message={SAVE_FAILED_MESSAGE} />}
        </Section>
      )}
      <Section title={vehicles.length > 0 ? 'Or add another car' : 'Name your car'}>
        <VehicleForm
          isNameOnly
          defaultValues={EMPTY_VEHICLE_FORM}
          saveVehicle={createVehicle}
          onSaved={onAssigned}
        />
      </Section>
    </ParkedOnly>
  );
}
