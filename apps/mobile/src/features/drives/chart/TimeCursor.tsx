import { getTimeTicks } from '@engine-telemetry/core/chart/axisTicks';
import type { LaneChart } from '@engine-telemetry/core/chart/laneChart';
import { getLaneY } from '@engine-telemetry/core/chart/laneFrame';
import type { SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import { getFractionAtTime, getSpanMs, getTimeAtFraction } from '@engine-telemetry/core/chart/viewport';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { formatElapsedTenths } from '@engine-telemetry/core/format/durations';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useTheme } from '../../../ui/theme';
import { useCursorSample } from '../useCursorSample';
import { CursorAxis } from './CursorAxis';
import { CursorLine, type CursorDot } from './CursorLine';
import type { ChartController } from './useChartController';

const MIN_TICK_SPACING = 64;
/** The number of screen-reader steps that cross the viewport. */
const STEPS_PER_VIEWPORT = 20;

interface TimeCursorProps {
  chart: LaneChart;
  controller: ChartController;
  loader: SampleLoader;
}

/** The cursor over the lanes and the time axis below them. Moving the cursor renders no lane. */
export function TimeCursor({ chart, controller, loader }: TimeCursorProps): ReactNode {
  const { channelColors } = useTheme();
  const { viewport, width, height } = chart;
  const { liveViewport, liveCursorIndex, positionStore, moveCursor } = controller;
  const { cursorIndex, values } = useCursorSample(positionStore, loader);
  const cursorX = useDerivedValue(
    () => getFractionAtTime(liveViewport.get(), liveCursorIndex.get() * SAMPLE_INTERVAL_MS) * width,
  );

  const ticks = useMemo(
    () =>
      getTimeTicks(viewport, width / MIN_TICK_SPACING).map(({ label, fraction }) => {
        const tickMs = getTimeAtFraction(viewport, fraction);
        function getX(): number {
          'worklet';
          return getFractionAtTime(liveViewport.get(), tickMs) * width;
        }
        return { label, getX };
      }),
    [viewport, width, liveViewport],
  );

  const dots = chart.lanes.flatMap((lane): CursorDot[] => {
    const value = values?.[lane.channelKey] ?? null;
    return value === null
      ? []
      : [{ key: lane.channelKey, y: getLaneY(lane, value), color: channelColors[lane.channelKey] }];
  });
  const samplesPerStep = Math.ceil(getSpanMs(viewport) / SAMPLE_INTERVAL_MS / STEPS_PER_VIEWPORT);

  return (
    <>
      <View style={{ height, pointerEvents: 'none' }}>
        <CursorLine x={cursorX} plotWidth={width} dots={dots} />
      </View>
      <CursorAxis
        label="Cursor time"
        width={width}
        ticks={ticks}
        cursorX={cursorX}
        cursorText={formatElapsedTenths(cursorIndex * SAMPLE_INTERVAL_MS)}
        onStep={(direction) => moveCursor(cursorIndex + direction * samplesPerStep)}
      />
    </>
  );
}
