import { getSlotColor } from '@engine-telemetry/core/chart/pullComparison';
import type { ReactNode } from 'react';

import { useTheme } from '../theme/useTheme';
import styles from './pulls.module.css';

/** The number and colour of a compared pull, or an empty circle for a pull without a slot. */
export function SlotBadge({ slotIndex }: { slotIndex: number | null }): ReactNode {
  const theme = useTheme();
  if (slotIndex === null) return <span className={styles.badge} />;
  return (
    <span className={styles.badge} style={{ background: getSlotColor(slotIndex, theme) }}>
      {slotIndex + 1}
    </span>
  );
}
