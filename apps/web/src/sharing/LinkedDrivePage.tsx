import { driveEndpoints, type DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';
import { createRemoteChunkReader } from '@engine-telemetry/core/api/remoteChunkReader';
import { Link2Off } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { apiClient } from '../api/apiClient';
import { DriveView } from '../driveView/DriveView';
import { Frame } from '../layout/Frame';
import { StatusMessage } from '../ui/StatusMessage';

interface LinkedDrivePageProps {
  token: string;
  /** Null for an unknown, expired or revoked token. */
  detail: DriveDetail | null;
}

export function LinkedDrivePage({ token, detail }: LinkedDrivePageProps): ReactNode {
  const [isAccessLost, setIsAccessLost] = useState(false);
  const readChunks = createRemoteChunkReader((query) =>
    apiClient.sendRequest(driveEndpoints.getLinkedChunks, { params: { token }, query }),
  );

  return (
    <Frame>
      {detail === null || isAccessLost ? (
        <StatusMessage
          isPage
          icon={Link2Off}
          title="Link no longer available"
          description="It has expired, was revoked, or was not copied in full. Ask the owner for a new link."
        />
      ) : (
        <DriveView detail={detail} readChunks={readChunks} onAccessLost={() => setIsAccessLost(true)} />
      )}
    </Frame>
  );
}
