import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { TextButton } from '../../ui/TextButton';

/** expo-router's error boundary. The connection, alerts and recorder live outside React, so they continue. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useServices();
  const { recorder } = useRuntime();
  const isDashboard = usePathname() === '/';
  const isRecording = useStore(recorder.store, ({ status }) => status === 'recording');

  useEffect(() => {
    reportError('renderScreen', error);
  }, [error, reportError]);

  async function openDashboard(): Promise<void> {
    // When a layout has failed, no navigator is mounted until the retry.
    await retry();
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }

  return (
    <Screen>
      <StateView
        icon={TriangleAlert}
        iconColor="warning"
        title="This screen stopped working"
        message={
          isRecording
            ? 'Your drive is still being recorded, and alerts will reach you as usual.'
            : 'Your drives are safe, and alerts still work.'
        }
        action={{ label: 'Try again', onPress: () => void retry() }}
      >
        <View style={styles.secondaryActions}>
          {!isDashboard && <TextButton label="Go to dashboard" onPress={() => void openDashboard()} />}
          {isRecording && <TextButton label="Stop recording" onPress={() => void recorder.stopRecording()} />}
        </View>
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
});
