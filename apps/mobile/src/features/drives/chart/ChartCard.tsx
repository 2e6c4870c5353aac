import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { CHART_CARD_TOP_PADDING } from './chartMetrics';

export function ChartCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

interface ChartMessageProps {
  title: string;
  message: string;
  /** The height of the chart that the message replaces. */
  minHeight: number;
}

export function ChartMessage({ title, message, minHeight }: ChartMessageProps): ReactNode {
  return (
    <View style={[styles.message, { minHeight }]}>
      <Icon icon={ChartLine} color="textMuted" size={28} />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: CHART_CARD_TOP_PADDING, paddingBottom: 0 },
  message: { alignItems: 'center', justifyContent: 'center', gap: 6, paddingVertical: 16 },
  text: { maxWidth: 280, textAlign: 'center' },
});
