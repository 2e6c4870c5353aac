import { buildPullChart } from '@engine-telemetry/core/chart/pullComparison';
import { getSharedRpm } from '@engine-telemetry/core/chart/pullSlots';
import { clampValue } from '@engine-telemetry/core/format/numbers';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LoadingView } from '../../../ui/LoadingView';
import { usePreference } from '../../preferences/usePreference';
import { ChartCard, ChartMessage } from '../chart/ChartCard';
import { AXIS_HEIGHT, CHART_CARD_TOP_PADDING } from '../chart/chartMetrics';
import { LoadErrorNotice } from '../LoadErrorNotice';
import { Panes } from '../Panes';
import { usePaneLayout, type PaneLayout } from '../usePaneLayout';
import type { PullSelectionProps } from './PullList';
import { PullPlot } from './PullPlot';
import { useSlotCurves } from './pullQueries';
import type { PullSource } from './pullSource';
import { PullValuesTable } from './PullValuesTable';

const MIN_PLOT_HEIGHT = 220;
/** The part of the screen that the plot takes when the table and the lists are below it. */
const STACKED_PLOT_FRACTION = 0.48;

interface PullChartPanesProps extends PullSelectionProps {
  source: PullSource;
  /** The lists of pulls. */
  children: ReactNode;
}

function describeEmptyChart(hasPulls: boolean, hasReadFailed: boolean): { title: string; message: string } {
  if (!hasPulls) return { title: 'No pulls chosen', message: 'Choose up to four pulls from the lists.' };
  if (hasReadFailed) return { title: 'No pull has loaded', message: 'Try again, or choose other pulls.' };
  return {
    title: 'Nothing to compare',
    message: 'No boost, mixture or ignition angle was recorded for these pulls. Choose others.',
  };
}

function getPlotHeight({ isSplit, visibleHeight }: PaneLayout): number {
  const paneHeight = visibleHeight - CHART_CARD_TOP_PADDING - AXIS_HEIGHT - LAYOUT.screenPadding;
  return Math.max(isSplit ? paneHeight : Math.round(visibleHeight * STACKED_PLOT_FRACTION), MIN_PLOT_HEIGHT);
}

/** The chart of the compared pulls and the table of their values at its cursor. */
export function PullChartPanes({ source, slots, onToggle, children }: PullChartPanesProps): ReactNode {
  const layout = usePaneLayout();
  const width = layout.plotWidth;
  const height = getPlotHeight(layout);
  const hasPulls = slots.some((slot) => slot !== null);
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
    if (isLoading) {
      return (
        <View style={{ minHeight }}>
          <LoadingView label="Loading pulls…" />
        </View>
      );
    }
    return (
      <ChartMessage {...describeEmptyChart(hasPulls, retryFailedReads !== null)} minHeight={minHeight} />
    );
  }

  return (
    <Panes
      layout={layout}
      beforeChart={
        retryFailedReads !== null && (
          <LoadErrorNotice title="Couldn't load every pull" onRetry={retryFailedReads} />
        )
      }
      chart={<ChartCard>{renderPlot()}</ChartCard>}
      afterChart={
        <>
          {hasPulls && (
            <PullValuesTable
              slots={slots}
              onToggle={onToggle}
              lanes={chart?.lanes ?? []}
              cursorRpm={cursorRpm}
            />
          )}
          {children}
        </>
      }
    />
  );
}
