import type { SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import { getLoadProgress } from '@engine-telemetry/core/chart/sampleLoadState';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../ui/ProgressBar';
import { useLoadState } from '../useSampleLoader';
import { ChartCard, ChartMessage } from './ChartCard';
import { CHART_CONTROLS_HEIGHT } from './chartMetrics';
import { ChartToolbar } from './ChartToolbar';
import { Lanes, type LanesProps } from './Lanes';
import { OverviewStrip } from './OverviewStrip';

const NO_LANES_TEXT = { title: 'Nothing on the chart', message: 'Tap a value to see it over time.' };
const NO_ENGINE_DATA_TEXT = {
  title: 'No engine data',
  message: 'The interface sent no values. Check Diagnostics in Settings before your next drive.',
};

function LoadProgress({ loader }: { loader: SampleLoader }): ReactNode {
  const fraction = useLoadState(loader, getLoadProgress);
  if (fraction === 1) return null;
  return (
    <View style={styles.progress}>
      <ProgressBar label="Loading the drive's details" fraction={fraction} />
    </View>
  );
}

export function DriveChart(props: LanesProps): ReactNode {
  const { detail, controller, loader, laneKeys, width, height } = props;
  if (laneKeys.length === 0) {
    const hasEngineData = Object.keys(detail.overview.minMax).length > 0;
    return (
      <ChartCard>
        <ChartMessage
          minHeight={height + CHART_CONTROLS_HEIGHT}
          {...(hasEngineData ? NO_LANES_TEXT : NO_ENGINE_DATA_TEXT)}
        />
      </ChartCard>
    );
  }
  return (
    <ChartCard>
      <LoadProgress loader={loader} />
      <Lanes {...props} />
      <OverviewStrip detail={detail} controller={controller} width={width} />
      <ChartToolbar controller={controller} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    top: 0,
    left: LAYOUT.cardPadding,
    right: LAYOUT.cardPadding,
    height: 2,
    overflow: 'hidden',
  },
});
