import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';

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
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {illustration}
        {icon && (
          <Card style={styles.iconCard}>
            <Icon icon={icon} color={iconColor} size={36} />
          </Card>
        )}
      </View>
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
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 16 },
  picture: { marginBottom: 12 },
  iconCard: { padding: 22, borderRadius: 24 },
  title: { maxWidth: 320, fontSize: 20, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: 14 },
});
