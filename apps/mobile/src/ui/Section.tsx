import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: LAYOUT.gap, paddingTop: LAYOUT.gap } });
