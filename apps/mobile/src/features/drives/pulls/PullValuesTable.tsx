import { getCurveValue, type PullLane } from '@engine-telemetry/core/chart/pullComparison';
import { formatDuration } from '@engine-telemetry/core/format/durations';
import { CHANNELS } from '@engine-telemetry/core/telemetry/channels';
import { formatChannelValue } from '@engine-telemetry/core/telemetry/units';
import { applyOpacity, LAYOUT } from '@engine-telemetry/core/theme/tokens';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles } from '../../../ui/theme';
import { usePreference } from '../../preferences/usePreference';
import { MAX_CHART_FONT_SCALE } from '../chart/chartMetrics';
import type { PullSelectionProps } from './PullList';
import { SlotBadge } from './SlotBadge';

interface PullValuesTableProps extends PullSelectionProps {
  lanes: readonly PullLane[];
  cursorRpm: number;
}

/** The chart's legend, with each pull's values at the cursor. */
export function PullValuesTable({ slots, onToggle, lanes, cursorRpm }: PullValuesTableProps): ReactNode {
  const styles = useStyles();
  const units = usePreference('units');

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.header}>
        {lanes.map(({ channelKey }) => (
          <AppText
            key={channelKey}
            variant="captionStrong"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
            style={[styles.cell, styles.headerText]}
          >
            {CHANNELS[channelKey].shortLabel}
          </AppText>
        ))}
      </View>
      {slots.map((slot, slotIndex) => {
        if (slot === null) return null;
        const timeText = formatDuration(slot.pull.startMs);
        const cells = lanes.map(({ channelKey, label, curves }) => ({
          label,
          text: formatChannelValue(channelKey, getCurveValue(curves[slotIndex] ?? [], cursorRpm), units),
        }));
        const labelParts = [
          `Pull ${slotIndex + 1}`,
          `${slot.drive.name} at ${timeText}`,
          ...cells.map(({ label, text }) => `${label} ${text}`),
        ];
        return (
          <View key={slotIndex} style={[styles.row, lanes.length > 0 && styles.separatedRow]}>
            <View accessible aria-label={labelParts.join(', ')} style={styles.values}>
              <SlotBadge slotIndex={slotIndex} />
              <View style={styles.name}>
                <AppText variant="captionStrong" numberOfLines={1}>
                  {timeText}
                </AppText>
                <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
                  {slot.drive.name}
                </AppText>
              </View>
              {cells.map(({ label, text }) => (
                <AppText
                  key={label}
                  variant="statistic"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
                  style={styles.cell}
                >
                  {text}
                </AppText>
              ))}
            </View>
            <View style={styles.removeButton}>
              <IconButton
                icon={X}
                color="textMuted"
                label={`Remove pull ${slotIndex + 1}`}
                onPress={() => onToggle(slot)}
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: 0 },
  header: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingRight: LAYOUT.minTouchSize - LAYOUT.cardPadding,
  },
  headerText: { paddingTop: 8, paddingBottom: 4, fontSize: 11 },
  row: { flexDirection: 'row', alignItems: 'center' },
  separatedRow: { borderTopWidth: 1, borderTopColor: applyOpacity(colors.border, 0.6) },
  values: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  name: { flex: 1, marginLeft: 10 },
  cell: { width: 48, fontSize: 17, textAlign: 'right' },
  removeButton: { marginRight: -LAYOUT.cardPadding },
}));
