import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Columns } from '../../ui/Columns';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { LoadErrorView } from '../../ui/LoadErrorView';
import { LoadingView } from '../../ui/LoadingView';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { TitleHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { StateView } from '../../ui/StateView';
import { useIsSignedIn } from '../account/useAccount';
import { useParkedGuard } from '../parkedLock/useParkedGuard';
import { PendingDeletesNotice } from '../sync/PendingDeletesNotice';
import { CarIllustration } from './CarIllustration';
import { useVehicles } from './useVehicles';
import { VehicleCard } from './VehicleCard';

function VehicleList({ onAdd }: { onAdd: () => void }): ReactNode {
  const query = useVehicles();
  if (query.isPending) return <LoadingView label="Loading vehicles…" />;
  if (query.isError) {
    return <LoadErrorView title="Couldn't load your vehicles" onRetry={() => void query.refetch()} />;
  }
  if (query.data.length > 0) {
    return (
      <Columns>
        {query.data.map((vehicle) => (
          <VehicleCard key={vehicle.id} vehicle={vehicle} />
        ))}
      </Columns>
    );
  }

  return (
    <StateView
      illustration={<CarIllustration width={240} />}
      title="No vehicles yet"
      message="Add your car to keep its drives together and compare one tune with the next."
      action={{ label: 'Add your car', onPress: onAdd }}
    />
  );
}

export function VehiclesScreen(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const runIfParked = useParkedGuard();
  const openNewVehicle = (): void => runIfParked(() => router.push('/vehicles/new'));
  const addButton = <IconButton icon={Plus} label="Add vehicle" color="accent" onPress={openNewVehicle} />;

  return (
    <Screen header={<TitleHeader title="Vehicles" actions={addButton} />} isFullWidth>
      <PendingDeletesNotice />
      <VehicleList onAdd={openNewVehicle} />
      {isSignedIn && (
        <Section title="Other people's cars">
          <RowGroup>
            <ListRow
              icon={Users}
              label="Shared with me"
              hasChevron
              onPress={() => router.push('/vehicles/shared')}
            />
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
