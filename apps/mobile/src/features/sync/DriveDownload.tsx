import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { StoredDrive } from '../../database/driveRows';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';
import { StateView } from '../../ui/StateView';
import { closeDriveDetail, openAccount, openSignIn } from '../account/accountNavigation';
import { getErrorAdvice } from '../account/describeRequestError';
import { useActiveUserId } from '../account/useAccount';
import { useIsOnline } from './useIsOnline';

function RunningDownload({ drive }: { drive: StoredDrive }): ReactNode {
  const { driveDownloader } = useRuntime();
  const isOnline = useIsOnline();
  const fraction = useStore(driveDownloader.store, (state) => state.fractionsByDriveId[drive.id] ?? 0);
  const download = useMutation({ mutationFn: () => driveDownloader.downloadDrive(drive) });
  const startDownload = useEffectEvent(() => download.mutate());

  // Also starts again when connectivity changes.
  useEffect(() => startDownload(), [drive.id, isOnline]);

  if (download.isError) {
    const action = { label: 'Try again', onPress: () => download.mutate() };
    return isOnline ? (
      <StateView
        icon={CloudAlert}
        iconColor="danger"
        title="Can't download this drive"
        message={getErrorAdvice(download.error)}
        action={action}
      />
    ) : (
      <StateView
        icon={CloudOff}
        iconColor="warning"
        title="You're offline"
        message="This drive is stored online. It downloads once you're connected."
        action={action}
      />
    );
  }

  const displayedFraction = download.isSuccess ? 1 : fraction;
  return (
    <StateView
      icon={CloudDownload}
      title="Downloading this drive"
      message="It then opens without a connection."
    >
      <View style={styles.progress}>
        <ProgressBar label="Download progress" fraction={displayedFraction} />
        <AppText aria-hidden variant="statistic">
          {Math.round(displayedFraction * 100)}%
        </AppText>
      </View>
    </StateView>
  );
}

/** Downloads a drive whose samples are only online, and shows the progress or what prevents it. */
export function DriveDownload({ drive }: { drive: StoredDrive }): ReactNode {
  const userId = useActiveUserId();
  if (userId === drive.ownerId) return <RunningDownload drive={drive} />;

  function openNextStep(): void {
    closeDriveDetail();
    if (userId === null) openSignIn();
    else openAccount();
  }

  return (
    <StateView
      icon={CloudDownload}
      title="This drive is stored online"
      message="Sign in with the account that recorded it to download it."
      action={{ label: userId === null ? 'Sign in' : 'Open account', onPress: openNextStep }}
    />
  );
}

const styles = StyleSheet.create({
  progress: { width: 240, alignItems: 'center', gap: 10, marginTop: 16 },
});
