import {
  clampViewport,
  getFullViewport,
  getTimeAtFraction,
  MIN_VIEWPORT_SPAN_MS,
  type TimeRange,
} from '@engine-telemetry/core/chart/viewport';
import { DataZoomComponent, type DataZoomComponentOption } from 'echarts/components';
import { use as registerExtensions } from 'echarts/core';
import { useEffect, useRef, type ReactNode } from 'react';

import { useOpenDrive } from '../driveView/openDrive';
import type { Size } from '../ui/useElementSize';
import styles from './chart.module.css';
import { useEcharts } from './useEcharts';

registerExtensions([DataZoomComponent]);

/** Percentages of the drive. An `inside` dataZoom reports them in `batch`. */
interface DataZoomEvent {
  start: number;
  end: number;
  batch?: DataZoomEvent[];
}

/**
 * Binds an echarts dataZoom to the viewport. It has an instance of its own, with a time axis and no series,
 * because the lanes hold only the downsampled points of the viewport and would otherwise be drawn twice a step.
 */
export default function DataZoom({
  option,
  width,
  height,
}: Size & { option: DataZoomComponentOption }): ReactNode {
  const { detail, viewStore } = useOpenDrive();
  const { sampleCount } = detail.drive;
  const containerRef = useRef<HTMLDivElement>(null);
  const instanceRef = useEcharts(containerRef, { width, height });

  useEffect(() => {
    const instance = instanceRef.current;
    if (instance === null) return;
    const fullViewport = getFullViewport(sampleCount);
    let shownViewport: TimeRange = viewStore.getState().viewport;

    instance.setOption({
      animation: false,
      grid: { left: 0, top: 0, right: 0, bottom: 0, outerBoundsMode: 'none' },
      xAxis: { type: 'value', show: false, min: 0, max: fullViewport.endMs },
      yAxis: { show: false },
      dataZoom: {
        ...option,
        minValueSpan: MIN_VIEWPORT_SPAN_MS,
        startValue: shownViewport.startMs,
        endValue: shownViewport.endMs,
      },
    });
    instance.off('datazoom');
    instance.on('datazoom', (untypedEvent) => {
      const event = untypedEvent as DataZoomEvent;
      const { start, end } = event.batch?.[0] ?? event;
      const startMs = getTimeAtFraction(fullViewport, start / 100);
      const endMs = getTimeAtFraction(fullViewport, end / 100);
      shownViewport = clampViewport({ startMs, endMs }, sampleCount);
      viewStore.setState({ viewport: shownViewport });
    });

    return viewStore.subscribe(({ viewport }) => {
      // Sending a slider its own range would rebuild it in the middle of a drag.
      if (viewport === shownViewport) return;
      shownViewport = viewport;
      instance.dispatchAction(
        { type: 'dataZoom', startValue: viewport.startMs, endValue: viewport.endMs },
        { silent: true },
      );
    });
  }, [instanceRef, option, sampleCount, viewStore]);

  return <div ref={containerRef} className={styles.layer} />;
}
