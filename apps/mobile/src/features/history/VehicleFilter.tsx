import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../ui/Chip';

interface VehicleFilterProps {
  vehicles: Vehicle[];
  /** Null selects all vehicles. */
  vehicleId: string | null;
  onSelect: (vehicleId: string | null) => void;
}

export function VehicleFilter({ vehicles, vehicleId, onSelect }: VehicleFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Vehicle"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All vehicles" isSelected={vehicleId === null} onPress={() => onSelect(null)} />
      {vehicles.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === vehicleId} onPress={() => onSelect(id)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: LAYOUT.gap, paddingHorizontal: LAYOUT.screenPadding },
});
