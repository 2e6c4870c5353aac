import { formatCount } from '@engine-telemetry/core/format/numbers';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { SAVE_FAILED_MESSAGE } from '../../ui/Toast';
import { useSyncStatus } from '../sync/useSyncStatus';

export function SignOutSheet({ userId, onClose }: { userId: string; onClose: () => void }): ReactNode {
  const { accountSession } = useRuntime();
  const { unsentDriveCount, failedDriveCount } = useSyncStatus(userId).counts;
  const signOut = useMutation({ mutationFn: accountSession.signOut });

  const unsyncedCount = unsentDriveCount + failedDriveCount;
  const unsyncedText =
    unsyncedCount > 0 ? ` ${formatCount(unsyncedCount, 'drive')} won't sync until you sign in again.` : '';
  return (
    <ConfirmSheet
      title="Sign out?"
      message={`The drives on this phone stay here.${unsyncedText}`}
      confirmLabel="Sign out"
      isDestructive={false}
      isPending={signOut.isPending}
      errorMessage={signOut.isError ? SAVE_FAILED_MESSAGE : undefined}
      onConfirm={() => signOut.mutate()}
      onCancel={onClose}
    />
  );
}
