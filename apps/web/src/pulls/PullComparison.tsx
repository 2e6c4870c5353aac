import { buildPullChart } from '@engine-telemetry/core/chart/pullComparison';
import { getSharedRpm } from '@engine-telemetry/core/chart/pullSlots';
import { clampValue } from '@engine-telemetry/core/format/numbers';
import { ChartSpline } from 'lucide-react';
import { useMemo, useRef, useState, type ReactNode } from 'react';

import { describeError } from '../api/describeError';
import { useUnits } from '../preferences/usePreferences';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { useElementSize } from '../ui/useElementSize';
import { PullLanes } from './PullLanes';
import styles from './pulls.module.css';
import type { PullSlotsProps } from './pullSlotsProps';
import { PullTable } from './PullTable';
import { usePullCurves } from './usePullCurves';

function ChartPlaceholder({ isLoading, hasPulls }: { isLoading: boolean; hasPulls: boolean }): ReactNode {
  if (isLoading) return <Skeleton label="Loading the comparison" />;
  const description = hasPulls
    ? 'These pulls have no boost, mixture or ignition angle to draw. Choose others from the list.'
    : 'Choose a pull from the list to draw it here.';
  return <StatusMessage icon={ChartSpline} title="Nothing to compare yet" description={description} />;
}

export function PullComparison({ slots, onToggle }: PullSlotsProps): ReactNode {
  const { curvesBySlot, isLoading, failedQueries } = usePullCurves(slots);
  const lanesRef = useRef<HTMLDivElement>(null);
  const { width, height } = useElementSize(lanesRef);
  const units = useUnits();
  const [requestedRpm, setRequestedRpm] = useState<number | null>(null);

  const chart = useMemo(
    () => (width > 0 ? buildPullChart({ curvesBySlot, width, height, units }) : null),
    [curvesBySlot, width, height, units],
  );
  const { min, max } = chart?.rpmRange ?? { min: 0, max: 0 };
  const cursorRpm = clampValue(requestedRpm ?? getSharedRpm(slots), min, max);

  return (
    <div className={styles.comparison}>
      {failedQueries[0] && (
        <Notice title="Can't load a pull" detail={describeError(failedQueries[0].error)}>
          <Button onClick={() => failedQueries.forEach((query) => void query.refetch())}>Try again</Button>
        </Notice>
      )}
      <div ref={lanesRef} className={styles.lanes}>
        {chart === null ? (
          <ChartPlaceholder isLoading={isLoading || width === 0} hasPulls={slots.some(Boolean)} />
        ) : (
          <PullLanes chart={chart} cursorRpm={cursorRpm} onMoveCursor={setRequestedRpm} />
        )}
      </div>
      <PullTable lanes={chart?.lanes ?? []} cursorRpm={cursorRpm} slots={slots} onToggle={onToggle} />
    </div>
  );
}
