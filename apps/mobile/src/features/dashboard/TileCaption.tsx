import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import type { TileColors } from './tileColors';
import type { TileContent } from './tileContent';

export const CAPTION_HEIGHT = 16;

interface TileCaptionProps {
  content: TileContent;
  tileColors: TileColors;
}

export function TileCaption({ content, tileColors }: TileCaptionProps): ReactNode {
  const { label, peakText, state } = content;
  return (
    <View style={styles.row}>
      {state !== 'normal' && (
        <Icon
          icon={state === 'alert' ? OctagonAlert : TriangleAlert}
          color={tileColors.valueToken}
          size={15}
        />
      )}
      <AppText
        variant="label"
        color={tileColors.labelToken}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </AppText>
      {peakText !== null && (
        <AppText
          variant="caption"
          color={tileColors.labelToken}
          maxFontSizeMultiplier={1.1}
          style={styles.peak}
        >
          {peakText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: CAPTION_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
  peak: { fontSize: 12, lineHeight: 14, fontVariant: ['tabular-nums'] },
});
