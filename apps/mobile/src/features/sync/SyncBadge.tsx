import { LAYOUT, type ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoredDrive, SyncState } from '../../database/driveRows';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useUploadPercent } from './useUploadPercent';

const BADGES: Record<SyncState | 'onlineOnly', { icon: LucideIcon; color: ColorToken; label: string }> = {
  local: { icon: Smartphone, color: 'textMuted', label: 'Local' },
  pending: { icon: CloudUpload, color: 'textSecondary', label: 'Pending' },
  uploading: { icon: CloudUpload, color: 'accent', label: 'Uploading' },
  synced: { icon: CloudCheck, color: 'success', label: 'Synced' },
  onlineOnly: { icon: CloudDownload, color: 'success', label: 'Online only' },
  failed: { icon: CloudAlert, color: 'danger', label: 'Failed · Retry' },
};

export function SyncBadge({ drive }: { drive: StoredDrive }): ReactNode {
  const { syncEngine } = useRuntime();
  const uploadPercent = useUploadPercent(drive.id);
  const isOnlineOnly = drive.syncState === 'synced' && !drive.hasLocalSamples;
  const { icon, color, label } = BADGES[isOnlineOnly ? 'onlineOnly' : drive.syncState];
  const hasPercent = drive.syncState === 'uploading' && uploadPercent > 0;

  const badge = (
    <View style={styles.badge}>
      <Icon icon={icon} color={color} size={15} />
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {hasPercent ? `${label} ${uploadPercent}%` : label}
      </AppText>
    </View>
  );
  if (drive.syncState !== 'failed') return badge;
  return (
    <Touchable
      aria-label={`Sync failed. Retry ${drive.name}`}
      accessibilityHint={drive.syncError ?? undefined}
      hasHaptics
      onPress={() => void syncEngine.retryFailedDrives(drive.id)}
      style={styles.retryButton}
    >
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 5, pointerEvents: 'none' },
  label: { fontVariant: ['tabular-nums'] },
  // The negative margin keeps the row as low as with the other badges.
  retryButton: { minHeight: LAYOUT.minTouchSize, marginVertical: -12, justifyContent: 'center' },
});
