import { selectionAsync } from 'expo-haptics';
import { use, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, DisabledContext } from './DisabledContext';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  hasHaptics?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a pressed state, and support for `DisabledContext`. */
export function Touchable({
  onPress,
  hasHaptics = false,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isDisabled = use(DisabledContext) || disabled === true;

  function handlePress(): void {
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
