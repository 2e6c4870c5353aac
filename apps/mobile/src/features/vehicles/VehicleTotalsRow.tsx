import { formatChannelValue, formatDistance, getDisplayUnit } from '@engine-telemetry/core/telemetry/units';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeContext';
import { Card } from '../../ui/Card';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { Statistic } from '../../ui/Statistic';
import { usePreference } from '../preferences/usePreference';

export function VehicleTotalsRow({ vehicleId }: { vehicleId: string }): ReactNode {
  const { vehicleRepository } = useRuntime();
  const units = usePreference('units');
  const { data: totals, isError } = useQuery({
    queryKey: ['vehicles', vehicleId, 'totals'],
    queryFn: () => vehicleRepository.getTotals(vehicleId),
    meta: { tables: ['drives'] },
  });
  if (isError) {
    return <ErrorMessage message="Couldn't add up this vehicle's drives. Open it again to retry." />;
  }

  return (
    <Card style={styles.row}>
      <Statistic label="Distance" {...formatDistance(totals?.distanceKm ?? null, units)} />
      <Statistic
        label="Top speed"
        value={formatChannelValue('speed', totals?.maxSpeed ?? null, units)}
        unit={getDisplayUnit('speed', units).label}
      />
      <Statistic
        label="Max boost"
        value={formatChannelValue('boost', totals?.maxBoost ?? null, units)}
        unit={getDisplayUnit('boost', units).label}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
