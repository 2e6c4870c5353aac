import { buildPullChart } from '@engine-telemetry/core/chart/pullComparison';
import { getSharedRpm } from '@engine-telemetry/core/chart/pullSlots';
import { clampValue } from '@engine-telemetry/core/format/numbers';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LoadingView } from '../../../ui/LoadingView';
import { usePreference } from '../../preferences/usePreference';
import { ChartCard, ChartMessage } from '../chart/ChartCard';
import { AXIS_HEIGHT } from '../chart/chartMetrics';
import { LoadErrorNotice } from '../LoadErrorNotice';
import type { PullSelectionProps } from './PullList';
import { PullPlot } from './PullPlot';
import { useSlotCurves } from './pullQueries';
import type { PullSource } from './pullSource';
import { PullValuesTable } from './PullValuesTable';

interface PullChartCardProps extends PullSelectionProps {
  source: PullSource;
  width: number;
  height: number;
}

export function PullChartCard({ source, slots, onToggle, width, height }: PullChartCardProps): ReactNode {
  const units = usePreference('units');
  const { curvesBySlot, isLoading, retryFailedReads } = useSlotCurves(source, slots);
  const chart = useMemo(
    () => buildPullChart({ curvesBySlot, width, height, units }),
    [curvesBySlot, width, height, units],
  );
  const [selectedRpm, setSelectedRpm] = useState<number | null>(null);
  const requestedRpm = selectedRpm ?? getSharedRpm(slots);
  const cursorRpm =
    chart === null ? requestedRpm : clampValue(requestedRpm, chart.rpmRange.min, chart.rpmRange.max);

  function renderPlot(): ReactNode {
    const minHeight = height + AXIS_HEIGHT;
    if (chart !== null) return <PullPlot chart={chart} cursorRpm={cursorRpm} onMoveCursor={setSelectedRpm} />;
    if (isLoading)
      return (
        <View style={{ minHeight }}>
          <LoadingView label="Loading pulls…" />
        </View>
      );
    if (retryFailedReads !== null) return null;
    if (slots.every((slot) => slot === null)) {
      return (
        <ChartMessage
          title="No pulls chosen"
          message="Choose up to four pulls from the lists."
          minHeight={minHeight}
        />
      );
    }
    return (
      <ChartMessage
        title="Nothing to compare"
        message="No boost, mixture or ignition angle was recorded for these pulls. Choose others."
        minHeight={minHeight}
      />
    );
  }

  return (
    <>
      {retryFailedReads !== null && (
        <LoadErrorNotice title="Couldn’t load every pull" onRetry={retryFailedReads} />
      )}
      <ChartCard>
        {renderPlot()}
        <PullValuesTable slots={slots} onToggle={onToggle} lanes={chart?.lanes ?? []} cursorRpm={cursorRpm} />
      </ChartCard>
    </>
  );
}
