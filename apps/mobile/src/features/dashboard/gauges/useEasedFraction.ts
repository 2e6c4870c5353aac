import { Easing, useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

/** Slightly longer than the dashboard's refresh interval, so a gauge never rests between two values. */
const EASING_DURATION_MS = 130;

/** Follows `fraction` on the UI thread. With reduced motion, Reanimated jumps to it. */
export function useEasedFraction(fraction: number): DerivedValue<number> {
  return useDerivedValue(() => withTiming(fraction, { duration: EASING_DURATION_MS, easing: Easing.linear }));
}
