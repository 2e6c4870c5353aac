import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useContainerColor } from './Card';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice filter. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const containerColor = useContainerColor();
  return (
    <Touchable role="radio" aria-checked={isSelected} hasHaptics onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : containerColor }]}>
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'background' : 'textSecondary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { paddingVertical: 6 },
  chip: { minHeight: 32, maxWidth: 200, justifyContent: 'center', paddingHorizontal: 13, borderRadius: 999 },
  label: { fontSize: 14 },
});
