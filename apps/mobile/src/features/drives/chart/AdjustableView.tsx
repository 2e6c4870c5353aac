import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableViewProps extends ViewProps {
  label: string;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** Lets a screen reader's swipes up and down do what a drag does for other users. */
export function AdjustableView({ label, valueText, onStep, ...viewProps }: AdjustableViewProps): ReactNode {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...viewProps}
    />
  );
}
