import { LAYOUT, type ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { useContainerColor } from './Card';
import { Icon } from './Icon';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const CONTENT_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'background',
  secondary: 'text',
  danger: 'onDangerFill',
  plain: 'textSecondary',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColors = {
    primary: colors.text,
    secondary: useContainerColor(),
    danger: colors.dangerFill,
    plain: 'transparent',
  };
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hasHaptics
      onPress={onPress}
      style={[styles.button, { backgroundColor: backgroundColors[variant] }, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[contentColor]} />
      ) : (
        icon && <Icon icon={icon} color={contentColor} />
      )}
      <AppText variant="heading" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: LAYOUT.cardRadius,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
