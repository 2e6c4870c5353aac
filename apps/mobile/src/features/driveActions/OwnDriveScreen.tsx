import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import type { StoredDrive } from '../../database/driveRows';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { LoadErrorView } from '../../ui/LoadErrorView';
import { StateView } from '../../ui/StateView';
import { DriveDetailPlaceholder } from '../drives/DriveDetailPlaceholder';
import { DriveDownload } from '../sync/DriveDownload';
import { OwnDriveDetail } from './OwnDriveDetail';
import { readDriveOverview } from './readDriveOverview';

const LOAD_ERROR_TITLE = "Couldn't open this drive";

function LocalDrive({ drive }: { drive: StoredDrive }): ReactNode {
  const runtime = useRuntime();
  const { clock } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['driveOverview', drive.id],
    queryFn: () => readDriveOverview(runtime, clock, drive),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (data !== undefined) {
    return <OwnDriveDetail detail={{ drive, vehicleName: drive.vehicleName, ...data }} />;
  }
  return (
    <DriveDetailPlaceholder title={drive.name}>
      {isError ? <LoadErrorView title={LOAD_ERROR_TITLE} onRetry={() => void refetch()} /> : undefined}
    </DriveDetailPlaceholder>
  );
}

export function OwnDriveScreen(): ReactNode {
  const { driveId } = useLocalSearchParams<{ driveId: string }>();
  const { driveRepository } = useRuntime();
  const {
    data: drive,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['drive', driveId],
    queryFn: () => driveRepository.findDrive(driveId),
    meta: { tables: ['drives', 'vehicles'] },
    // A cached row could claim samples that have been removed from this phone since.
    gcTime: 0,
  });

  if (drive === undefined) {
    return (
      <DriveDetailPlaceholder>
        {isError ? <LoadErrorView title={LOAD_ERROR_TITLE} onRetry={() => void refetch()} /> : undefined}
      </DriveDetailPlaceholder>
    );
  }
  if (drive === null) {
    return (
      <DriveDetailPlaceholder>
        <StateView
          icon={SearchX}
          title="This drive is no longer here"
          message="It was deleted on this phone or on another device."
          action={{ label: 'Go to History', onPress: () => router.dismissTo('/history') }}
        />
      </DriveDetailPlaceholder>
    );
  }
  if (drive.hasLocalSamples) return <LocalDrive key={drive.id} drive={drive} />;
  return (
    <DriveDetailPlaceholder title={drive.name}>
      <DriveDownload drive={drive} />
    </DriveDetailPlaceholder>
  );
}
