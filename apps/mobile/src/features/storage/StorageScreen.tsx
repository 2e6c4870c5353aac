import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { LoadErrorView } from '../../ui/LoadErrorView';
import { LoadingView } from '../../ui/LoadingView';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { StateView } from '../../ui/StateView';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { LargestDrives } from './LargestDrives';
import { StorageUsageCard } from './StorageUsageCard';
import { isOverStorageLimit, useStorageUsage } from './useStorageUsage';

const LISTED_DRIVE_COUNT = 20;

function StorageContent(): ReactNode {
  const { driveRepository } = useRuntime();
  const usage = useStorageUsage();
  const largestDrives = useQuery({
    queryKey: ['largestDrives'],
    queryFn: () => driveRepository.listLargestDrives(LISTED_DRIVE_COUNT),
    meta: { tables: ['drives'] },
  });

  if (usage.isError || largestDrives.isError) {
    return (
      <LoadErrorView
        title="Couldn't read your drives"
        onRetry={() => void Promise.all([usage.refetch(), largestDrives.refetch()])}
      />
    );
  }
  if (usage.isPending || largestDrives.isPending) return <LoadingView label="Adding up your drives…" />;
  if (usage.data.driveCount === 0) {
    return (
      <StateView
        icon={HardDrive}
        title="No drives on this phone"
        message="Recorded drives show here with their size. You are warned above 1 GB."
        action={{ label: 'Go to dashboard', onPress: () => router.navigate('/') }}
      />
    );
  }
  return (
    <ParkedOnly>
      {isOverStorageLimit(usage.data) && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title="Drives take up more than 1 GB"
          message="Remove synced drives from this phone, or delete the ones you no longer need."
        />
      )}
      <StorageUsageCard usage={usage.data} />
      <LargestDrives drives={largestDrives.data} />
    </ParkedOnly>
  );
}

export function StorageScreen(): ReactNode {
  return (
    <Screen header={<BackHeader title="Storage" />}>
      <StorageContent />
    </Screen>
  );
}
