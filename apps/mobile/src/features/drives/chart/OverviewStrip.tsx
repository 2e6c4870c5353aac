import { buildOverviewStripOption } from '@engine-telemetry/core/chart/lanesOption';
import {
  getFullViewport,
  getSpanMs,
  getTimeAtFraction,
  panViewport,
} from '@engine-telemetry/core/chart/viewport';
import { formatDuration } from '@engine-telemetry/core/format/durations';
import { applyOpacity } from '@engine-telemetry/core/theme/tokens';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';
import { useStore } from 'zustand';

import { createThemedStyles, useTheme } from '../../../ui/theme';
import type { DriveDetail } from '../driveDetail';
import { AdjustableView } from './AdjustableView';
import { createStripGesture } from './chartGestures';
import { getCenteredLeft, STRIP_HEIGHT } from './chartMetrics';
import { renderPlotSvg } from './renderPlotSvg';
import type { ChartController } from './useChartController';

const MIN_WINDOW_WIDTH = 10;
/** Extends the touch target to 44 points without taking space. */
const TOUCH_PADDING = 7;

interface OverviewStripProps {
  detail: DriveDetail;
  controller: ChartController;
  width: number;
}

/** The whole drive in miniature, with a window that shows and moves the viewport. */
export function OverviewStrip({ detail, controller, width }: OverviewStripProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { sampleCount, positionStore, liveViewport, showViewport } = controller;
  const { alertEvents } = detail;
  const overview = detail.overview.minMax;
  const viewport = useStore(positionStore, (position) => position.viewport);
  const gesture = useMemo(() => createStripGesture(controller, width), [controller, width]);
  const svg = useMemo(() => {
    const size = { width, height: STRIP_HEIGHT };
    return renderPlotSvg(
      buildOverviewStripOption({ sampleCount, overview, alertEvents, ...size }, theme),
      size,
    );
  }, [sampleCount, overview, alertEvents, width, theme]);

  const pixelsPerMs = width / getSpanMs(getFullViewport(sampleCount));
  const windowStyle = useAnimatedStyle(() => {
    const windowWidth = Math.max(getSpanMs(liveViewport.get()) * pixelsPerMs, MIN_WINDOW_WIDTH);
    const centerX = getTimeAtFraction(liveViewport.get(), 0.5) * pixelsPerMs;
    return { width: windowWidth, transform: [{ translateX: getCenteredLeft(centerX, windowWidth, width) }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.touchTarget}>
        <AdjustableView
          label="Visible part of the drive"
          valueText={`${formatDuration(viewport.startMs)} to ${formatDuration(viewport.endMs)}`}
          onStep={(direction) =>
            showViewport(panViewport(viewport, (direction * getSpanMs(viewport)) / 2, sampleCount))
          }
          style={styles.strip}
        >
          <SvgXml xml={svg} />
          <Animated.View style={[styles.window, windowStyle]} />
        </AdjustableView>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { marginVertical: -TOUCH_PADDING, paddingVertical: TOUCH_PADDING },
  strip: { height: STRIP_HEIGHT },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.14),
  },
}));
