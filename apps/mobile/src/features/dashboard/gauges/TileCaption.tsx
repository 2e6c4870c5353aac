import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import type { TileColors } from './tileColors';
import type { TileContent } from './tileContent';

export const CAPTION_HEIGHT = 16;

interface TileCaptionProps {
  content: TileContent;
  tileColors: TileColors;
  scale: number;
}

export function TileCaption({ content, tileColors, scale }: TileCaptionProps): ReactNode {
  const { label, peakText, state } = content;
  const fontStyle = { fontSize: 12 * scale, lineHeight: 14 * scale };
  return (
    <View style={[styles.row, { height: CAPTION_HEIGHT * scale }]}>
      {state !== 'normal' && (
        <Icon
          icon={state === 'alert' ? OctagonAlert : TriangleAlert}
          color={tileColors.valueToken}
          size={15 * scale}
        />
      )}
      <AppText
        variant="label"
        color={tileColors.labelToken}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={[styles.label, fontStyle]}
      >
        {label}
      </AppText>
      {peakText !== null && (
        <AppText
          variant="caption"
          color={tileColors.labelToken}
          maxFontSizeMultiplier={1.1}
          style={[styles.peak, fontStyle]}
        >
          {peakText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
  peak: { fontVariant: ['tabular-nums'] },
});
