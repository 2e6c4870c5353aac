import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT } from '../../ui/ScreenHeader';
import { useIsToastVisible } from '../../ui/Toast';
import { AlertBanner } from '../alerts/AlertBanner';
import { useAlertBannerTitles } from '../alerts/useAlertBannerTitles';
import { GpsIndicator } from '../recording/controls/GpsIndicator';
import { RecordBar } from '../recording/controls/RecordBar';
import { ConnectionPill } from './ConnectionPill';
import { DashboardTitle } from './DashboardTitle';

/** Its height is fixed, so that no message moves the tiles. */
export function DashboardHeader({ hasRecordBar }: { hasRecordBar: boolean }): ReactNode {
  const hasAlert = useAlertBannerTitles().length > 0;
  const isToastVisible = useIsToastVisible();
  return (
    <View style={[styles.header, hasAlert && styles.aboveToast]}>
      {hasAlert ? (
        <AlertBanner style={styles.message} />
      ) : (
        <>
          {isToastVisible ? <View style={styles.message} /> : <DashboardTitle />}
          <GpsIndicator />
        </>
      )}
      <ConnectionPill />
      {hasRecordBar && (
        <View style={styles.recordBar}>
          <RecordBar isCompact />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: LAYOUT.gap,
    marginHorizontal: LAYOUT.screenPadding,
  },
  aboveToast: { zIndex: 2 },
  message: { flex: 1 },
  recordBar: { width: '50%', paddingLeft: LAYOUT.gap / 2, marginLeft: -LAYOUT.gap / 2 },
});
