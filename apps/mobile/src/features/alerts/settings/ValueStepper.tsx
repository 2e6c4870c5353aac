import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { Touchable } from '../../../ui/Touchable';

interface ValueStepperProps {
  /** Names the value for screen readers. */
  name: string;
  valueText: string;
  unitLabel: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: -1 | 1) => void;
  onValuePress?: () => void;
}

export function ValueStepper({
  name,
  valueText,
  unitLabel,
  canDecrease,
  canIncrease,
  onStep,
  onValuePress,
}: ValueStepperProps): ReactNode {
  const value = (
    <>
      <AppText variant="tileValue" maxFontSizeMultiplier={1.2}>
        {valueText}
      </AppText>
      <AppText color="textMuted">{unitLabel}</AppText>
    </>
  );
  return (
    <View style={styles.row}>
      {onValuePress ? (
        <Touchable
          aria-label={`Edit ${name}, ${valueText} ${unitLabel}`}
          onPress={onValuePress}
          style={styles.value}
        >
          {value}
        </Touchable>
      ) : (
        <View accessible style={styles.value}>
          {value}
        </View>
      )}
      <IconButton
        icon={Minus}
        label={`Decrease ${name}`}
        isFilled
        isRepeatable
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={Plus}
        label={`Increase ${name}`}
        isFilled
        isRepeatable
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: LAYOUT.gap },
  value: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 7 },
});
