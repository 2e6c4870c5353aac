import { clampValue } from '@engine-telemetry/core/format/numbers';
import type { ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useStoreWhileVisible } from '../../../ui/screenVisibility';
import { useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { usePreference } from '../../preferences/usePreference';
import type { TileFrame } from '../tileLayout';
import { BarGauge } from './BarGauge';
import { DialGauge } from './DialGauge';
import { CAPTION_HEIGHT, TileCaption } from './TileCaption';
import { getTileColors } from './tileColors';
import { formatTileDescription, getTileContent } from './tileContent';

const OUTLINE_WIDTH = 1.5;
const HORIZONTAL_PADDING = 11.5;
const DIAL_MARGIN = 6;

interface GaugeTileProps {
  channelKey: ChannelKey;
  frame: TileFrame;
  /** The result of `getTileScale`. */
  scale: number;
  isDial: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function GaugeTile({
  channelKey,
  frame,
  scale,
  isDial,
  onPress,
  onLongPress,
}: GaugeTileProps): ReactNode {
  const units = usePreference('units');
  const alertSettings = usePreference('alertSettings');
  const content = useStoreWhileVisible(
    useRuntime().liveGauges.store,
    useShallow(({ gauges }) => getTileContent(channelKey, gauges[channelKey], units, alertSettings)),
  );
  const tileColors = getTileColors(content, useTheme().colors);

  const paddingVertical = clampValue((frame.height - 40) / 6, 3, 12);
  const paddingHorizontal = HORIZONTAL_PADDING * scale;
  const gaugeHeight = frame.height - 2 * (paddingVertical + OUTLINE_WIDTH) - CAPTION_HEIGHT * scale;

  return (
    <Touchable
      aria-label={formatTileDescription(content)}
      accessibilityActions={[{ name: 'longpress', label: 'Edit tiles' }]}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[
        styles.tile,
        frame,
        {
          paddingVertical,
          paddingHorizontal,
          backgroundColor: tileColors.background,
          borderColor: tileColors.outline,
        },
      ]}
    >
      {isDial && (
        <DialGauge
          channelKey={channelKey}
          content={content}
          tileColors={tileColors}
          size={{ width: frame.width - 2 * DIAL_MARGIN, height: gaugeHeight }}
        />
      )}
      <TileCaption content={content} tileColors={tileColors} scale={scale} />
      {!isDial && (
        <BarGauge
          content={content}
          tileColors={tileColors}
          scale={scale}
          size={{ width: frame.width - 2 * (paddingHorizontal + OUTLINE_WIDTH), height: gaugeHeight }}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: LAYOUT.cardRadius,
    userSelect: 'none',
  },
});
