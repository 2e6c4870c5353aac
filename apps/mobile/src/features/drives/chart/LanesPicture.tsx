import type { LaneChart } from '@engine-telemetry/core/chart/laneChart';
import { buildLanesOption } from '@engine-telemetry/core/chart/lanesOption';
import {
  getFractionAtTime,
  getSpanMs,
  getTimeAtFraction,
  type TimeRange,
} from '@engine-telemetry/core/chart/viewport';
import { useMemo, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';
import { renderPlotSvg } from './renderPlotSvg';

interface LanesPictureProps {
  chart: LaneChart;
  liveViewport: SharedValue<TimeRange>;
}

/** The lanes as rendered for `chart.viewport`, moved and stretched on the UI thread to match `liveViewport`. */
export function LanesPicture({ chart, liveViewport }: LanesPictureProps): ReactNode {
  const theme = useTheme();
  const svg = useMemo(() => renderPlotSvg(buildLanesOption(chart, theme), chart), [chart, theme]);
  const { viewport, width } = chart;
  const transformStyle = useAnimatedStyle(() => {
    const centerFraction = getFractionAtTime(liveViewport.get(), getTimeAtFraction(viewport, 0.5));
    const scaleX = getSpanMs(viewport) / getSpanMs(liveViewport.get());
    return { transform: [{ translateX: (centerFraction - 0.5) * width }, { scaleX }] };
  });
  return (
    <Animated.View style={transformStyle}>
      <SvgXml xml={svg} />
    </Animated.View>
  );
}
