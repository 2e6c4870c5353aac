import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../ui/theme';

/** A phone that sends a drive to a laptop. */
export function SyncIllustration(): ReactNode {
  const { colors, channelColors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={288} height={116} viewBox="0 0 288 116">
        <G fill={colors.surface} stroke={colors.border} strokeWidth={2}>
          <Rect x={2} y={8} width={58} height={104} rx={12} />
          <Rect x={134} y={8} width={140} height={92} rx={9} />
          <Rect x={122} y={104} width={164} height={8} rx={4} />
        </G>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M19 57a17 17 0 1 1 24 0" stroke={colors.border} strokeWidth={5} />
          <Path d="M19 57a17 17 0 0 1 24-24" stroke={colors.accent} strokeWidth={5} />
          <Path d="M15 78h32M15 92h32" stroke={colors.border} strokeWidth={5} />
          <Path d="M15 78h22" stroke={channelColors.oilTemp} strokeWidth={5} />
          <Path d="M15 92h14" stroke={channelColors.coolantTemp} strokeWidth={5} />
          <Path d="M67 58h62" stroke={colors.textMuted} strokeWidth={2} strokeDasharray="0.1 6" />
          <G strokeWidth={2}>
            <Path
              d="M146 39l16-18 2 11 18-11 2 9 20-9 10 19 18-18 2 10 18-11 10 16"
              stroke={channelColors.rpm}
            />
            <Path
              d="M146 65l8-15h8l2 13 4-13h14l2 13 4-13h16l3 16h9l7-16h9l2 13 4-13h14l3 16h7"
              stroke={channelColors.boost}
            />
            <Path d="M146 89c30 0 44-3 62-10s34 2 54 4" stroke={channelColors.oilTemp} />
          </G>
          <Circle cx={97} cy={58} r={15} fill={colors.success} stroke={colors.background} strokeWidth={4} />
          <Path d="M91.5 58l4 4 7-8" stroke={colors.background} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
}
