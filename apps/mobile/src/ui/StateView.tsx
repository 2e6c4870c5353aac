import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { useIsLandscapePhone } from './useIsLandscapePhone';

interface StateViewProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  /** Shown instead of an icon. */
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** An empty, error, offline or permission state that fills its parent. */
export function StateView({
  title,
  message,
  icon,
  iconColor = 'accent',
  illustration,
  action,
  children,
}: StateViewProps): ReactNode {
  // Above the text, the picture would push the action out of view.
  const isPictureBesideText = useIsLandscapePhone();
  return (
    <View style={[styles.container, isPictureBesideText && styles.row]}>
      {illustration}
      {icon && (
        <Card style={styles.iconCard}>
          <Icon icon={icon} color={iconColor} size={36} />
        </Card>
      )}
      <View style={styles.content}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" style={styles.message}>
            {message}
          </AppText>
        )}
        {action && <Button {...action} style={styles.action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 18, padding: 16 },
  row: { flexDirection: 'row', gap: 28, padding: 0 },
  iconCard: { padding: 22, borderRadius: 24 },
  content: { flexShrink: 1, maxWidth: 320, alignItems: 'center', gap: 6 },
  title: { fontSize: 20, textAlign: 'center' },
  message: { textAlign: 'center' },
  action: { minWidth: 160, marginTop: 14 },
});
