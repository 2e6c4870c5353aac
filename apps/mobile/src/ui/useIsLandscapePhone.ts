import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from './useIsShortWindow';

/** Half of a split screen can be wider than it is high, and still too narrow for a landscape layout. */
export const MIN_LANDSCAPE_WIDTH = 560;

export function useIsLandscapePhone(): boolean {
  const { width } = useWindowDimensions();
  return useIsShortWindow() && width >= MIN_LANDSCAPE_WIDTH;
}
