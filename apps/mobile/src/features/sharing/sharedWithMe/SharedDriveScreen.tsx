import type { DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { DriveDetailPlaceholder } from '../../drives/DriveDetailPlaceholder';
import { DriveDetailView } from '../../drives/DriveDetailView';
import { useSharingQuery } from '../useSharingQuery';
import { ReadOnlyPill } from './ReadOnlyPill';
import { isAccessError, RequestErrorView } from './RequestErrorView';
import { useSharedDriveSource } from './useSharedDriveSource';

function SharedDrive({ drive, overview, alertEvents, includeRoute }: DriveDetail): ReactNode {
  const { createChunkReader } = useSharedDriveSource();
  const readChunks = useMemo(() => createChunkReader(drive.id), [createChunkReader, drive.id]);
  const isRouteWithheld = drive.gpsEnabled && !includeRoute;
  return (
    <DriveDetailView
      detail={{ drive, overview, alertEvents, vehicleName: drive.vehicleName, isRouteWithheld }}
      readChunks={readChunks}
      onComparePulls={() => router.push(`/shared-drives/${drive.id}/pulls`)}
      headerActions={<ReadOnlyPill />}
    />
  );
}

export function SharedDriveScreen(): ReactNode {
  const { driveId } = useLocalSearchParams<{ driveId: string }>();
  const { sharingApi } = useServices();
  const {
    data: detail,
    error,
    refetch,
  } = useSharingQuery(['drive', driveId], (sessionToken) => sharingApi.getDrive(sessionToken, driveId));

  if (detail !== undefined && !isAccessError(error)) return <SharedDrive {...detail} />;
  return (
    <DriveDetailPlaceholder>
      {error === null ? undefined : (
        <RequestErrorView title="Can't open this drive" error={error} onRetry={() => void refetch()} />
      )}
    </DriveDetailPlaceholder>
  );
}
