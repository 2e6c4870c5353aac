import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme';

const VIEW_BOX = { width: 240, height: 80 };
const WHEEL_CENTERS_X = [56, 186];
const BODY_PATH =
  'M38 65H19Q10 63 8 55L9 37Q10 32 16 31L42 28Q66 11 96 9Q120 7 134 12L165 29Q200 31 224 41Q233 45 233 53L232 65H204A18.5 18.5 0 1 0 168 65H74A18.5 18.5 0 1 0 38 65Z';
const WINDOW_PATH = 'M60 29Q76 16 97 14Q118 13 131 16L153 30Z';
const DETAIL_PATH =
  'M94 15L90 29M90 35Q89 50 97 58H156V36M98 38H107M212 42L227 47M10 40H22M5 21L31 23M15 22L18 30';
const SPOKES_PATH = 'M0 0V-9M0 0L8.6 -2.8M0 0L5.3 7.3M0 0L-5.3 7.3M0 0L-8.6 -2.8';

interface CarIllustrationProps {
  width: number;
  color?: ColorToken;
}

export function CarIllustration({ width, color = 'accent' }: CarIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const scale = width / VIEW_BOX.width;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <G
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.4 / scale}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={BODY_PATH} fill={colors[color]} fillOpacity={0.1} />
          <Path d={WINDOW_PATH} fill={colors[color]} fillOpacity={0.16} strokeOpacity={0.6} />
          <Path d={DETAIL_PATH} strokeOpacity={0.6} />
          {WHEEL_CENTERS_X.map((centerX) => (
            <G key={centerX} transform={`translate(${centerX} 61)`} stroke={colors.textSecondary}>
              <Circle r={15} fill={colors.background} />
              <Circle r={10} stroke={colors.border} />
              <Path d={SPOKES_PATH} />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
