import type { ReactNode } from 'react';

import { ChartCard } from '../chart/ChartCard';
import { RouteCard } from '../map/RouteCard';
import { useHasPainted } from '../ui/useHasPainted';
import { DriveHeader } from './DriveHeader';
import styles from './DriveView.module.css';
import { Highlights } from './Highlights';
import { OpenDriveProvider, type DriveSource } from './OpenDriveProvider';
import { SampleLoadNotice } from './SampleLoadNotice';
import { SelectionCard } from './SelectionCard';
import { ValuesPanel } from './ValuesPanel';

interface DriveViewProps extends DriveSource {
  /** Buttons after the export buttons. */
  actions?: ReactNode;
}

/** The one view of a drive, for its owner, a grantee and a link holder. */
export function DriveView({ actions, ...source }: DriveViewProps): ReactNode {
  const hasPainted = useHasPainted();
  return (
    <OpenDriveProvider {...source}>
      <div className={styles.view}>
        <DriveHeader actions={actions} />
        <SampleLoadNotice />
        <div className={styles.columns}>
          <ChartCard />
          {hasPainted && (
            <div className={styles.sidebar}>
              <div className={styles.readout}>
                <RouteCard />
                <ValuesPanel />
              </div>
              <SelectionCard />
              <Highlights />
            </div>
          )}
        </div>
      </div>
    </OpenDriveProvider>
  );
}
