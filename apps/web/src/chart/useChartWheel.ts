import {
  getSampleIndexAtFraction,
  getSpanMs,
  panViewport,
  zoomViewport,
} from '@engine-telemetry/core/chart/viewport';
import { useEffect, type RefObject } from 'react';

import { useOpenDrive } from '../driveView/openDrive';
import { getPointerFraction } from './getPointerFraction';

/** The scroll distance that doubles the zoom. A mouse wheel scrolls about 100 pixels a notch. */
const PIXELS_PER_DOUBLING = 250;
/** A trackpad pinch arrives as wheel events with `ctrlKey` and much smaller distances. */
const PINCH_PIXELS_PER_DOUBLING = 70;

/**
 * Zooms at the pointer on a vertical scroll and pans on a horizontal one. dataZoom's own wheel handler zooms
 * a fixed 10 % per event, which is too slow with a mouse and too fast with a trackpad.
 */
export function useChartWheel(chartRef: RefObject<HTMLElement | null>): void {
  const { detail, viewStore } = useOpenDrive();
  const { sampleCount } = detail.drive;

  useEffect(() => {
    const element = chartRef.current;
    if (element === null) return;

    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      event.stopPropagation();
      const previousViewport = viewStore.getState().viewport;
      const anchorFraction = getPointerFraction(element, event.clientX);
      const isPan = event.shiftKey || Math.abs(event.deltaX) > Math.abs(event.deltaY);
      const offsetMs = ((event.deltaX || event.deltaY) / element.clientWidth) * getSpanMs(previousViewport);
      const scale = 2 ** (-event.deltaY / (event.ctrlKey ? PINCH_PIXELS_PER_DOUBLING : PIXELS_PER_DOUBLING));
      const viewport = isPan
        ? panViewport(previousViewport, offsetMs, sampleCount)
        : zoomViewport(previousViewport, { scale, anchorFraction }, sampleCount);
      viewStore.setState({
        viewport,
        hoverIndex: getSampleIndexAtFraction(viewport, anchorFraction, sampleCount),
      });
    };

    // React's onWheel is passive and cannot prevent the page from scrolling.
    element.addEventListener('wheel', handleWheel, { capture: true, passive: false });
    return () => element.removeEventListener('wheel', handleWheel, { capture: true });
  }, [chartRef, sampleCount, viewStore]);
}
