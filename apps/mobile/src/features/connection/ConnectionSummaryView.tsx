import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { describeConnection } from './connectionText';
import { useBluetoothAction } from './useBluetoothAction';
import { useConnectionState } from './useConnectionState';

const TONE_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  neutral: { icon: Bluetooth, color: 'accent' },
} as const;

export const CONNECT_ACTION = { label: 'Connect', onPress: (): void => router.push('/connect') };

/** The connection's state as text, and the button that resolves a problem. */
export function ConnectionSummaryView(): ReactNode {
  const state = useConnectionState((connectionState) => connectionState);
  const { tone, title, message } = describeConnection(state);
  const action = useBluetoothAction() ?? (state.rememberedInterface === null ? CONNECT_ACTION : undefined);
  return (
    <>
      <View accessible style={styles.summary}>
        <Icon {...TONE_ICONS[tone]} size={22} />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 8 },
  text: { flex: 1, gap: 2 },
});
