import { formatCount } from '@engine-telemetry/core/format/numbers';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { Notice } from '../../ui/Notice';
import { openSignIn } from '../account/accountNavigation';
import { getActiveUserId } from '../account/accountSession';
import { useAccount } from '../account/useAccount';

/** Says that deleted drives or vehicles are still online. It stays hidden while a delete is merely in transit. */
export function PendingDeletesNotice(): ReactNode {
  const { syncEngine, syncRepository } = useRuntime();
  const userId = getActiveUserId(useAccount());
  const hasSyncError = useStore(syncEngine.store, ({ error }) => error !== null);
  const { data: deleteCount = 0 } = useQuery({
    queryKey: ['pendingDeleteCount', userId],
    queryFn: () => syncRepository.countPendingDeletes(userId),
    meta: { tables: ['vehicles', 'drives'] },
  });

  const isSignedIn = userId !== null;
  if (deleteCount === 0 || (isSignedIn && !hasSyncError)) return null;
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title={`${formatCount(deleteCount, 'deleted item')} still online`}
      message={`Share links and access still work until ${isSignedIn ? 'this phone reaches the server' : 'you sign in'}.`}
      action={
        isSignedIn
          ? { label: 'Retry', onPress: () => void syncEngine.syncNow() }
          : { label: 'Sign in', onPress: openSignIn }
      }
    />
  );
}
