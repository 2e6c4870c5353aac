import { LAYOUT, type ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  accessibilityLabel = label,
  disabled,
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} disabled={disabled} onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: LAYOUT.minTouchSize,
    minWidth: LAYOUT.minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
