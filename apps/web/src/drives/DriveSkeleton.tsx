import type { ReactNode } from 'react';

import styles from '../driveView/DriveView.module.css';
import { PageTitle } from '../ui/PageTitle';
import { Skeleton } from '../ui/Skeleton';

export function DriveSkeleton(): ReactNode {
  return (
    <div className={styles.view}>
      <PageTitle title="Drive" subtitle="Loading…" />
      <div className={styles.columns}>
        <Skeleton label="Loading the chart" rowHeight={400} />
        <Skeleton label="Loading the route and highlights" rowCount={2} />
      </div>
    </div>
  );
}
