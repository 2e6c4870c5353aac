import type { LaneFrame } from '@engine-telemetry/core/chart/laneFrame';
import type { ReactNode } from 'react';

import { getChannelColor } from '../theme/applyTheme';
import styles from './chart.module.css';

interface LaneHeadersProps {
  lanes: readonly LaneFrame[];
  hasChannelColors: boolean;
}

export function LaneHeaders({ lanes, hasChannelColors }: LaneHeadersProps): ReactNode {
  return (
    <ul aria-label="Lanes" className={styles.overlay}>
      {lanes.map(({ channelKey, label, rangeText, top, plotTop }) => (
        <li key={channelKey} className={styles.laneHeader} style={{ top, height: plotTop - top }}>
          <strong style={{ color: hasChannelColors ? getChannelColor(channelKey) : undefined }}>
            {label}
          </strong>{' '}
          {rangeText}
        </li>
      ))}
    </ul>
  );
}
