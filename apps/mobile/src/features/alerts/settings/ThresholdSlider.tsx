import type { ThresholdScale } from '@engine-telemetry/core/alerts/thresholdScale';
import Slider from '@react-native-community/slider';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { DISABLED_OPACITY, DisabledContext } from '../../../ui/DisabledContext';
import { useTheme } from '../../../ui/theme';

interface ThresholdSliderProps {
  name: string;
  scale: ThresholdScale;
  value: number;
  onDrag: (value: number) => void;
  onRelease: (value: number) => void;
}

/** Hidden from screen readers, which use the stepper: their adjustments do not end with `onSlidingComplete`. */
export function ThresholdSlider({ name, scale, value, onDrag, onRelease }: ThresholdSliderProps): ReactNode {
  const { colors } = useTheme();
  const isDisabled = use(DisabledContext);
  return (
    <View aria-hidden style={[styles.row, isDisabled && styles.disabled]}>
      <AppText variant="caption" color="textMuted">
        {scale.min}
      </AppText>
      <Slider
        accessibilityLabel={name}
        disabled={isDisabled}
        minimumValue={scale.min}
        maximumValue={scale.max}
        step={scale.step}
        value={value}
        onValueChange={onDrag}
        onSlidingComplete={onRelease}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.text}
        thumbSize={24}
        style={styles.slider}
      />
      <AppText variant="caption" color="textMuted">
        {scale.max}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  disabled: { opacity: DISABLED_OPACITY },
  slider: { flex: 1, height: 44 },
});
