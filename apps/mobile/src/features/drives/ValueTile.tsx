import { CHANNELS, type ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, MAX_FONT_SCALE } from '../../ui/AppText';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { TILE_HEIGHT } from './detailSizes';

const MAX_VALUE_FONT_SIZE = 19;
const UNIT_FONT_SIZE = 10;
/** The mean width of a character, as a part of the font size. */
const CHARACTER_WIDTH_EM = 0.57;
const HORIZONTAL_INSET = 11;

interface ValueTileProps {
  channelKey: ChannelKey;
  valueText: string;
  unitText: string;
  width: number;
  hasLane: boolean;
  onToggle: (channelKey: ChannelKey) => void;
}

/** Returns the largest font size at which the value and its unit fit the tile. */
function getValueFontSize(valueText: string, unitText: string, tileWidth: number): number {
  const unitWidth = unitText.length * UNIT_FONT_SIZE * CHARACTER_WIDTH_EM;
  const digitCount = valueText.replace('.', '').length;
  const fittingSize = (tileWidth - HORIZONTAL_INSET - unitWidth) / (digitCount * CHARACTER_WIDTH_EM);
  return Math.min(Math.floor(fittingSize), MAX_VALUE_FONT_SIZE);
}

/** One channel's value at the cursor, and the switch for its lane. */
export const ValueTile = memo(function ValueTile({
  channelKey,
  valueText,
  unitText,
  width,
  hasLane,
  onToggle,
}: ValueTileProps): ReactNode {
  const styles = useStyles();
  const { channelColors } = useTheme();
  const { label, shortLabel } = CHANNELS[channelKey];
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontSize = getValueFontSize(valueText, unitText, width / fontScale);

  return (
    <Touchable
      role="switch"
      aria-checked={hasLane}
      aria-label={`${label} ${valueText} ${unitText}`.trim()}
      accessibilityHint="Shows or hides it on the chart"
      hasHaptics
      onPress={() => onToggle(channelKey)}
      style={[styles.tile, hasLane && styles.tileWithLane, { width }]}
    >
      <AppText
        variant="captionStrong"
        color="textMuted"
        numberOfLines={1}
        style={[styles.label, hasLane && { color: channelColors[channelKey] }]}
      >
        {shortLabel}
      </AppText>
      <AppText variant="statistic" numberOfLines={1} style={[styles.value, { fontSize }]}>
        {valueText}
        <AppText variant="caption" color="textMuted" style={[styles.value, styles.unit]}>
          {' '}
          {unitText}
        </AppText>
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, colorScheme }) => {
  const filledColor = colorScheme === 'dark' ? colors.surfaceRaised : colors.surface;
  return {
    tile: {
      minHeight: TILE_HEIGHT,
      justifyContent: 'center',
      paddingLeft: 6,
      borderRadius: 10,
      borderWidth: 1,
      borderColor: colors.border,
    },
    tileWithLane: { borderColor: filledColor, backgroundColor: filledColor },
    label: { fontSize: 11 },
    value: { lineHeight: 22 },
    unit: { fontSize: UNIT_FONT_SIZE },
  };
});
