import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { createThemedStyles } from '../../../ui/theme';
import { isInsidePlot } from './chartMetrics';

const DOT_SIZE = 10;
/** Joins the line to its label on the axis below the plot. */
const LINE_OVERHANG = 4;

export interface CursorDot {
  key: string;
  y: number;
  color: string;
}

interface CursorLineProps {
  x: DerivedValue<number>;
  plotWidth: number;
  dots: readonly CursorDot[];
}

export function CursorLine({ x, plotWidth, dots }: CursorLineProps): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    opacity: isInsidePlot(x.get(), plotWidth) ? 1 : 0,
    transform: [{ translateX: Math.max(0, Math.min(x.get(), plotWidth)) }],
  }));
  return (
    <Animated.View style={[styles.cursor, positionStyle]}>
      <View style={styles.line} />
      {dots.map(({ key, y, color }) => (
        <View key={key} style={[styles.dot, { top: y - DOT_SIZE / 2, backgroundColor: color }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: -LINE_OVERHANG,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: { flex: 1, width: 1, marginTop: LINE_OVERHANG, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
}));
