import { LAYOUT, type ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isFilled?: boolean;
  isRepeatable?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled = false,
  isRepeatable,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hasHaptics={isFilled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: LAYOUT.minTouchSize,
    height: LAYOUT.minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surfaceRaised, borderRadius: LAYOUT.controlRadius },
}));
