import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { NO_SYNC_COUNTS, type SyncCounts } from '../../database/sync/uploadQueries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useEpochMs } from '../../ui/useEpochMs';
import { useAccount } from '../account/useAccount';
import { usePreference } from '../preferences/usePreference';
import { getSyncStatus, type SyncStatus } from './syncStatus';
import { useIsOnline } from './useIsOnline';

const TIME_REFRESH_INTERVAL_MS = 20_000;

export function useSyncStatus(ownerId: string): { status: SyncStatus; counts: SyncCounts } {
  const { syncEngine, syncRepository } = useRuntime();
  const { data: counts = NO_SYNC_COUNTS } = useQuery({
    queryKey: ['syncCounts', ownerId],
    queryFn: () => syncRepository.getSyncCounts(ownerId),
    meta: { tables: ['drives'] },
  });
  const conditions = {
    ...useStore(syncEngine.store),
    ...counts,
    isSessionExpired: useAccount().isSessionExpired,
    isSyncEnabled: usePreference('syncEnabled'),
    isOnline: useIsOnline(),
    lastSyncAt: usePreference('lastSyncAt'),
  };
  return { status: getSyncStatus(conditions, useEpochMs(TIME_REFRESH_INTERVAL_MS)), counts };
}
