import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { useTheme } from './theme';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Extract<ColorToken, 'warning' | 'danger'>;
  action?: { label: string; onPress: () => void };
}

/** An outlined card that explains a condition of the screen and offers the next step. */
export function Notice({ icon, title, message, tone, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: colors[tone ?? 'border'] }]}>
      <Icon icon={icon} color={tone ?? 'accent'} size={22} />
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
      {action && <TextButton {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10, borderWidth: 1.5 },
  text: { flex: 1, gap: 1 },
});
