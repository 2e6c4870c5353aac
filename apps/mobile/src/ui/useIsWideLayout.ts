import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 600;

/** True on a tablet and on a phone in landscape. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH || width > height;
}
