import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { useStoreWhileVisible } from '../../ui/screenVisibility';
import { Touchable } from '../../ui/Touchable';
import { useVehicles } from '../vehicles/useVehicles';
import { getStatusMessage } from './statusMessage';
import { useOpenConnectionDetails } from './useOpenConnectionDetails';
import { useSecondsUntil } from './useSecondsUntil';

/** The vehicle's name, or the message that takes its position. */
export function DashboardTitle(): ReactNode {
  const runtime = useRuntime();
  const connection = useStoreWhileVisible(runtime.connection.store, (state) => state);
  const faultFlags = useStoreWhileVisible(runtime.liveGauges.store, (state) => state.faultFlags);
  const isRecording = useStore(runtime.recorder.store, (state) => state.status === 'recording');
  const secondsUntilRetry = useSecondsUntil(connection.nextRetryTimeMs);
  const vehicle = useVehicles().data?.find(({ id }) => id === connection.rememberedInterface?.vehicleId);
  const openConnectionDetails = useOpenConnectionDetails();

  const message = getStatusMessage({ connection, faultFlags, isRecording, secondsUntilRetry });
  if (message === null) {
    return (
      <AppText
        role="heading"
        variant="subtitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {vehicle?.name ?? connection.rememberedInterface?.displayName}
      </AppText>
    );
  }
  return (
    <Touchable onPress={openConnectionDetails} style={styles.message}>
      <AppText
        variant="heading"
        color={message.isWarning ? 'warning' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {message.title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {message.detail}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  message: { flex: 1, minHeight: LAYOUT.minTouchSize, justifyContent: 'center' },
});
