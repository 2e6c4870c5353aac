import type { Drive } from '@engine-telemetry/core/drives/drive';
import { getDriveStatistic, type DriveStatisticKey } from '@engine-telemetry/core/drives/driveStatistics';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { Statistic } from '../../ui/Statistic';
import { usePreference } from '../preferences/usePreference';

interface DriveStatisticRowProps {
  drive: Drive;
  statisticKeys: DriveStatisticKey[];
}

function DriveStatisticRow({ drive, statisticKeys }: DriveStatisticRowProps): ReactNode {
  const units = usePreference('units');
  return (
    <View style={styles.row}>
      {statisticKeys.map((key) => {
        const { isAlert, ...statistic } = getDriveStatistic(drive, key, units);
        return (
          <Statistic key={key} {...statistic} {...(isAlert && { color: 'danger', icon: OctagonAlert })} />
        );
      })}
    </View>
  );
}

export function StatisticsCard({ drive }: { drive: Drive }): ReactNode {
  return (
    <Card>
      <DriveStatisticRow drive={drive} statisticKeys={['distance', 'maxSpeed', 'maxBoost']} />
      <DriveStatisticRow drive={drive} statisticKeys={['maxOilTemp', 'maxCoolantTemp', 'maxRpm']} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
