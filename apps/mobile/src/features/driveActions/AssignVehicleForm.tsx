import type { Drive } from '@engine-telemetry/core/drives/drive';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { LoadErrorView } from '../../ui/LoadErrorView';
import { LoadingView } from '../../ui/LoadingView';
import { RadioRow } from '../../ui/RadioRow';
import { RowGroup } from '../../ui/RowGroup';
import { SAVE_FAILED_MESSAGE } from '../../ui/Toast';
import { useVehicles } from '../vehicles/useVehicles';

export function AssignVehicleForm({ drive, onClose }: { drive: Drive; onClose: () => void }): ReactNode {
  const { driveRepository } = useRuntime();
  const { clock } = useServices();
  const vehicles = useVehicles();
  const assignment = useMutation({
    mutationFn: (vehicleId: string | null) =>
      driveRepository.assignVehicle(drive.id, vehicleId, clock.getEpochMs()),
    onSuccess: onClose,
  });

  function openNewVehicle(): void {
    onClose();
    router.dismissTo(`/vehicles/new?driveId=${drive.id}`, { withAnchor: true });
  }

  if (vehicles.isPending) return <LoadingView label="Loading vehicles…" />;
  if (vehicles.isError) {
    return <LoadErrorView title="Couldn't read your vehicles" onRetry={() => void vehicles.refetch()} />;
  }
  if (vehicles.data.length === 0) {
    return (
      <>
        <AppText color="textSecondary">
          Add your car first. You can then filter History by it and compare pulls across its drives.
        </AppText>
        <Button label="Add vehicle" icon={Plus} onPress={openNewVehicle} />
      </>
    );
  }
  return (
    <>
      <RowGroup>
        {[...vehicles.data, { id: null, name: 'No vehicle' }].map(({ id, name }) => (
          <RadioRow
            key={id ?? 'none'}
            label={name}
            isSelected={id === drive.vehicleId}
            onSelect={() => assignment.mutate(id)}
          />
        ))}
      </RowGroup>
      {assignment.isError && <ErrorMessage message={SAVE_FAILED_MESSAGE} />}
    </>
  );
}
