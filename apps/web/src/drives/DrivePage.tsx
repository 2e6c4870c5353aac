import { LinkIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { createDriveChunkReader, useDriveDetail } from '../api/queries';
import { QueryView } from '../api/QueryView';
import { DriveView } from '../driveView/DriveView';
import { NotFoundPage } from '../layout/NotFoundPage';
import { ShareDialog } from '../sharing/ShareDialog';
import { Button } from '../ui/Button';
import { DriveSkeleton } from './DriveSkeleton';

function ShareButton({ driveId }: { driveId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="primary" icon={LinkIcon} onClick={() => setIsOpen(true)}>
        Share link
      </Button>
      {isOpen && <ShareDialog driveId={driveId} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export default function DrivePage({ driveId }: { driveId: string }): ReactNode {
  const query = useDriveDetail(driveId);
  return (
    <QueryView
      isPage
      query={query}
      loading={<DriveSkeleton />}
      notFound={
        <NotFoundPage
          title="Drive not available"
          description="It was deleted, has not finished syncing, or is not shared with this account."
        />
      }
    >
      {(detail) => (
        <DriveView
          detail={detail}
          readChunks={createDriveChunkReader(driveId)}
          onAccessLost={() => void query.refetch()}
          actions={detail.role === 'owner' && <ShareButton driveId={driveId} />}
        />
      )}
    </QueryView>
  );
}
