import { ChartLine } from 'lucide-react';
import { useRef, type ReactNode } from 'react';

import { useOpenDrive, useViewState } from '../driveView/openDrive';
import { StatusMessage } from '../ui/StatusMessage';
import { useElementSize } from '../ui/useElementSize';
import styles from './ChartCard.module.css';
import { ChartToolbar } from './ChartToolbar';
import { Lanes } from './Lanes';
import { OverviewStrip } from './OverviewStrip';

export const CHART_ELEMENT_ID = 'chart';

const MIN_LANE_HEIGHT = 56;

function Chart({ laneCount }: { laneCount: number }): ReactNode {
  const lanesRef = useRef<HTMLDivElement>(null);
  const { width, height } = useElementSize(lanesRef);
  return (
    <>
      <div ref={lanesRef} className={styles.lanes} style={{ minHeight: laneCount * MIN_LANE_HEIGHT }}>
        {width > 0 && <Lanes width={width} height={height} />}
      </div>
      <OverviewStrip width={width} />
      <ChartToolbar />
    </>
  );
}

function EmptyChart(): ReactNode {
  const hasData = Object.keys(useOpenDrive().detail.overview.minMax).length > 0;
  return hasData ? (
    <StatusMessage
      icon={ChartLine}
      title="No channels shown"
      description="Choose a value in the panel to draw it here."
    />
  ) : (
    <StatusMessage
      icon={ChartLine}
      title="No engine data"
      description="The ECU sent nothing during this drive. Diagnostics in the phone app shows why."
    />
  );
}

export function ChartCard(): ReactNode {
  const laneCount = useViewState((state) => state.laneKeys.length);
  return (
    <section id={CHART_ELEMENT_ID} className={styles.card} aria-label="Chart">
      {laneCount > 0 ? <Chart laneCount={laneCount} /> : <EmptyChart />}
    </section>
  );
}
