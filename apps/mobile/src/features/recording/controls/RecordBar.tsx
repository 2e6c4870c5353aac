import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { router, useNavigation } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import { useShowToast } from '../../../ui/Toast';
import { Touchable } from '../../../ui/Touchable';
import { BAR_TEXT_PROPS, RecordingStatus } from './RecordingStatus';

/** The button is white in one theme and black in the other, and this red has a contrast above 3 on both. */
const SYMBOL_COLOR = '#F0352B';

/** Record and Stop share one position, so the second press of a double tap would undo the first. */
const MIN_PRESS_INTERVAL_MS = 700;

/** Record and Stop. Both work while the car moves. */
export function RecordBar({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { parkedLock, recorder } = useRuntime();
  const { clock } = useServices();
  const isIdle = useStore(recorder.store, ({ status }) => status === 'idle');
  const hasWriteError = useStore(recorder.store, (state) => state.hasWriteError);
  const [isSaving, setIsSaving] = useState(false);
  const lastPressTimeMs = useRef(-Infinity);
  const barStyle = [styles.bar, isCompact && styles.compactBar];

  async function stopRecording(): Promise<void> {
    setIsSaving(true);
    const driveId = await recorder.stopRecording();
    setIsSaving(false);
    if (driveId === null) return;
    const canLeaveDashboard = navigation.isFocused() && !parkedLock.store.getState().isMoving;
    if (canLeaveDashboard) router.push(`/drives/${driveId}`);
    else showToast({ message: 'Drive saved', icon: CircleCheck });
  }

  function toggleRecording(): void {
    const timeMs = clock.getMonotonicMs();
    if (timeMs - lastPressTimeMs.current < MIN_PRESS_INTERVAL_MS) return;
    lastPressTimeMs.current = timeMs;
    if (isIdle) recorder.startRecording();
    else void stopRecording();
  }

  if (isSaving) {
    return (
      <View accessible aria-busy style={[barStyle, styles.centered]}>
        <ActivityIndicator color={colors.textSecondary} />
        <AppText variant="heading" color="textSecondary" {...BAR_TEXT_PROPS}>
          Saving the drive…
        </AppText>
      </View>
    );
  }

  const hasStatus = !isIdle || hasWriteError;
  return (
    <View style={[barStyle, hasWriteError && styles.failedBar, !hasStatus && styles.buttonOnlyBar]}>
      {hasStatus && <RecordingStatus />}
      <Touchable
        hasHaptics
        hitSlop={LAYOUT.gap}
        onPress={toggleRecording}
        style={[styles.centered, styles.button, !hasStatus && styles.fullButton]}
      >
        <View style={isIdle ? styles.recordSymbol : styles.stopSymbol} />
        <AppText variant="heading" color="background" style={styles.label} {...BAR_TEXT_PROPS}>
          {isIdle ? 'Record' : 'Stop'}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    height: 60,
    flexDirection: 'row',
    gap: LAYOUT.gap,
    paddingVertical: 7,
    paddingRight: 7,
    paddingLeft: 15,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: LAYOUT.cardRadius,
    backgroundColor: colors.surface,
  },
  compactBar: { height: 48, paddingVertical: 3, paddingRight: 3 },
  failedBar: { borderColor: colors.danger },
  buttonOnlyBar: { paddingVertical: 0, paddingRight: 0, paddingLeft: 0, borderWidth: 0 },
  centered: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  button: { paddingHorizontal: 18, borderRadius: LAYOUT.controlRadius, backgroundColor: colors.text },
  fullButton: { flex: 1, borderRadius: LAYOUT.cardRadius },
  recordSymbol: { width: 16, height: 16, borderRadius: 8, backgroundColor: SYMBOL_COLOR },
  stopSymbol: { width: 12, height: 12, borderRadius: 3, backgroundColor: SYMBOL_COLOR },
  label: { fontSize: 18 },
}));
