import type { User } from '@engine-telemetry/core/api/authEndpoints';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { useCallback, useState, type ReactNode } from 'react';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { RowGroup } from '../../../ui/RowGroup';
import { Screen } from '../../../ui/Screen';
import { BackHeader } from '../../../ui/ScreenHeader';
import { ParkedOnly } from '../../parkedLock/ParkedOnly';
import { RequestErrorNotice } from '../RequestErrorNotice';
import { SessionExpiredNotice } from '../SessionExpiredNotice';
import { useAccount } from '../useAccount';
import { DeleteAccountForm } from './DeleteAccountForm';
import { OnlineOnlyDrivesOffer } from './OnlineOnlyDrivesOffer';

function DeletionSteps({ user }: { user: User }): ReactNode {
  const { driveDownloader } = useRuntime();
  const [downloadFraction, setDownloadFraction] = useState(0);
  // With gcTime 0, a count from an earlier visit is never shown.
  const countQuery = useQuery({
    queryKey: ['onlineOnlyDriveCount', user.id],
    queryFn: driveDownloader.countOnlineOnlyDrives,
    gcTime: 0,
  });
  const download = useMutation({
    mutationFn: () => driveDownloader.downloadOnlineOnlyDrives(user.id, setDownloadFraction),
    onMutate: () => setDownloadFraction(0),
    onSettled: () => countQuery.refetch(),
  });
  const onlineOnlyCount = countQuery.isSuccess ? countQuery.data : null;

  async function refetchCount(): Promise<number | null> {
    const { isSuccess, data } = await countQuery.refetch();
    return isSuccess ? data : null;
  }

  return (
    <>
      {countQuery.isPending && (
        <Notice icon={CloudSync} title="Checking your drives…" message="Some may be stored only online." />
      )}
      <RequestErrorNotice
        title="Can't check your drives right now"
        error={countQuery.error}
        onRetry={() => void countQuery.refetch()}
      />
      {onlineOnlyCount === 0 && (
        <Notice
          icon={CloudCheck}
          title="All your drives are on this phone"
          message="You won't lose any of them."
        />
      )}
      {onlineOnlyCount !== null && onlineOnlyCount > 0 && (
        <OnlineOnlyDrivesOffer
          driveCount={onlineOnlyCount}
          downloadFraction={download.isPending ? downloadFraction : null}
          downloadError={download.error}
          onDownload={() => download.mutate()}
        />
      )}
      <DeleteAccountForm
        onlineOnlyCount={download.isPending ? null : onlineOnlyCount}
        refetchCount={refetchCount}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { user, isSessionExpired } = useAccount();
  useFocusEffect(
    useCallback(() => {
      if (user === null) router.dismissTo('/settings/account');
    }, [user]),
  );

  return (
    <Screen header={<BackHeader title="Delete account" subtitle={user?.email} />}>
      <ParkedOnly>
        <RowGroup>
          <ListRow
            icon={CloudOff}
            label="Online copies are deleted"
            description="Every synced vehicle, drive and route"
          />
          <ListRow
            icon={Unlink}
            label="Sharing ends"
            description="Links stop working and invited people lose access"
          />
          <ListRow
            icon={Smartphone}
            label="This phone keeps its drives"
            description="They stay in History as local drives"
          />
        </RowGroup>
        <SessionExpiredNotice />
        {user !== null && !isSessionExpired && <DeletionSteps user={user} />}
      </ParkedOnly>
    </Screen>
  );
}
