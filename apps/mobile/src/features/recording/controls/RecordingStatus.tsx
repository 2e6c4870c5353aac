import { formatDuration } from '@engine-telemetry/core/format/durations';
import { formatCount } from '@engine-telemetry/core/format/numbers';
import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { useStoreWhileVisible } from '../../../ui/screenVisibility';
import { createThemedStyles } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';

/** The bar has a fixed height, so that the tiles above it never move. */
export const BAR_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2, adjustsFontSizeToFit: true };

interface StatusMessageProps {
  icon: LucideIcon;
  color: ColorToken;
  title: string;
  detail: string;
}

function StatusMessage({ icon, color, title, detail }: StatusMessageProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View accessible style={styles.status}>
      <Icon icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color} {...BAR_TEXT_PROPS}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" {...BAR_TEXT_PROPS}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

/** The left part of `RecordBar`: elapsed time and sample count, or what needs the driver's attention. */
export function RecordingStatus(): ReactNode {
  const styles = useStyles();
  const { status, elapsedMs, sampleCount, hasWriteError } = useStoreWhileVisible(
    useRuntime().recorder.store,
    (state) => state,
  );

  if (hasWriteError) {
    const title = status === 'recording' ? "Can't save this drive" : 'Drive not saved yet';
    return (
      <StatusMessage icon={TriangleAlert} color="danger" title={title} detail="Free up storage to keep it" />
    );
  }
  if (status === 'waiting') {
    return (
      <StatusMessage
        icon={CirclePause}
        color="warning"
        title="Waiting for the car"
        detail="A new drive starts by itself"
      />
    );
  }
  const elapsedText = formatDuration(elapsedMs);
  const sampleCountText = formatCount(sampleCount, 'sample');
  return (
    <View
      accessible
      role="timer"
      aria-label={`Recording, ${elapsedText}, ${sampleCountText}`}
      style={styles.status}
    >
      <View style={styles.dot} />
      <AppText variant="statistic" style={styles.elapsedTime} {...BAR_TEXT_PROPS}>
        {elapsedText}
      </AppText>
      <AppText color="textSecondary" style={styles.sampleCount} {...BAR_TEXT_PROPS}>
        {sampleCountText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 9 },
  text: { flex: 1 },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.danger },
  // Barlow's digits sit below the centre of their line.
  elapsedTime: { marginBottom: 3, fontSize: 26, flexShrink: 0 },
  sampleCount: { flexShrink: 1, fontSize: 14, fontVariant: ['tabular-nums'] },
}));
