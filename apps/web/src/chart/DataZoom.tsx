import {
  clampViewport,
  getFullViewport,
  getTimeAtFraction,
  MIN_VIEWPORT_SPAN_MS,
} from '@engine-telemetry/core/chart/viewport';
import { DataZoomComponent, GridSimpleComponent, type DataZoomComponentOption } from 'echarts/components';
import { use as registerExtensions } from 'echarts/core';
import { useEffect, useRef, type ReactNode } from 'react';

import { useOpenDrive } from '../driveView/openDrive';
import type { Size } from '../ui/useElementSize';
import styles from './chart.module.css';
import { useEcharts } from './useEcharts';

registerExtensions([DataZoomComponent, GridSimpleComponent]);

const DATA_ZOOM_OPTIONS = {
  inside: { moveOnMouseMove: 'shift', preventDefaultMouseMove: false },
  slider: {
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    brushSelect: false,
    showDetail: false,
    showDataShadow: false,
    borderColor: 'transparent',
    fillerColor: 'transparent',
    handleStyle: { opacity: 0 },
    emphasis: { handleLabel: { show: false } },
  },
} satisfies Record<string, DataZoomComponentOption>;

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
  type,
  width,
  height,
}: Size & { type: keyof typeof DATA_ZOOM_OPTIONS }): ReactNode {
  const { detail, viewStore } = useOpenDrive();
  const { sampleCount } = detail.drive;
  const containerRef = useRef<HTMLDivElement>(null);
  const instanceRef = useEcharts(containerRef, { width, height });

  useEffect(() => {
    const instance = instanceRef.current;
    if (instance === null) return;
    const fullViewport = getFullViewport(sampleCount);
    instance.setOption({
      animation: false,
      grid: { left: 0, top: 0, right: 0, bottom: 0, outerBoundsMode: 'none' },
      xAxis: { type: 'value', show: false, min: 0, max: fullViewport.endMs },
      yAxis: { show: false },
      dataZoom: { ...DATA_ZOOM_OPTIONS[type], type, minValueSpan: MIN_VIEWPORT_SPAN_MS },
    });
    instance.off('datazoom');
    instance.on('datazoom', (untypedEvent) => {
      const event = untypedEvent as DataZoomEvent;
      const { start, end } = event.batch?.[0] ?? event;
      const startMs = getTimeAtFraction(fullViewport, start / 100);
      const endMs = getTimeAtFraction(fullViewport, end / 100);
      viewStore.setState({ viewport: clampViewport({ startMs, endMs }, sampleCount) });
    });
  }, [instanceRef, type, sampleCount, viewStore]);

  /** The dataZoom is invisible, so it needs the viewport only before a gesture and not at each zoom step. */
  function sendViewport(): void {
    const { startMs, endMs } = viewStore.getState().viewport;
    instanceRef.current?.dispatchAction(
      { type: 'dataZoom', startValue: startMs, endValue: endMs },
      { silent: true, flush: true },
    );
  }

  return (
    <div
      ref={containerRef}
      className={styles.layer}
      onPointerEnter={sendViewport}
      onPointerDown={sendViewport}
    />
  );
}
