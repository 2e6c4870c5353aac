import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';

import type { StoredDrive } from '../../database/driveRows';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Notice } from '../../ui/Notice';

export function SyncFailureNotice({ drive }: { drive: StoredDrive }): ReactNode {
  const { syncEngine } = useRuntime();
  if (drive.syncState !== 'failed') return null;
  return (
    <Notice
      icon={CloudAlert}
      tone="danger"
      title="This drive didn't sync"
      message={drive.syncError ?? undefined}
      action={{ label: 'Retry', onPress: () => void syncEngine.retryFailedDrives(drive.id) }}
    />
  );
}
