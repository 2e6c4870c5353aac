import type { ListedDrive } from '@engine-telemetry/core/api/driveEndpoints';
import { getDriveStatistic } from '@engine-telemetry/core/drives/driveStatistics';
import { formatTimeOfDay } from '@engine-telemetry/core/format/dates';
import { formatCount } from '@engine-telemetry/core/format/numbers';
import { type ColorToken, LAYOUT } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Statistic } from '../../ui/Statistic';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { usePreference } from '../preferences/usePreference';
import { DriveThumbnail } from './DriveThumbnail';

const STATISTIC_KEYS = ['duration', 'maxOilTemp', 'maxCoolantTemp'] as const;
const WIDE_STATISTIC_KEYS = ['duration', 'distance', 'maxBoost', 'maxOilTemp', 'maxCoolantTemp'] as const;

interface DriveCardProps {
  drive: ListedDrive;
  badge: ReactNode;
  isWide: boolean;
  onOpen: () => void;
  /** Offered to screen readers, which cannot swipe. */
  onDelete?: () => void;
}

interface DriveFlagProps {
  icon: LucideIcon;
  color: ColorToken;
  label: string;
}

function DriveFlag({ icon, color, label }: DriveFlagProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.flag}>
      <Icon icon={icon} color={color} size={14} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

/** The card's button lies behind its content instead of around it, because `badge` can be a button too. */
export function DriveCard({ drive, badge, isWide, onOpen, onDelete }: DriveCardProps): ReactNode {
  const styles = useStyles();
  const units = usePreference('units');
  const { alertCount } = drive.summary;
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`Open ${drive.name}`}
        accessibilityActions={onDelete && [{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={onDelete}
        onPress={onOpen}
        style={[StyleSheet.absoluteFill, styles.background]}
      />
      <View style={styles.header}>
        <DriveThumbnail summary={drive.summary} />
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            <View style={styles.name}>
              <AppText variant="heading" numberOfLines={1}>
                {drive.name}
              </AppText>
            </View>
            {badge}
          </View>
          <View style={styles.details}>
            <AppText color="textSecondary" numberOfLines={1} style={styles.subtitle}>
              {formatTimeOfDay(drive.startedAt)} · {drive.vehicleName ?? 'No vehicle'}
            </AppText>
            {alertCount > 0 && (
              <DriveFlag icon={OctagonAlert} color="danger" label={formatCount(alertCount, 'alert')} />
            )}
            {drive.state === 'interrupted' && (
              <DriveFlag icon={CirclePause} color="warning" label="Interrupted" />
            )}
          </View>
        </View>
      </View>
      <View style={styles.statistics}>
        {(isWide ? WIDE_STATISTIC_KEYS : STATISTIC_KEYS).map((key) => {
          const { isAlert, ...statistic } = getDriveStatistic(drive, key, units);
          return <Statistic key={key} {...statistic} color={isAlert ? 'danger' : 'text'} />;
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 10, padding: LAYOUT.cardPadding },
  background: { borderRadius: LAYOUT.cardRadius, backgroundColor: colors.surface },
  header: { flexDirection: 'row', gap: 12, pointerEvents: 'box-none' },
  titles: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: LAYOUT.gap, pointerEvents: 'box-none' },
  name: { flex: 1, pointerEvents: 'none' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 2,
    pointerEvents: 'none',
  },
  subtitle: { maxWidth: '100%', fontSize: 14 },
  flag: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  statistics: { flexDirection: 'row', pointerEvents: 'none' },
}));
