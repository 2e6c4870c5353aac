import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hasHaptics
            onPress={() => onValueChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'text' : 'textSecondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: LAYOUT.controlRadius + 2,
    backgroundColor: colors.background,
  },
  segment: {
    flex: 1,
    minHeight: LAYOUT.minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LAYOUT.controlRadius - 1,
  },
  selectedSegment: { backgroundColor: colors.border },
}));
