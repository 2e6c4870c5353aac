import { getLaneY } from '@engine-telemetry/core/chart/laneFrame';
import {
  buildPullComparisonOption,
  getCurveValue,
  getRpmX,
  getSlotColor,
  type PullChart,
} from '@engine-telemetry/core/chart/pullComparison';
import { formatInteger } from '@engine-telemetry/core/format/numbers';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';
import { CursorAxis } from '../chart/CursorAxis';
import { CursorLine, type CursorDot } from '../chart/CursorLine';
import { LaneHeaders } from '../chart/LaneHeaders';
import { renderPlotSvg } from '../chart/renderPlotSvg';
import { createHorizontalDrag, createStationaryTap } from '../chart/scrollSafeGestures';

const CURSOR_RESOLUTION_RPM = 25;
const SCREEN_READER_STEP_RPM = 250;

interface PullPlotProps {
  chart: PullChart;
  cursorRpm: number;
  /** May be called with an RPM outside the chart's range. */
  onMoveCursor: (rpm: number) => void;
}

export function PullPlot({ chart, cursorRpm, onMoveCursor }: PullPlotProps): ReactNode {
  const theme = useTheme();
  const { width, height, rpmRange } = chart;
  const svg = useMemo(() => renderPlotSvg(buildPullComparisonOption(chart, theme), chart), [chart, theme]);
  const cursorRpmX = getRpmX(chart, cursorRpm);
  const cursorX = useDerivedValue(() => cursorRpmX);

  const gesture = useMemo(() => {
    function moveCursor({ x }: { x: number }): void {
      const rpm = rpmRange.min + (x / width) * (rpmRange.max - rpmRange.min);
      onMoveCursor(Math.round(rpm / CURSOR_RESOLUTION_RPM) * CURSOR_RESOLUTION_RPM);
    }
    return Gesture.Race(
      createHorizontalDrag().withTestId('pull-scrub').runOnJS(true).onUpdate(moveCursor),
      createStationaryTap().runOnJS(true).onStart(moveCursor),
    );
  }, [rpmRange, width, onMoveCursor]);

  const ticks = useMemo(
    () =>
      chart.ticks.map(({ label, fraction }) => {
        function getX(): number {
          'worklet';
          return fraction * width;
        }
        return { label, getX };
      }),
    [chart.ticks, width],
  );

  const dots = chart.lanes.flatMap((lane) =>
    lane.curves.flatMap((curve, slotIndex): CursorDot[] => {
      const value = getCurveValue(curve, cursorRpm);
      if (value === null) return [];
      return [
        {
          key: `${lane.channelKey}-${slotIndex}`,
          y: getLaneY(lane, value),
          color: getSlotColor(slotIndex, theme),
        },
      ];
    }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ width }}>
        <View style={{ height }}>
          <View aria-hidden style={styles.picture}>
            <SvgXml xml={svg} />
          </View>
          <LaneHeaders lanes={chart.lanes} hasChannelColors={false} />
          <CursorLine x={cursorX} plotWidth={width} dots={dots} />
        </View>
        <CursorAxis
          label="Cursor RPM"
          width={width}
          ticks={ticks}
          cursorX={cursorX}
          cursorText={`${formatInteger(cursorRpm)} rpm`}
          onStep={(direction) => onMoveCursor(cursorRpm + direction * SCREEN_READER_STEP_RPM)}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
