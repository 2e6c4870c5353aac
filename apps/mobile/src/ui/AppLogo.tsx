import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from './theme';

export function AppLogo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size * 0.8} viewBox="0 0 100 80" fill="none">
      <Path d="M11.9 72A44 44 0 1 1 88.1 72" stroke={colors.border} strokeWidth={8.5} />
      <Path d="M11.9 72A44 44 0 0 1 77.7 15.8" stroke={colors.accent} strokeWidth={8.5} />
      <Path d="M50 50L67 29" stroke={colors.text} strokeWidth={6} strokeLinecap="round" />
      <Circle cx={50} cy={50} r={9} fill={colors.record} />
    </Svg>
  );
}
