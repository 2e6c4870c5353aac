import type { ReactNode } from 'react';

import type { StoredDrive } from '../../database/driveRows';
import { Sheet } from '../../ui/Sheet';
import { useActiveUserId } from '../account/useAccount';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { UnsyncedDriveNotice } from '../sync/UnsyncedDriveNotice';
import { ShareLinkPanel } from './links/ShareLinkPanel';

export function ShareLinkSheet({ drive, onClose }: { drive: StoredDrive; onClose: () => void }): ReactNode {
  const activeUserId = useActiveUserId();
  const isShareable = drive.hasOnlineCopy && drive.ownerId === activeUserId;
  const message = isShareable
    ? 'Anyone with the link can view it. No account needed.'
    : 'Links need the online copy in your account.';
  return (
    <Sheet title="Share this drive" message={message} onClose={onClose}>
      <ParkedOnly>
        {isShareable ? (
          <ShareLinkPanel driveId={drive.id} />
        ) : (
          <UnsyncedDriveNotice drive={drive} onNavigate={onClose} />
        )}
      </ParkedOnly>
    </Sheet>
  );
}
