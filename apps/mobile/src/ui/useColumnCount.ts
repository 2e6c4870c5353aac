import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 720;

/** Returns the number of cards that fit side by side in a full-width screen. */
export function useColumnCount(): number {
  return useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}
