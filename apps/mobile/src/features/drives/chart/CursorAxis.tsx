import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { AppText } from '../../../ui/AppText';
import { createThemedStyles } from '../../../ui/theme';
import { AdjustableView } from './AdjustableView';
import {
  AXIS_HEIGHT,
  getAxisLabelWidth,
  getCenteredLeft,
  isInsidePlot,
  MAX_CHART_FONT_SCALE,
} from './chartMetrics';

const PILL_PADDING = 5;

interface Tick {
  label: string;
  /** A worklet, so that the label can follow a gesture. */
  getX: () => number;
}

interface CursorAxisProps {
  /** Names the cursor for screen readers. */
  label: string;
  width: number;
  ticks: readonly Tick[];
  cursorX: DerivedValue<number>;
  cursorText: string;
  onStep: (direction: 1 | -1) => void;
}

interface TickLabelProps extends Tick, Pick<CursorAxisProps, 'width' | 'cursorX'> {
  pillWidth: number;
}

function TickLabel({ label, getX, width, cursorX, pillWidth }: TickLabelProps): ReactNode {
  const styles = useStyles();
  const labelWidth = getAxisLabelWidth(label);
  const positionStyle = useAnimatedStyle(() => {
    const left = getCenteredLeft(getX(), labelWidth, width);
    const pillLeft = getCenteredLeft(cursorX.get(), pillWidth, width);
    const isCovered =
      isInsidePlot(cursorX.get(), width) && left < pillLeft + pillWidth && pillLeft < left + labelWidth;
    return { opacity: isInsidePlot(getX(), width) && !isCovered ? 1 : 0, transform: [{ translateX: left }] };
  });
  return (
    <Animated.View style={[styles.label, { width: labelWidth }, positionStyle]}>
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        style={styles.tickText}
      >
        {label}
      </AppText>
    </Animated.View>
  );
}

/** The horizontal axis of a chart: its tick labels, and a pill that names the cursor's position. */
export function CursorAxis({ label, width, ticks, cursorX, cursorText, onStep }: CursorAxisProps): ReactNode {
  const styles = useStyles();
  const pillWidth = getAxisLabelWidth(cursorText) + 2 * PILL_PADDING;
  const pillStyle = useAnimatedStyle(() => ({
    opacity: isInsidePlot(cursorX.get(), width) ? 1 : 0,
    transform: [{ translateX: getCenteredLeft(cursorX.get(), pillWidth, width) }],
  }));
  return (
    <AdjustableView label={label} valueText={cursorText} onStep={onStep} style={styles.axis}>
      {ticks.map((tick) => (
        <TickLabel key={tick.label} {...tick} width={width} cursorX={cursorX} pillWidth={pillWidth} />
      ))}
      <Animated.View style={[styles.label, styles.pill, { width: pillWidth }, pillStyle]}>
        <AppText
          variant="statistic"
          color="background"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          style={styles.pillText}
        >
          {cursorText}
        </AppText>
      </Animated.View>
    </AdjustableView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  axis: { height: AXIS_HEIGHT },
  label: {
    position: 'absolute',
    top: 4,
    left: 0,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tickText: { fontSize: 11 },
  pill: { borderRadius: 10, backgroundColor: colors.text },
  pillText: { fontSize: 13 },
}));
