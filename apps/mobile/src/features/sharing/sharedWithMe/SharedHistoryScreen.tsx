import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadingView } from '../../../ui/LoadingView';
import { Screen } from '../../../ui/Screen';
import { BackHeader } from '../../../ui/ScreenHeader';
import { StateView } from '../../../ui/StateView';
import { RequestErrorNotice } from '../../account/RequestErrorNotice';
import { DriveList } from '../../history/DriveList';
import { EmptyHistoryIllustration } from '../../history/EmptyHistoryIllustration';
import { LoadingRow } from '../LoadingRow';
import { ReadOnlyPill } from './ReadOnlyPill';
import { isAccessError, RequestErrorView } from './RequestErrorView';
import { useSharedDrivePages } from './useSharedDrivePages';
import { useSharedVehicles } from './useSharedVehicles';

export function SharedHistoryScreen(): ReactNode {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useSharedVehicles().data?.find(({ id }) => id === vehicleId);
  const pages = useSharedDrivePages(vehicleId);
  const { data: drives, error, refetch, fetchNextPage } = pages;
  const refresh = useMutation({ mutationFn: () => refetch() });
  const header = (
    <BackHeader
      title={vehicle?.name ?? 'Shared vehicle'}
      subtitle={vehicle?.ownerEmail}
      actions={vehicle && <ReadOnlyPill />}
    />
  );

  if (drives === undefined || isAccessError(error)) {
    return (
      <Screen header={header} isFullWidth>
        {error === null ? (
          <LoadingView label="Loading drives…" />
        ) : (
          <RequestErrorView title="Can't load the drives" error={error} onRetry={() => void refetch()} />
        )}
      </Screen>
    );
  }

  const canFetchNextPage = pages.hasNextPage && !pages.isFetching && !pages.isFetchNextPageError;
  return (
    <Screen header={header} isScrollable={false} isFullWidth>
      <DriveList
        drives={drives}
        onOpenDrive={({ id }) => router.push(`/shared-drives/${id}`)}
        onEndReached={canFetchNextPage ? () => void fetchNextPage() : undefined}
        onRefresh={() => refresh.mutate()}
        isRefreshing={refresh.isPending}
        header={
          pages.isRefetchError ? (
            <RequestErrorNotice
              title="This list may be out of date"
              error={error}
              onRetry={() => void refetch()}
            />
          ) : undefined
        }
        footer={
          <>
            {pages.isFetchingNextPage && <LoadingRow label="Loading older drives…" />}
            {pages.isFetchNextPageError && (
              <RequestErrorNotice
                title="Can't load older drives"
                error={error}
                onRetry={() => void fetchNextPage()}
              />
            )}
          </>
        }
        emptyState={
          <StateView
            illustration={<EmptyHistoryIllustration />}
            title="No drives yet"
            message="They appear here when the owner syncs."
            action={{ label: 'Check again', onPress: () => refresh.mutate() }}
          />
        }
      />
    </Screen>
  );
}
