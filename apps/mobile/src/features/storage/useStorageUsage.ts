import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { StorageUsage } from '../../database/driveRepository';
import { useRuntime } from '../../runtime/RuntimeContext';

export const STORAGE_WARNING_BYTE_COUNT = 1e9;

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const { driveRepository } = useRuntime();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: driveRepository.getStorageUsage,
    meta: { tables: ['drives'] },
  });
}

export function isOverStorageLimit({ byteCount }: StorageUsage): boolean {
  return byteCount > STORAGE_WARNING_BYTE_COUNT;
}
