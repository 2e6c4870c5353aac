import type { Drive } from '@engine-telemetry/core/drives/drive';
import { getDriveStatistic, type DriveStatisticKey } from '@engine-telemetry/core/drives/driveStatistics';
import { clsx } from 'clsx';
import { OctagonAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { useUnits } from '../preferences/usePreferences';
import text from '../ui/text.module.css';
import styles from './DriveStatistics.module.css';

const STATISTIC_KEYS: readonly DriveStatisticKey[] = [
  'duration',
  'distance',
  'maxSpeed',
  'maxBoost',
  'maxOilTemp',
  'maxCoolantTemp',
];

export function DriveStatistics({ drive }: { drive: Drive }): ReactNode {
  const units = useUnits();
  return (
    <dl className={styles.statistics}>
      {STATISTIC_KEYS.map((key) => {
        const { label, value, unit, isAlert } = getDriveStatistic(drive, key, units);
        return (
          <div key={key}>
            <dt className={text.label}>{label}</dt>
            <dd className={clsx(isAlert && styles.alert)}>
              {value} <small>{unit}</small>{' '}
              {isAlert && <OctagonAlert size={14} role="img" aria-label="Alert" />}
            </dd>
          </div>
        );
      })}
    </dl>
  );
}
