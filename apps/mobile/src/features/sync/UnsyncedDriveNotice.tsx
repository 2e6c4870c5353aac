import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import type { StoredDrive } from '../../database/driveRows';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { closeDriveDetail, openAccount, openAdoptionOffer } from '../account/accountNavigation';
import { SessionExpiredNotice } from '../account/SessionExpiredNotice';
import { useAccount } from '../account/useAccount';
import { usePreference, useSavePreferences } from '../preferences/usePreference';
import { SyncFailureNotice } from './SyncFailureNotice';
import { useIsOnline } from './useIsOnline';
import { useUploadPercent } from './useUploadPercent';

interface UnsyncedDriveNoticeProps {
  drive: StoredDrive;
  /** Called before another screen opens, so that a sheet can close. */
  onNavigate: () => void;
}

/** Says why the signed-in user has no online copy of `drive`, and offers the next step. */
export function UnsyncedDriveNotice({ drive, onNavigate }: UnsyncedDriveNoticeProps): ReactNode {
  const { syncEngine } = useRuntime();
  const { user, isSessionExpired } = useAccount();
  const isSyncEnabled = usePreference('syncEnabled');
  const savePreferences = useSavePreferences();
  const isOnline = useIsOnline();
  const uploadPercent = useUploadPercent(drive.id);

  function prepareNavigation(): void {
    onNavigate();
    closeDriveDetail();
  }

  function navigateWith(openScreen: () => void): void {
    prepareNavigation();
    openScreen();
  }

  if (isSessionExpired) return <SessionExpiredNotice onNavigate={prepareNavigation} />;
  if (drive.ownerId === null) {
    return (
      <Notice
        icon={Smartphone}
        title="Not in your account yet"
        message="This drive was recorded before you signed in."
        action={{ label: 'Add', onPress: () => navigateWith(openAdoptionOffer) }}
      />
    );
  }
  if (drive.ownerId !== user?.id) {
    return (
      <Notice
        icon={UserRound}
        title="In another account"
        message="Sign in with the account that recorded this drive."
        action={{ label: 'Account', onPress: () => navigateWith(openAccount) }}
      />
    );
  }
  if (!isSyncEnabled) {
    return (
      <Notice
        icon={CloudOff}
        title="Sync is off"
        message="Turn it on to upload your drives."
        action={{ label: 'Turn on', onPress: () => savePreferences({ syncEnabled: true }) }}
      />
    );
  }
  if (drive.syncState === 'failed') return <SyncFailureNotice drive={drive} />;
  if (drive.syncState === 'uploading') {
    return (
      <>
        <Notice icon={CloudUpload} title="Uploading this drive" message={`${uploadPercent}% done`} />
        <ProgressBar label="Upload progress" fraction={uploadPercent / 100} />
      </>
    );
  }
  return (
    <Notice
      icon={isOnline ? CloudUpload : CloudOff}
      title="Waiting to upload"
      message={isOnline ? "This drive hasn't reached the server yet." : "It uploads once you're back online."}
      action={{ label: 'Sync now', onPress: () => void syncEngine.syncNow() }}
    />
  );
}
