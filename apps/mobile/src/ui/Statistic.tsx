import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatisticProps {
  label: string;
  value: string;
  unit?: string;
  color?: ColorToken;
  /** Accompanies a state colour, which must not be the only signal. */
  icon?: LucideIcon;
}

/** A labelled number that takes an equal share of its row. */
export function Statistic({ label, value, unit, color = 'text', icon }: StatisticProps): ReactNode {
  return (
    <View accessible style={styles.container}>
      <AppText variant="label" color="textMuted" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="statistic" color={color} maxFontSizeMultiplier={1.4}>
          {value}
        </AppText>
        {unit !== undefined && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {unit}
          </AppText>
        )}
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color={color} size={14} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  label: { fontSize: 11 },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  icon: { alignSelf: 'center', marginLeft: 2 },
});
