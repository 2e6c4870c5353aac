import { LANE_HEADER_HEIGHT, type LaneFrame } from '@engine-telemetry/core/chart/laneFrame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { useTheme } from '../../../ui/theme';
import { MAX_CHART_FONT_SCALE } from './chartMetrics';

interface LaneHeadersProps {
  lanes: readonly LaneFrame[];
  /** False when the colours of the lines stand for something other than their channel. */
  hasChannelColors: boolean;
}

/** The name and the range of each lane, laid over the plot. */
export function LaneHeaders({ lanes, hasChannelColors }: LaneHeadersProps): ReactNode {
  const { channelColors } = useTheme();
  return lanes.map(({ channelKey, label, rangeText, top }) => (
    <View
      key={channelKey}
      accessible
      role="img"
      aria-label={`${label} chart, ${rangeText}`}
      style={[styles.header, { top }]}
    >
      <AppText
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        style={[styles.text, hasChannelColors && { color: channelColors[channelKey] }]}
      >
        {label}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        style={styles.text}
      >
        {rangeText}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LANE_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { fontSize: 11 },
});
