import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** jest's window is 750 points wide, less the padding of the screen and of the chart's card. */
const PLOT_WIDTH = 694;

/** Performs a gesture from `firstEvent` to `lastEvent`, and delivers its calls to `scheduleOnRN`. */
function performGesture(gestureTestId: string, firstEvent: object, lastEvent: object): Promise<void> {
  return act(async () => {
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { ...firstEvent, state: State.BEGAN },
      { ...firstEvent, state: State.ACTIVE },
      lastEvent,
      { ...lastEvent, state: State.END },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Drags one finger to `fraction` of a chart's width. */
export function dragCursor(gestureTestId: 'chart-scrub' | 'pull-scrub', fraction: number): Promise<void> {
  return performGesture(gestureTestId, { x: 0 }, { x: fraction * PLOT_WIDTH });
}

/** Pinches the drive's chart by `scale` around `fraction` of its width. */
export function pinchChart(scale: number, fraction: number): Promise<void> {
  const focalX = fraction * PLOT_WIDTH;
  return performGesture('chart-pinch', { scale: 1, focalX }, { scale, focalX });
}
