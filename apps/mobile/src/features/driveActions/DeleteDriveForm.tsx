import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { StoredDrive } from '../../database/driveRows';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { useOnlineDeleteText } from '../sync/useOnlineDeleteText';

interface DeleteDriveFormProps {
  drive: StoredDrive;
  onDeleted: () => void;
}

export function DeleteDriveForm({ drive, onDeleted }: DeleteDriveFormProps): ReactNode {
  const { driveRepository } = useRuntime();
  const onlineDeleteText = useOnlineDeleteText('drive', drive);
  const deletion = useMutation({
    mutationFn: () => driveRepository.deleteDrive(drive.id),
    onSuccess: onDeleted,
  });
  return (
    <>
      <AppText color="textSecondary">
        “{drive.name}” will be deleted for good. {onlineDeleteText ?? 'Export it first if you may need it.'}
      </AppText>
      {deletion.isError && <ErrorMessage message="Couldn't delete this drive. Try again." />}
      <Button
        label="Delete"
        variant="danger"
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </>
  );
}
