import { formatCount } from '@engine-telemetry/core/format/numbers';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { Notice } from '../../ui/Notice';
import { openSignIn } from '../account/accountNavigation';
import { useActiveUserId } from '../account/useAccount';

/** Why a delete cannot be sent now. */
interface Blocker {
  endText: string;
  action?: { label: string; onPress: () => void };
}

/** Says that deleted drives or vehicles are still online. It stays hidden while a delete is merely in transit. */
export function PendingDeletesNotice(): ReactNode {
  const { syncEngine, syncRepository } = useRuntime();
  const userId = useActiveUserId();
  const hasSyncError = useStore(syncEngine.store, ({ error }) => error !== null);
  const isUploading = useStore(syncEngine.store, ({ upload }) => upload !== null);
  const { data: deleteCount = 0 } = useQuery({
    queryKey: ['pendingDeleteCount', userId],
    queryFn: () => syncRepository.countPendingDeletes(userId),
    meta: { tables: ['vehicles', 'drives'] },
  });

  function findBlocker(): Blocker | null {
    if (userId === null) return { endText: 'you sign in', action: { label: 'Sign in', onPress: openSignIn } };
    if (isUploading) return { endText: 'the current upload ends' };
    if (!hasSyncError) return null;
    return {
      endText: 'this phone reaches the server',
      action: { label: 'Retry', onPress: () => void syncEngine.syncNow() },
    };
  }

  const blocker = findBlocker();
  if (deleteCount === 0 || blocker === null) return null;
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title={`${formatCount(deleteCount, 'deleted item')} still online`}
      message={`Share links and access still work until ${blocker.endText}.`}
      action={blocker.action}
    />
  );
}
