import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 500;

/** True on a phone in landscape and in half of a split screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
