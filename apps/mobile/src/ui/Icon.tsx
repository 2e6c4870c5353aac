import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
