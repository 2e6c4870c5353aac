import { describeVehicleActivity } from '@engine-telemetry/core/sharing/sharingText';
import { applyOpacity } from '@engine-telemetry/core/theme/tokens';
import { formatVehicleDetails } from '@engine-telemetry/core/vehicles/vehicle';
import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StoredVehicle } from '../../database/vehicleRepository';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CarIllustration } from './CarIllustration';

export function VehicleCard({ vehicle }: { vehicle: StoredVehicle }): ReactNode {
  const { clock } = useServices();
  const styles = useStyles();
  const details = formatVehicleDetails(vehicle);

  return (
    <Touchable onPress={() => router.push(`/vehicles/${vehicle.id}`)}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.titles}>
            <AppText variant="subtitle" numberOfLines={2} style={styles.name}>
              {vehicle.name}
            </AppText>
            {details !== '' && (
              <AppText color="textSecondary" numberOfLines={1}>
                {details}
              </AppText>
            )}
          </View>
          <CarIllustration width={120} color={vehicle.interfaceName === null ? 'textMuted' : 'accent'} />
        </View>
        <View style={[styles.row, styles.footer]}>
          <AppText variant="caption" color="textSecondary" style={styles.titles}>
            {describeVehicleActivity(vehicle, clock.getEpochMs())}
          </AppText>
          {vehicle.interfaceName !== null && (
            <View style={styles.interface}>
              <Icon icon={Bluetooth} color="accent" size={14} />
              <AppText variant="captionStrong" color="accent" numberOfLines={1} style={styles.interfaceName}>
                {vehicle.interfaceName}
              </AppText>
            </View>
          )}
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 12, paddingBottom: 11 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1 },
  name: { fontSize: 20 },
  footer: { paddingTop: 10, borderTopWidth: 1, borderTopColor: applyOpacity(colors.border, 0.6) },
  interface: { maxWidth: '40%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  interfaceName: { flexShrink: 1 },
}));
