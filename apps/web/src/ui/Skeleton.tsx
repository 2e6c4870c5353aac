import type { ReactNode } from 'react';

import styles from './Skeleton.module.css';

interface SkeletonProps {
  /** What screen readers announce, such as "Loading drives". */
  label: string;
  rowCount?: number;
  rowHeight?: number;
}

export function Skeleton({ label, rowCount = 1, rowHeight = 80 }: SkeletonProps): ReactNode {
  return (
    <div role="status" aria-label={label} className={styles.skeleton}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <div key={rowIndex} className={styles.block} style={{ minHeight: rowHeight }} />
      ))}
    </div>
  );
}
