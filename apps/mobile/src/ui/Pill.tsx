import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createThemedStyles, useTheme } from './theme';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  accessibilityLabel: string;
  color: ColorToken;
  /** Without an icon the pill shows a dot. */
  icon?: LucideIcon;
  onPress: () => void;
}

/** A status indicator that opens the screen with its details. */
export function Pill({ label, accessibilityLabel, color, icon, onPress }: PillProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.touchTarget}>
      <View style={styles.pill}>
        {icon ? (
          <Icon icon={icon} color={color} size={15} />
        ) : (
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
        )}
        <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { paddingVertical: 6 },
  pill: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { fontSize: 14 },
}));
