import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { DriveRepository } from '../../../database/driveRepository';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { ComparePullsView } from './ComparePullsView';
import type { PullSource } from './pullSource';

function createLocalPullSource(driveRepository: DriveRepository): PullSource {
  return {
    queryKey: ['localPulls'],
    listDrives: driveRepository.listDrivesWithPulls,
    createChunkReader: driveRepository.createChunkReader,
    async readDrive(driveId) {
      const drive = await driveRepository.findDrive(driveId);
      const overview = await driveRepository.readOverview(driveId);
      if (drive === null || overview === null) throw new Error(`driveId ${driveId} has no stored overview`);
      return { drive, overview };
    },
  };
}

/** Compares the pulls of the drives on this phone. */
export function ComparePullsScreen(): ReactNode {
  const { driveId } = useLocalSearchParams<{ driveId: string }>();
  return <ComparePullsView driveId={driveId} source={createLocalPullSource(useRuntime().driveRepository)} />;
}
