import { getSampleIndexAtFraction } from '@engine-telemetry/core/chart/viewport';
import { useRef, type DOMAttributes, type PointerEvent } from 'react';

import { useOpenDrive } from '../driveView/openDrive';
import { extendSelection, moveCursor } from '../driveView/viewState';
import { getPointerFraction } from './getPointerFraction';

/** A mouse that moves fewer pixels than this while its button is down has clicked, not dragged. */
const MIN_DRAG_DISTANCE = 4;

/** A mouse hovers, clicks to place the cursor and drags to select. A finger drags the cursor. */
export function useChartPointer(): DOMAttributes<HTMLElement> {
  const { detail, viewStore } = useOpenDrive();
  const { sampleCount } = detail.drive;
  const dragStartXRef = useRef(0);

  function getSampleIndex({ currentTarget, clientX }: PointerEvent): number {
    const fraction = getPointerFraction(currentTarget, clientX);
    return getSampleIndexAtFraction(viewStore.getState().viewport, fraction, sampleCount);
  }

  return {
    onPointerDown(event) {
      // dataZoom pans on a drag with Shift, and zooms on a pinch.
      if (event.button !== 0 || event.shiftKey || !event.isPrimary) return;
      if (event.pointerType !== 'touch') event.currentTarget.setPointerCapture(event.pointerId);
      dragStartXRef.current = event.clientX;
      viewStore.setState({ cursorIndex: getSampleIndex(event), hoverIndex: null, selection: null });
    },
    onPointerMove(event) {
      if (!event.isPrimary) return;
      const state = viewStore.getState();
      const sampleIndex = getSampleIndex(event);
      const dragDistance = Math.abs(event.clientX - dragStartXRef.current);
      if (event.pointerType === 'touch') {
        viewStore.setState(moveCursor(state, sampleIndex, sampleCount));
      } else if (!event.currentTarget.hasPointerCapture(event.pointerId)) {
        viewStore.setState({ hoverIndex: sampleIndex });
      } else if (state.selection !== null || dragDistance >= MIN_DRAG_DISTANCE) {
        viewStore.setState(extendSelection(state, sampleIndex, sampleCount));
      }
    },
    onPointerLeave() {
      viewStore.setState({ hoverIndex: null });
    },
  };
}
