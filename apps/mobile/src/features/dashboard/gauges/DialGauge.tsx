import type { ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../ui/AppText';
import { useTheme } from '../../../ui/theme';
import type { Size } from '../tileLayout';
import { DIAL_HEIGHT, DIAL_WIDTH, getArcPath, getRadialPath, SEGMENT_COUNT } from './dialGeometry';
import { DialScale } from './DialScale';
import type { TileColors } from './tileColors';
import type { TileContent } from './tileContent';
import { useEasedFraction } from './useEasedFraction';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ARC_WIDTH = 9;
const TRACK_PATH = getArcPath(0, 1);
/** Drawn in the background colour over the arcs, which cuts them into segments. */
const SEPARATOR_PATH = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
  getRadialPath(index / SEGMENT_COUNT, 64, 76),
).join('');

interface DialGaugeProps {
  channelKey: ChannelKey;
  content: TileContent;
  tileColors: TileColors;
  size: Size;
}

export function DialGauge({ channelKey, content, tileColors, size }: DialGaugeProps): ReactNode {
  const { colors } = useTheme();
  const { originFraction, valueFraction, peakFraction, thresholdFraction } = content;
  const easedFraction = useEasedFraction(valueFraction ?? originFraction);
  const litArcProps = useAnimatedProps(() => ({ d: getArcPath(originFraction, easedFraction.get()) }));
  const scale = Math.min(size.width / DIAL_WIDTH, size.height / DIAL_HEIGHT);
  const hasSensorFault = content.state === 'sensorFault';

  return (
    <View style={styles.container}>
      <View>
        <Svg
          width={DIAL_WIDTH * scale}
          height={DIAL_HEIGHT * scale}
          viewBox={`0 0 ${DIAL_WIDTH} ${DIAL_HEIGHT}`}
          fill="none"
        >
          <Path d={TRACK_PATH} stroke={tileColors.unlitSegment} strokeWidth={ARC_WIDTH} />
          <AnimatedPath animatedProps={litArcProps} stroke={tileColors.litSegment} strokeWidth={ARC_WIDTH} />
          <Path d={SEPARATOR_PATH} stroke={tileColors.background} strokeWidth={1.8} />
          <DialScale channelKey={channelKey} color={colors[tileColors.labelToken]} />
          {thresholdFraction !== null && (
            <Path
              d={getRadialPath(thresholdFraction, 63, 77)}
              stroke={tileColors.threshold}
              strokeWidth={2}
            />
          )}
          {peakFraction !== null && (
            <Path d={getRadialPath(peakFraction, 63, 77)} stroke={colors.text} strokeWidth={2} />
          )}
        </Svg>
        <View style={[styles.reading, { top: 59 * scale }]}>
          <AppText
            variant="tileValue"
            color={tileColors.valueToken}
            allowFontScaling={false}
            style={{ fontSize: 35 * scale, lineHeight: 40 * scale }}
          >
            {content.valueText}
          </AppText>
          <AppText
            color={hasSensorFault ? 'warning' : tileColors.labelToken}
            allowFontScaling={false}
            style={{ fontSize: 12 * scale, lineHeight: 14 * scale }}
          >
            {hasSensorFault ? 'Sensor fault' : content.unitLabel}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  reading: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
