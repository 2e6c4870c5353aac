import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { AppLogo } from '../../ui/AppLogo';
import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { TitleHeader } from '../../ui/ScreenHeader';
import { useIsScreenVisible } from '../../ui/screenVisibility';
import { StateView } from '../../ui/StateView';
import { MIN_LANDSCAPE_WIDTH, useIsLandscapePhone } from '../../ui/useIsLandscapePhone';
import { useConnectionState } from '../connection/useConnectionState';
import { RecordBar } from '../recording/controls/RecordBar';
import { DashboardHeader } from './DashboardHeader';
import { TileGrid } from './TileGrid';

const MAX_COMPACT_HEIGHT = 700;

/** Android cannot release the lock once its activity is destroyed, and then ignores the next activity's request. */
function useKeepAwakeWhileVisible(): void {
  const { systemUi, reportError } = useServices();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    function setKeepAwake(isEnabled: boolean): void {
      systemUi.setKeepAwake(isEnabled).catch((error: unknown) => reportError('setKeepAwake', error));
    }

    if (!isVisible) return;
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [isVisible, systemUi, reportError]);
}

function DisclaimerFooter(): ReactNode {
  return (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2} style={styles.footer}>
      Not a certified instrument
    </AppText>
  );
}

function GaugeDashboard(): ReactNode {
  useKeepAwakeWhileVisible();
  const { width, height } = useWindowDimensions();
  const isLandscapePhone = useIsLandscapePhone();
  const stackedArrangement = width >= MIN_LANDSCAPE_WIDTH ? 'stackedWide' : 'stacked';

  return (
    <Screen
      header={<DashboardHeader hasRecordBar={isLandscapePhone} />}
      hasBanner={false}
      isScrollable={false}
      isFullWidth
    >
      <View style={styles.content}>
        <TileGrid arrangement={isLandscapePhone ? 'sideBySide' : stackedArrangement} />
        {!isLandscapePhone && <RecordBar isCompact={height <= MAX_COMPACT_HEIGHT} />}
      </View>
      <DisclaimerFooter />
    </Screen>
  );
}

export function DashboardScreen(): ReactNode {
  const { recorder } = useRuntime();
  const hasInterface = useConnectionState((state) => state.rememberedInterface !== null);
  // Stop must stay reachable when the interface is forgotten during a recording.
  const isRecorderIdle = useStore(recorder.store, (state) => state.status === 'idle');
  if (hasInterface || !isRecorderIdle) return <GaugeDashboard />;

  return (
    <Screen header={<TitleHeader title="Dashboard" />} isFullWidth>
      <StateView
        illustration={<AppLogo size={120} />}
        title="No interface connected"
        message="Pair the Bluetooth interface on your ECU to see live gauges, get alerts and record drives."
        action={{ label: 'Connect', onPress: () => router.navigate('/connect') }}
      />
      <DisclaimerFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: LAYOUT.gap, paddingHorizontal: LAYOUT.screenPadding },
  footer: { paddingVertical: 4, fontSize: 11, lineHeight: 14, textAlign: 'center' },
});
