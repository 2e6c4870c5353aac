import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** An error beside the field or button that caused it. */
export function ErrorMessage({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color="danger" size={16} />
      <AppText color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1, fontSize: 14 },
});
