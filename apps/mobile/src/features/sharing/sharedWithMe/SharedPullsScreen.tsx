import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ComparePullsView } from '../../drives/pulls/ComparePullsView';
import { useSharedDriveSource } from './useSharedDriveSource';

export function SharedPullsScreen(): ReactNode {
  const { driveId } = useLocalSearchParams<{ driveId: string }>();
  return <ComparePullsView driveId={driveId} source={useSharedDriveSource()} />;
}
