import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';

export function ReadOnlyPill(): ReactNode {
  return (
    <Card style={styles.pill}>
      <Icon icon={Eye} color="textSecondary" size={14} />
      <AppText variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.2}>
        Read-only
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginHorizontal: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
});
