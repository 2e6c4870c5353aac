import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { StoredVehicle } from '../../database/vehicleRepository';
import { LoadErrorView } from '../../ui/LoadErrorView';
import { LoadingView } from '../../ui/LoadingView';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { StateView } from '../../ui/StateView';
import { CarIllustration } from './CarIllustration';
import { useVehicle } from './useVehicles';

interface RouteVehicleLoaderProps {
  renderScreen: (vehicle: StoredVehicle) => ReactNode;
}

/** Calls `renderScreen` with the vehicle of the route's `vehicleId`, or shows why there is none. */
export function RouteVehicleLoader({ renderScreen }: RouteVehicleLoaderProps): ReactNode {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const query = useVehicle(vehicleId);
  if (query.data) return renderScreen(query.data);

  return (
    <Screen header={<BackHeader title="Vehicle" />}>
      {query.isPending && <LoadingView label="Loading vehicle…" />}
      {query.isError && (
        <LoadErrorView title="Couldn't load this vehicle" onRetry={() => void query.refetch()} />
      )}
      {query.isSuccess && (
        <StateView
          illustration={<CarIllustration width={240} color="textMuted" />}
          title="This vehicle has been deleted"
          message="Its drives are still in History."
          action={{ label: 'Show vehicles', onPress: () => router.dismissTo('/vehicles') }}
        />
      )}
    </Screen>
  );
}
