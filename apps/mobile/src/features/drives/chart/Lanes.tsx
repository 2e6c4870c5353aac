import { buildLaneChart, getSamplesToDraw } from '@engine-telemetry/core/chart/laneChart';
import type { SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import type { ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { usePreference } from '../../preferences/usePreference';
import type { DriveDetail } from '../driveDetail';
import { useLoadState } from '../useSampleLoader';
import { createLanesGesture } from './chartGestures';
import { LaneHeaders } from './LaneHeaders';
import { LanesPicture } from './LanesPicture';
import { TimeCursor } from './TimeCursor';
import type { ChartController } from './useChartController';

export interface LanesProps {
  detail: DriveDetail;
  controller: ChartController;
  loader: SampleLoader;
  laneKeys: readonly ChannelKey[];
  width: number;
  /** The height of all lanes together, without the time axis. */
  height: number;
}

export function Lanes({ detail, controller, loader, laneKeys, width, height }: LanesProps): ReactNode {
  const { sampleCount, positionStore, liveViewport } = controller;
  const { alertEvents } = detail;
  const overview = detail.overview.minMax;
  const units = usePreference('units');
  const viewport = useStore(positionStore, (position) => position.viewport);
  const samples = useLoadState(loader, (state) => getSamplesToDraw(state, viewport, width));
  const chart = useMemo(
    () =>
      buildLaneChart({
        sampleCount,
        overview,
        samples,
        alertEvents,
        laneKeys,
        viewport,
        width,
        height,
        units,
      }),
    [sampleCount, overview, samples, alertEvents, laneKeys, viewport, width, height, units],
  );
  const gesture = useMemo(() => createLanesGesture(controller, width), [controller, width]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ width }}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.picture]}>
          {/* With the key, a new picture and its transform reach the screen in the same frame. */}
          <LanesPicture
            key={`${viewport.startMs}-${viewport.endMs}`}
            chart={chart}
            liveViewport={liveViewport}
          />
        </View>
        <LaneHeaders lanes={chart.lanes} hasChannelColors />
        <TimeCursor chart={chart} controller={controller} loader={loader} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ picture: { overflow: 'hidden', pointerEvents: 'none' } });
