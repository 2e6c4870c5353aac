/**
 * Every callback here runs on the UI thread. It may call only worklets that are declared above it, and reaches
 * the JavaScript thread through `scheduleOnRN`.
 */
import {
  centerViewport,
  containsTime,
  getFullViewport,
  getSampleIndexAtFraction,
  getSpanMs,
  getTimeAtFraction,
  panViewport,
  zoomViewport,
  type TimeRange,
} from '@engine-telemetry/core/chart/viewport';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { createHorizontalDrag, createStationaryTap } from './scrollSafeGestures';
import type { ChartController } from './useChartController';

export const ZOOM_STEP_SCALE = 3;

const CURSOR_RENDER_DELAY_MS = 30;
/** Until the lanes are rendered again, the UI thread moves and stretches their last picture. */
const LANES_RENDER_DELAY_MS = 300;
/** A cursor that is released this close to an edge pans the viewport. */
const EDGE_WIDTH = 8;

interface ViewportWorklets {
  previewViewport: (viewport: TimeRange) => void;
  commitViewport: () => void;
}

function createViewportWorklets({ liveViewport, positionStore }: ChartController): ViewportWorklets {
  const { applyChanges, scheduleChanges } = positionStore;

  function previewViewport(viewport: TimeRange): void {
    'worklet';
    liveViewport.set(viewport);
    scheduleOnRN(scheduleChanges, { viewport }, LANES_RENDER_DELAY_MS);
  }

  function commitViewport(): void {
    'worklet';
    scheduleOnRN(applyChanges, { viewport: liveViewport.get() });
  }

  return { previewViewport, commitViewport };
}

/** One finger moves the cursor, two fingers zoom and pan, and a double tap zooms in. */
export function createLanesGesture(controller: ChartController, width: number): ComposedGesture {
  const { sampleCount, liveViewport, liveCursorIndex } = controller;
  const { scheduleChanges } = controller.positionStore;
  const { previewViewport, commitViewport } = createViewportWorklets(controller);

  function moveCursor({ x }: { x: number }): void {
    'worklet';
    const cursorIndex = getSampleIndexAtFraction(liveViewport.get(), x / width, sampleCount);
    liveCursorIndex.set(cursorIndex);
    scheduleOnRN(scheduleChanges, { cursorIndex }, CURSOR_RENDER_DELAY_MS);
  }

  function zoomAt(x: number, scale: number): void {
    'worklet';
    previewViewport(zoomViewport(liveViewport.get(), { scale, anchorFraction: x / width }, sampleCount));
  }

  const scrub = createHorizontalDrag()
    .withTestId('chart-scrub')
    .onStart(moveCursor)
    .onUpdate(moveCursor)
    .onEnd(({ x }, isCompleted) => {
      'worklet';
      if (!isCompleted || (x > EDGE_WIDTH && x < width - EDGE_WIDTH)) return;
      previewViewport(
        centerViewport(liveViewport.get(), liveCursorIndex.get() * SAMPLE_INTERVAL_MS, sampleCount),
      );
      commitViewport();
    });
  const tap = createStationaryTap().onStart(moveCursor);
  const doubleTap = createStationaryTap()
    .numberOfTaps(2)
    .onStart(({ x }) => {
      'worklet';
      zoomAt(x, ZOOM_STEP_SCALE);
      commitViewport();
    });
  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .onChange(({ focalX, scaleChange }) => {
      'worklet';
      zoomAt(focalX, scaleChange);
    })
    .onEnd(commitViewport);
  const twoFingerPan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX }) => {
      'worklet';
      const viewport = liveViewport.get();
      previewViewport(panViewport(viewport, (-changeX / width) * getSpanMs(viewport), sampleCount));
    })
    .onEnd(commitViewport);

  return Gesture.Race(Gesture.Simultaneous(scrub, pinch, twoFingerPan), Gesture.Simultaneous(tap, doubleTap));
}

/** A drag moves the viewport along the overview strip. A touch beside the viewport brings it there first. */
export function createStripGesture(controller: ChartController, width: number): ComposedGesture {
  const { sampleCount, liveViewport } = controller;
  const { previewViewport, commitViewport } = createViewportWorklets(controller);
  const fullViewport = getFullViewport(sampleCount);

  function revealPosition({ x }: { x: number }): void {
    'worklet';
    const elapsedMs = getTimeAtFraction(fullViewport, x / width);
    if (containsTime(liveViewport.get(), elapsedMs)) return;
    previewViewport(centerViewport(liveViewport.get(), elapsedMs, sampleCount));
  }

  const drag = createHorizontalDrag()
    .onStart(revealPosition)
    .onChange(({ changeX }) => {
      'worklet';
      previewViewport(
        panViewport(liveViewport.get(), (changeX / width) * getSpanMs(fullViewport), sampleCount),
      );
    })
    .onEnd(commitViewport);

  return Gesture.Race(drag, createStationaryTap().onStart(revealPosition).onEnd(commitViewport));
}
