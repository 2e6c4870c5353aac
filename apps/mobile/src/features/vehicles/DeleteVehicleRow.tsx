import { formatCount } from '@engine-telemetry/core/format/numbers';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { StoredVehicle } from '../../database/vehicleRepository';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { SAVE_FAILED_MESSAGE } from '../../ui/Toast';
import { useOnlineDeleteText } from '../sync/useOnlineDeleteText';

export function DeleteVehicleRow({ vehicle }: { vehicle: StoredVehicle }): ReactNode {
  const { vehicleRepository } = useRuntime();
  const { clock } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const onlineCopyText = useOnlineDeleteText('vehicle', vehicle);
  const drivesText =
    vehicle.driveCount > 0 ? `Its ${formatCount(vehicle.driveCount, 'drive')} will stay in History.` : null;
  const deletion = useMutation({
    mutationFn: () => vehicleRepository.deleteVehicle(vehicle.id, clock.getEpochMs()),
    onSuccess() {
      setIsConfirming(false);
      router.dismissTo('/vehicles');
    },
  });

  return (
    <>
      <ListRow icon={Trash} label="Delete vehicle" isDestructive onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${vehicle.name}?`}
          message={[drivesText, onlineCopyText, "This can't be undone."].filter(Boolean).join(' ')}
          confirmLabel="Delete"
          isPending={deletion.isPending}
          errorMessage={deletion.isError ? SAVE_FAILED_MESSAGE : undefined}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
