import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useState } from 'react';

import type { StoredDrive } from '../../database/driveRows';
import { useRuntime } from '../../runtime/RuntimeContext';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigateBack';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { useIsSignedIn } from '../account/useAccount';
import type { DriveDetail } from '../drives/driveDetail';
import { DriveDetailView } from '../drives/DriveDetailView';
import { useParkedGuard } from '../parkedLock/useParkedGuard';
import { ShareLinkSheet } from '../sharing/ShareLinkSheet';
import { SyncFailureNotice } from '../sync/SyncFailureNotice';
import { DriveActionRows } from './DriveActionRows';
import { DriveActionSheet, type DriveActionStep } from './DriveActionSheet';

/** Drive detail with the actions that only the owner has. */
export function OwnDriveDetail({ detail }: { detail: DriveDetail & { drive: StoredDrive } }): ReactNode {
  const { drive } = detail;
  const { driveRepository } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const runIfParked = useParkedGuard();
  const [sheet, setSheet] = useState<DriveActionStep | 'shareLink' | null>(null);
  const readChunks = useMemo(() => driveRepository.createChunkReader(drive.id), [driveRepository, drive.id]);
  const closeSheet = (): void => setSheet(null);
  const openShareLink = (): void => runIfParked(() => setSheet('shareLink'));

  return (
    <>
      <DriveDetailView
        detail={detail}
        readChunks={readChunks}
        onComparePulls={() => router.push(`/drives/${drive.id}/pulls`)}
        headerActions={
          <>
            <IconButton
              icon={Share}
              label="Share"
              onPress={isSignedIn ? openShareLink : () => setSheet('export')}
            />
            <IconButton icon={Ellipsis} label="More actions" onPress={() => setSheet('menu')} />
          </>
        }
        notice={
          <>
            <SyncFailureNotice drive={drive} />
            {drive.state === 'interrupted' && (
              <Notice
                icon={CirclePause}
                tone="warning"
                title="Interrupted"
                message="Recorded up to the moment the app closed."
              />
            )}
          </>
        }
        actions={
          <Section title="Drive">
            <DriveActionRows
              drive={drive}
              onEdit={setSheet}
              onShareLink={isSignedIn ? openShareLink : undefined}
            />
          </Section>
        }
      />
      {sheet === 'shareLink' && <ShareLinkSheet drive={drive} onClose={closeSheet} />}
      {sheet !== null && sheet !== 'shareLink' && (
        <DriveActionSheet drive={drive} initialStep={sheet} onClose={closeSheet} onDeleted={navigateBack} />
      )}
    </>
  );
}
