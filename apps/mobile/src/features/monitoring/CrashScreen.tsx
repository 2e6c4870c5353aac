import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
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
  const isRecording = useStore(recorder.store, ({ status }) => status === 'recording');

  useEffect(() => {
    reportError('renderScreen', error);
  }, [error, reportError]);

  function openDashboard(): void {
    router.dismissTo('/');
    void retry();
  }

  return (
    <Screen>
      <StateView
        icon={TriangleAlert}
        iconColor="warning"
        title="This screen stopped working"
        message={
          isRecording
            ? 'Your drive is still being recorded, and alerts still work.'
            : 'Your drives are safe, and alerts still work.'
        }
        action={{ label: 'Try again', onPress: () => void retry() }}
      >
        <TextButton label="Go to dashboard" onPress={openDashboard} />
        {isRecording && <TextButton label="Stop recording" onPress={() => void recorder.stopRecording()} />}
      </StateView>
    </Screen>
  );
}
