import {
  addHighlightLane,
  getDefaultLaneKeys,
  toggleLaneKey,
} from '@engine-telemetry/core/chart/chartChannels';
import { getViewportAround } from '@engine-telemetry/core/chart/viewport';
import { isProblem, type Highlight } from '@engine-telemetry/core/drives/highlights/highlight';
import type { ChunkReader } from '@engine-telemetry/core/drives/sampleChunk';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import type { ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DriveChart } from './chart/DriveChart';
import { useChartController } from './chart/useChartController';
import { CursorRouteCard } from './CursorRouteCard';
import { getDefaultLaneCount, getDetailSizes, getLanesHeight } from './detailSizes';
import type { DriveDetail } from './driveDetail';
import { HighlightsSection } from './HighlightsSection';
import { Panes } from './Panes';
import { SampleNotices } from './SampleNotices';
import { StatisticsCard } from './StatisticsCard';
import { usePaneLayout } from './usePaneLayout';
import { useSampleLoader } from './useSampleLoader';
import { ValuesPanel } from './ValuesPanel';

export interface DriveDetailContentProps {
  detail: DriveDetail;
  /** Must keep its identity between renders: a new function reloads the samples. */
  readChunks: ChunkReader;
  onComparePulls: () => void;
  /** Shown above the map. */
  notice?: ReactNode;
  /** The last section of the page. */
  actions?: ReactNode;
}

function getFocusIndex({ focusMs }: Highlight): number {
  return Math.round(focusMs / SAMPLE_INTERVAL_MS);
}

/** Returns the sample of the most severe problem, or else the middle of the drive. */
function getInitialCursorIndex({ drive, overview }: DriveDetail): number {
  const highlight = overview.highlights.find(isProblem);
  return highlight === undefined ? Math.floor(drive.sampleCount / 2) : getFocusIndex(highlight);
}

export function DriveDetailContent({
  detail,
  readChunks,
  onComparePulls,
  notice,
  actions,
}: DriveDetailContentProps): ReactNode {
  const { drive, overview, alertEvents } = detail;
  const layout = usePaneLayout();
  const sizes = getDetailSizes(layout, overview, useWindowDimensions().fontScale);
  const controller = useChartController(drive.sampleCount, getInitialCursorIndex(detail));
  const loader = useSampleLoader(drive.sampleCount, readChunks, controller.positionStore);
  const [laneKeys, setLaneKeys] = useState(() =>
    getDefaultLaneKeys(overview.minMax, alertEvents, getDefaultLaneCount(sizes)),
  );
  const toggleLane = useCallback((key: ChannelKey) => setLaneKeys((keys) => toggleLaneKey(keys, key)), []);
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  function showHighlight(highlight: Highlight): void {
    setLaneKeys(addHighlightLane(overview.minMax, laneKeys, highlight));
    controller.showViewport(getViewportAround(highlight, drive.sampleCount));
    controller.moveCursor(getFocusIndex(highlight));
    if (!layout.isSplit) scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <Panes
      layout={layout}
      contentScrollRef={scrollRef}
      beforeChart={
        <>
          {notice}
          <SampleNotices loader={loader} />
          <CursorRouteCard detail={detail} controller={controller} loader={loader} height={sizes.mapHeight} />
          <ValuesPanel
            overview={overview.minMax}
            positionStore={controller.positionStore}
            loader={loader}
            laneKeys={laneKeys}
            tileWidth={sizes.tileWidth}
            onToggleLane={toggleLane}
          />
        </>
      }
      chart={
        <DriveChart
          detail={detail}
          controller={controller}
          loader={loader}
          laneKeys={laneKeys}
          width={layout.plotWidth}
          height={getLanesHeight(sizes, laneKeys.length)}
        />
      }
      afterChart={
        <>
          <StatisticsCard drive={drive} />
          <HighlightsSection overview={overview} onSelect={showHighlight} onComparePulls={onComparePulls} />
          {actions}
        </>
      }
    />
  );
}
