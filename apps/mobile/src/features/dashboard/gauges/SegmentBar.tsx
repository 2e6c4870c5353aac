import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import type { TileColors } from './tileColors';
import type { TileContent } from './tileContent';
import { useEasedFraction } from './useEasedFraction';

export const BAR_HEIGHT = 6;
const NOMINAL_SEGMENT_PITCH = 6.5;
const SEPARATOR_WIDTH = 1.5;

interface SegmentBarProps {
  content: TileContent;
  tileColors: TileColors;
  width: number;
  scale: number;
}

export function SegmentBar({ content, tileColors, width, scale }: SegmentBarProps): ReactNode {
  const { originFraction, valueFraction, thresholdFraction } = content;
  const easedFraction = useEasedFraction(valueFraction ?? originFraction);
  // A transform, unlike a width, needs no layout pass per animation frame.
  const litStyle = useAnimatedStyle(() => {
    const centerFraction = (originFraction + easedFraction.get()) / 2;
    return {
      transform: [
        { translateX: (centerFraction - 0.5) * width },
        { scaleX: Math.abs(easedFraction.get() - originFraction) },
      ],
    };
  });
  const segmentPitch = (width + SEPARATOR_WIDTH) / Math.round(width / (NOMINAL_SEGMENT_PITCH * scale));
  const height = BAR_HEIGHT * scale;

  return (
    <View style={{ width, height, backgroundColor: tileColors.unlitSegment }}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: tileColors.litSegment }, litStyle]}
      />
      <Svg width={width} height={height + 2} style={styles.separators}>
        <Line
          x1={0}
          x2={width}
          y1="50%"
          y2="50%"
          stroke={tileColors.background}
          strokeWidth={height + 2}
          strokeDasharray={[SEPARATOR_WIDTH, segmentPitch - SEPARATOR_WIDTH]}
          strokeDashoffset={SEPARATOR_WIDTH}
        />
      </Svg>
      {thresholdFraction !== null && (
        <View
          style={[
            styles.threshold,
            { left: thresholdFraction * width - 1, backgroundColor: tileColors.threshold },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  separators: { position: 'absolute', top: -1 },
  threshold: { position: 'absolute', top: -2, bottom: -3, width: 2 },
});
