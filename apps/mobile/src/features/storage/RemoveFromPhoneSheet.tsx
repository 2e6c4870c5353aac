import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { StoredDrive } from '../../database/driveRows';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { formatByteCount } from './formatByteCount';

interface RemoveFromPhoneSheetProps {
  drive: StoredDrive;
  onClose: () => void;
}

export function RemoveFromPhoneSheet({ drive, onClose }: RemoveFromPhoneSheetProps): ReactNode {
  const { driveRepository } = useRuntime();
  const removal = useMutation({
    mutationFn: () => driveRepository.removeLocalSamples(drive.id),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={`Free up ${formatByteCount(drive.storedByteCount)}?`}
      message={`“${drive.name}” stays in History and in your account. It downloads again when you open it.`}
      confirmLabel="Remove from this phone"
      isDestructive={false}
      isPending={removal.isPending}
      errorMessage={removal.isError ? "Couldn't remove this drive. Try again." : undefined}
      onConfirm={() => removal.mutate()}
      onCancel={onClose}
    />
  );
}
