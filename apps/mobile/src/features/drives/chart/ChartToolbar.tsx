import {
  containsTime,
  getFullViewport,
  getSpanMs,
  getTimeAtFraction,
  MIN_VIEWPORT_SPAN_MS,
  anchorViewport,
} from '@engine-telemetry/core/chart/viewport';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { ZOOM_STEP_SCALE } from './chartGestures';
import { MAX_CHART_FONT_SCALE } from './chartMetrics';
import type { ChartController } from './useChartController';

/** Steps the cursor by one sample, and zooms without a second finger. */
export function ChartToolbar({ controller }: { controller: ChartController }): ReactNode {
  const { sampleCount, positionStore, showViewport, moveCursor } = controller;
  const spanMs = useStore(positionStore, ({ viewport }) => getSpanMs(viewport));
  const fullViewport = getFullViewport(sampleCount);
  const isWholeDrive = spanMs >= getSpanMs(fullViewport);

  function stepCursor(direction: 1 | -1): void {
    moveCursor(positionStore.getState().cursorIndex + direction);
  }

  function zoomAroundCursor(scale: number): void {
    const { viewport, cursorIndex } = positionStore.getState();
    const cursorMs = cursorIndex * SAMPLE_INTERVAL_MS;
    const anchorMs = containsTime(viewport, cursorMs) ? cursorMs : getTimeAtFraction(viewport, 0.5);
    showViewport(anchorViewport({ anchorMs, anchorFraction: 0.5, spanMs: spanMs / scale }, sampleCount));
  }

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon={ChevronLeft}
        color="textSecondary"
        label="Previous sample"
        isRepeatable
        onPress={() => stepCursor(-1)}
      />
      <AppText aria-hidden variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
        {SAMPLE_INTERVAL_MS / 1_000} s
      </AppText>
      <IconButton
        icon={ChevronRight}
        color="textSecondary"
        label="Next sample"
        isRepeatable
        onPress={() => stepCursor(1)}
      />
      <View style={styles.spacer} />
      <IconButton
        icon={Maximize}
        color="textSecondary"
        label="Show whole drive"
        disabled={isWholeDrive}
        onPress={() => showViewport(fullViewport)}
      />
      <IconButton
        icon={ZoomOut}
        color="textSecondary"
        label="Zoom out"
        disabled={isWholeDrive}
        onPress={() => zoomAroundCursor(1 / ZOOM_STEP_SCALE)}
      />
      <IconButton
        icon={ZoomIn}
        color="textSecondary"
        label="Zoom in"
        disabled={spanMs <= MIN_VIEWPORT_SPAN_MS}
        onPress={() => zoomAroundCursor(ZOOM_STEP_SCALE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the outer icons with the plot's edges.
  toolbar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -11 },
  spacer: { flex: 1 },
});
