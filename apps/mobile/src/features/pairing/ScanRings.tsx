import { clampValue } from '@engine-telemetry/core/format/numbers';
import { applyOpacity, type ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Icon } from '../../ui/Icon';
import { useTheme } from '../../ui/theme';

const MIN_DIAMETER = 140;
const MAX_DIAMETER = 210;
const WINDOW_HEIGHT_RATIO = 0.24;
const PULSE_DURATION_MS = 2_200;
const RINGS = [
  { diameterRatio: 1, fillOpacity: 0.04, borderOpacity: 0.14 },
  { diameterRatio: 0.7, fillOpacity: 0.06, borderOpacity: 0.24 },
  { diameterRatio: 0.41, fillOpacity: 0.14, borderOpacity: 0.45 },
];

interface ScanRingsProps {
  icon: LucideIcon;
  color?: ColorToken;
  isPulsing?: boolean;
}

function PulseRing({ color }: { color: string }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.4 + 0.6 * progress.get() }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: color }, pulseStyle]} />;
}

export function ScanRings({ icon, color = 'accent', isPulsing = false }: ScanRingsProps): ReactNode {
  const ringColor = useTheme().colors[color];
  const windowHeight = useWindowDimensions().height;
  const diameter = clampValue(windowHeight * WINDOW_HEIGHT_RATIO, MIN_DIAMETER, MAX_DIAMETER);
  return (
    <View aria-hidden style={[styles.container, { width: diameter, height: diameter }]}>
      {RINGS.map(({ diameterRatio, fillOpacity, borderOpacity }) => (
        <View
          key={diameterRatio}
          style={[
            styles.ring,
            {
              width: diameter * diameterRatio,
              height: diameter * diameterRatio,
              backgroundColor: applyOpacity(ringColor, fillOpacity),
              borderColor: applyOpacity(ringColor, borderOpacity),
            },
          ]}
        />
      ))}
      {isPulsing && <PulseRing color={ringColor} />}
      <Icon icon={icon} color={color} size={diameter * 0.19} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', marginTop: 10 },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: MAX_DIAMETER / 2 },
});
