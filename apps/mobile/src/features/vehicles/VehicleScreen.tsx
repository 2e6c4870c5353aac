import { formatInteger } from '@engine-telemetry/core/format/numbers';
import { formatVehicleDetails } from '@engine-telemetry/core/vehicles/vehicle';
import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StoredVehicle } from '../../database/vehicleRepository';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { useIsSignedIn } from '../account/useAccount';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { CarIllustration } from './CarIllustration';
import { DeleteVehicleRow } from './DeleteVehicleRow';
import { RouteVehicleLoader } from './RouteVehicleLoader';
import { VehicleTotalsRow } from './VehicleTotalsRow';

function VehicleOverview({ vehicle }: { vehicle: StoredVehicle }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const details = formatVehicleDetails(vehicle);

  return (
    <Screen header={<BackHeader title={vehicle.name} />}>
      <Card style={styles.summary}>
        <CarIllustration width={240} />
        {details !== '' && (
          <AppText variant="heading" style={styles.details}>
            {details}
          </AppText>
        )}
      </Card>
      {vehicle.driveCount > 0 && <VehicleTotalsRow vehicleId={vehicle.id} />}
      <RowGroup>
        <ListRow
          icon={ChartLine}
          label="Drives"
          value={formatInteger(vehicle.driveCount)}
          hasChevron
          onPress={() => router.navigate({ pathname: '/history', params: { vehicleId: vehicle.id } })}
        />
        <ListRow
          icon={Bluetooth}
          label="Interface"
          value={vehicle.interfaceName ?? 'None'}
          hasChevron
          onPress={() => router.navigate('/settings/interface', { withAnchor: true })}
        />
      </RowGroup>
      <Section title="Manage">
        <ParkedOnly>
          <RowGroup>
            <ListRow
              icon={Pencil}
              label="Edit details"
              hasChevron
              onPress={() => router.push(`/vehicles/${vehicle.id}/edit`)}
            />
            {isSignedIn && (
              <ListRow
                icon={Users}
                label="Access"
                description="Let a mechanic or tuner see its drives"
                hasChevron
                onPress={() => router.push(`/vehicles/${vehicle.id}/access`)}
              />
            )}
            <DeleteVehicleRow vehicle={vehicle} />
          </RowGroup>
        </ParkedOnly>
      </Section>
    </Screen>
  );
}

export function VehicleScreen(): ReactNode {
  return <RouteVehicleLoader renderScreen={(vehicle) => <VehicleOverview vehicle={vehicle} />} />;
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 14, paddingVertical: 26 },
  details: { textAlign: 'center' },
});
