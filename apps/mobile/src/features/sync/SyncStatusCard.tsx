import { formatInteger } from '@engine-telemetry/core/format/numbers';
import { applyOpacity, type ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { Statistic } from '../../ui/Statistic';
import { useTheme } from '../../ui/theme';
import type { SyncStatus } from './syncStatus';
import { useSyncStatus } from './useSyncStatus';

const STATUS_ICONS: Record<SyncStatus['kind'], { icon: LucideIcon; color: ColorToken }> = {
  expired: { icon: CloudOff, color: 'textSecondary' },
  off: { icon: CloudOff, color: 'textSecondary' },
  running: { icon: CloudUpload, color: 'accent' },
  offline: { icon: CloudOff, color: 'warning' },
  error: { icon: CloudAlert, color: 'danger' },
  waiting: { icon: CloudUpload, color: 'textSecondary' },
  synced: { icon: CloudCheck, color: 'success' },
};

interface DriveCountProps {
  label: string;
  count: number;
  color?: ColorToken;
}

function DriveCount({ label, count, color }: DriveCountProps): ReactNode {
  return (
    <Statistic
      label={label}
      value={formatInteger(count)}
      unit={count === 1 ? 'drive' : 'drives'}
      color={color}
    />
  );
}

export function SyncStatusCard({ ownerId }: { ownerId: string }): ReactNode {
  const { colors } = useTheme();
  const { syncEngine } = useRuntime();
  const upload = useStore(syncEngine.store, (state) => state.upload);
  const { status, counts } = useSyncStatus(ownerId);
  const { icon, color } = STATUS_ICONS[status.kind];
  const canSync = status.kind !== 'off' && status.kind !== 'expired';

  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <View style={[styles.iconCircle, { backgroundColor: applyOpacity(colors[color], 0.14) }]}>
          <Icon icon={icon} color={color} size={22} />
        </View>
        <View style={styles.titles}>
          <AppText variant="heading">{status.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {status.detail}
          </AppText>
        </View>
      </View>
      {upload !== null && (
        <ProgressBar
          label="Sync progress"
          fraction={(upload.driveIndex + upload.driveFraction) / upload.driveCount}
        />
      )}
      <View style={styles.statistics}>
        <DriveCount label="Synced" count={counts.syncedDriveCount} />
        <DriveCount label="To upload" count={counts.unsentDriveCount} />
        <DriveCount
          label="Failed"
          count={counts.failedDriveCount}
          color={counts.failedDriveCount > 0 ? 'danger' : 'text'}
        />
      </View>
      {canSync && (
        <Button
          label="Sync now"
          variant="secondary"
          icon={RefreshCw}
          isLoading={status.kind === 'running'}
          onPress={() => void syncEngine.retryFailedDrives(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconCircle: { padding: 10, borderRadius: 21 },
  titles: { flex: 1, gap: 1 },
  statistics: { flexDirection: 'row' },
});
