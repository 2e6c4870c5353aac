import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = false,
  isDestructive = false,
  disabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.labels}>
        <AppText variant="row" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );
  if (onPress === undefined) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  labels: { flex: 1, gap: 1 },
  value: { maxWidth: '55%' },
});
