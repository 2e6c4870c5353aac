import { useMutation } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { LoadingView } from '../../../ui/LoadingView';
import { Screen } from '../../../ui/Screen';
import { BackHeader } from '../../../ui/ScreenHeader';
import { StateView } from '../../../ui/StateView';
import { useTheme } from '../../../ui/theme';
import { RequestErrorNotice } from '../../account/RequestErrorNotice';
import { useAccount } from '../../account/useAccount';
import { isAccessError, RequestErrorView } from './RequestErrorView';
import { SharedVehicleCard } from './SharedVehicleCard';
import { useSharedVehicles } from './useSharedVehicles';

export function SharedVehiclesScreen(): ReactNode {
  const { colors } = useTheme();
  const { user } = useAccount();
  const { data: vehicles, error, refetch } = useSharedVehicles();
  // The indicator shows for a refresh that the user asked for, and not for one in the background.
  const refresh = useMutation({ mutationFn: () => refetch() });

  function renderContent(): ReactNode {
    if (error !== null && (vehicles === undefined || isAccessError(error))) {
      return (
        <RequestErrorView title="Can't load shared vehicles" error={error} onRetry={() => void refetch()} />
      );
    }
    if (vehicles === undefined || user === null) return <LoadingView label="Loading shared vehicles…" />;
    return (
      <>
        <RequestErrorNotice
          title="This list may be out of date"
          error={error}
          onRetry={() => void refetch()}
        />
        {vehicles.map((vehicle) => (
          <SharedVehicleCard key={vehicle.id} vehicle={vehicle} />
        ))}
        {vehicles.length === 0 && (
          <StateView
            icon={Users}
            title="Nothing is shared with you"
            message={`Ask the owner to invite ${user.email} from their vehicle's Access screen.`}
            action={{ label: 'Check again', onPress: () => refresh.mutate() }}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      header={<BackHeader title="Shared with me" subtitle={user?.email} />}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={() => refresh.mutate()}
          tintColor={colors.textSecondary}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
