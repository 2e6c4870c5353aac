import { getSlotColor } from '@engine-telemetry/core/chart/pullComparison';
import type { ReactNode } from 'react';

import { useTheme } from '../theme/useTheme';
import styles from './pulls.module.css';

/** The number and colour of a compared pull, or an empty circle for a `slotIndex` of -1. */
export function SlotBadge({ slotIndex }: { slotIndex: number }): ReactNode {
  const theme = useTheme();
  if (slotIndex === -1) return <span className={styles.badge} />;
  return (
    <span className={styles.badge} style={{ background: getSlotColor(slotIndex, theme) }}>
      {slotIndex + 1}
    </span>
  );
}
