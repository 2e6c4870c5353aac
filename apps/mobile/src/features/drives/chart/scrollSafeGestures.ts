import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';

const DRAG_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 10;

/** Returns a one-finger drag that leaves a vertical movement to the page's scroll view. */
export function createHorizontalDrag(): PanGesture {
  return Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE]);
}

/** Returns a tap that fails once the finger has moved far enough to scroll the page. */
export function createStationaryTap(): TapGesture {
  return Gesture.Tap().maxDistance(SCROLL_ACTIVATION_DISTANCE);
}
