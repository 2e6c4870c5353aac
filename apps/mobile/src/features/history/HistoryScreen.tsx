import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoredDrive } from '../../database/driveRows';
import { useRuntime } from '../../runtime/RuntimeContext';
import { LoadErrorView } from '../../ui/LoadErrorView';
import { LoadingView } from '../../ui/LoadingView';
import { Screen } from '../../ui/Screen';
import { TitleHeader } from '../../ui/ScreenHeader';
import { StateView } from '../../ui/StateView';
import { useIsLandscapePhone } from '../../ui/useIsLandscapePhone';
import { useIsSignedIn } from '../account/useAccount';
import { DriveActionSheet } from '../driveActions/DriveActionSheet';
import { useParkedGuard } from '../parkedLock/useParkedGuard';
import { StorageWarning } from '../storage/StorageWarning';
import { PendingDeletesNotice } from '../sync/PendingDeletesNotice';
import { SyncBadge } from '../sync/SyncBadge';
import { useVehicles } from '../vehicles/useVehicles';
import { DriveList } from './DriveList';
import { EmptyHistoryIllustration } from './EmptyHistoryIllustration';
import { useDrivePages } from './useDrivePages';
import { VehicleFilter } from './VehicleFilter';

function selectVehicle(vehicleId: string | null): void {
  router.setParams({ vehicleId: vehicleId ?? undefined });
}

export function HistoryScreen(): ReactNode {
  const { syncEngine } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const runIfParked = useParkedGuard();
  const isLandscapePhone = useIsLandscapePhone();
  const vehicles = useVehicles().data ?? [];
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const [driveToDelete, setDriveToDelete] = useState<StoredDrive | null>(null);
  // The filter returns to all vehicles when the selected one is deleted.
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const drives = useDrivePages(vehicle?.id ?? null);
  const refresh = useMutation({ mutationFn: () => syncEngine.syncNow() });

  const emptyState = vehicle ? (
    <StateView
      icon={Car}
      title={`No drives with ${vehicle.name} yet`}
      message="Record one, or open a drive and assign this vehicle to it."
      action={{ label: 'Show all drives', onPress: () => selectVehicle(null) }}
    />
  ) : (
    <StateView
      illustration={<EmptyHistoryIllustration />}
      title="No drives yet – tap Record on the dashboard."
      action={{ label: 'Go to dashboard', onPress: () => router.navigate('/') }}
    />
  );

  const filter = vehicles.length > 0 && (
    <VehicleFilter vehicles={vehicles} vehicleId={vehicle?.id ?? null} onSelect={selectVehicle} />
  );
  const headerFilter = isLandscapePhone && <View style={styles.headerFilter}>{filter}</View>;

  return (
    <Screen header={<TitleHeader title="History" actions={headerFilter} />} isScrollable={false} isFullWidth>
      {!isLandscapePhone && filter}
      {drives.isPending && <LoadingView label="Loading drives…" />}
      {drives.isError && (
        <LoadErrorView title="Couldn't read your drives" onRetry={() => void drives.refetch()} />
      )}
      {drives.isSuccess && (
        <DriveList
          key={vehicle?.id}
          drives={drives.data}
          renderBadge={(drive) => <SyncBadge drive={drive} />}
          onOpenDrive={({ id }) => router.push(`/drives/${id}`)}
          onDeleteDrive={(drive) => runIfParked(() => setDriveToDelete(drive))}
          onEndReached={
            drives.hasNextPage && !drives.isFetching ? () => void drives.fetchNextPage() : undefined
          }
          onRefresh={isSignedIn ? () => refresh.mutate() : undefined}
          isRefreshing={refresh.isPending}
          header={
            <View style={styles.notices}>
              <StorageWarning />
              <PendingDeletesNotice />
            </View>
          }
          emptyState={emptyState}
        />
      )}
      {driveToDelete && (
        <DriveActionSheet drive={driveToDelete} initialStep="delete" onClose={() => setDriveToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerFilter: { maxWidth: '75%' },
  notices: { gap: LAYOUT.gap, paddingTop: 2 },
});
