import { selectionAsync } from 'expo-haptics';
import { use, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, DisabledContext } from './DisabledContext';

/**
 * Taps queue up while the JavaScript thread is busy, and then arrive before the first one has disabled its
 * control or changed the screen. This delay outlasts that update.
 */
const PRESS_LOCK_DURATION_MS = 20;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  hasHaptics?: boolean;
  /** Counts every tap, as a stepper must, however closely they arrive. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a pressed state, and support for `DisabledContext`. */
export function Touchable({
  onPress,
  hasHaptics = false,
  isRepeatable = false,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isDisabled = use(DisabledContext) || disabled === true;
  const isPressLocked = useRef(false);

  function handlePress(): void {
    if (isPressLocked.current && !isRepeatable) return;
    isPressLocked.current = true;
    setTimeout(() => (isPressLocked.current = false), PRESS_LOCK_DURATION_MS);

    if (hasHaptics) void selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
