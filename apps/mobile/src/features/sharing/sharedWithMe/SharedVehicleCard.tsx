import type { SharedVehicle } from '@engine-telemetry/core/api/sharingEndpoints';
import { describeVehicleActivity } from '@engine-telemetry/core/sharing/sharingText';
import { formatVehicleDetails } from '@engine-telemetry/core/vehicles/vehicle';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { Avatar } from '../../../ui/Avatar';
import { ListRow } from '../../../ui/ListRow';
import { RowGroup } from '../../../ui/RowGroup';
import { Touchable } from '../../../ui/Touchable';
import { CarIllustration } from '../../vehicles/CarIllustration';

export function SharedVehicleCard({ vehicle }: { vehicle: SharedVehicle }): ReactNode {
  const { clock } = useServices();
  const detailLines = [formatVehicleDetails(vehicle), describeVehicleActivity(vehicle, clock.getEpochMs())];
  return (
    <Touchable onPress={() => router.push(`/vehicles/shared/${vehicle.id}`)}>
      <RowGroup>
        <View style={styles.summary}>
          <View style={styles.text}>
            <AppText variant="subtitle" numberOfLines={2} style={styles.name}>
              {vehicle.name}
            </AppText>
            <AppText color="textSecondary">{detailLines.filter(Boolean).join('\n')}</AppText>
          </View>
          <CarIllustration width={120} color="textMuted" />
        </View>
        <ListRow
          leading={<Avatar email={vehicle.ownerEmail} />}
          label={vehicle.ownerEmail}
          description={vehicle.includeRoute ? 'Shares drives with routes' : 'Shares drives without routes'}
          hasChevron
        />
      </RowGroup>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 14 },
  text: { flex: 1 },
  name: { fontSize: 20 },
});
