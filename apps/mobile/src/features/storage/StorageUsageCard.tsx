import { formatCount } from '@engine-telemetry/core/format/numbers';
import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StorageUsage } from '../../database/driveRepository';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { formatByteCount } from './formatByteCount';
import { STORAGE_WARNING_BYTE_COUNT } from './useStorageUsage';

/** The bar is full at the size from which the app warns. */
export function StorageUsageCard({ usage }: { usage: StorageUsage }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const fullBarByteCount = Math.max(usage.byteCount, STORAGE_WARNING_BYTE_COUNT);
  const categories: { label: string; byteCount: number; color: ColorToken }[] = [
    { label: 'Only on this phone', byteCount: usage.byteCount - usage.syncedByteCount, color: 'accent' },
    { label: 'Also online', byteCount: usage.syncedByteCount, color: 'success' },
  ];
  return (
    <Card>
      <View accessible>
        <AppText variant="tileValue" maxFontSizeMultiplier={1.3}>
          {formatByteCount(usage.byteCount)}
        </AppText>
        <AppText color="textSecondary">{formatCount(usage.driveCount, 'drive')} on this phone</AppText>
      </View>
      <View style={styles.bar}>
        {categories
          .filter(({ byteCount }) => byteCount > 0)
          .map(({ label, byteCount, color }) => (
            <View
              key={label}
              style={[
                styles.barSegment,
                { width: `${(100 * byteCount) / fullBarByteCount}%`, backgroundColor: colors[color] },
              ]}
            />
          ))}
      </View>
      {categories.map(({ label, byteCount, color }) => (
        <View key={label} accessible style={styles.category}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText style={styles.categoryLabel}>{label}</AppText>
          <AppText color="textSecondary">{formatByteCount(byteCount)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    marginVertical: 6,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  barSegment: { minWidth: 6, flexShrink: 1 },
  category: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  swatch: { width: 10, height: 10, borderRadius: 5 },
  categoryLabel: { flex: 1 },
}));
