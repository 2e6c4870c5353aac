import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { BAR_HEIGHT, SegmentBar } from './SegmentBar';
import type { TileColors } from './tileColors';
import type { TileContent } from './tileContent';
import type { Size } from './tileLayout';

/** Leaves room for five characters and a unit. */
const MAX_FONT_SIZE_PER_WIDTH = 0.32;
const MAX_FONT_SIZE_PER_HEIGHT = 0.82;

interface BarGaugeProps {
  content: TileContent;
  tileColors: TileColors;
  size: Size;
}

export function BarGauge({ content, tileColors, size }: BarGaugeProps): ReactNode {
  const fontSize = Math.min(
    (size.height - BAR_HEIGHT) * MAX_FONT_SIZE_PER_HEIGHT,
    size.width * MAX_FONT_SIZE_PER_WIDTH,
  );
  const unitFontSize = Math.max(13, fontSize * 0.28);
  return (
    <>
      <View style={styles.container}>
        {content.state === 'sensorFault' ? (
          <AppText
            variant="heading"
            color="warning"
            allowFontScaling={false}
            style={{ fontSize: Math.max(16, fontSize / 2) }}
          >
            Sensor fault
          </AppText>
        ) : (
          <View style={styles.reading}>
            <AppText
              variant="tileValue"
              color={tileColors.valueToken}
              allowFontScaling={false}
              style={{ fontSize }}
            >
              {content.valueText}
            </AppText>
            <AppText
              color={tileColors.labelToken}
              allowFontScaling={false}
              style={{ fontSize: unitFontSize, lineHeight: unitFontSize * 1.2 }}
            >
              {content.unitLabel}
            </AppText>
          </View>
        )}
      </View>
      <SegmentBar content={content} tileColors={tileColors} width={size.width} />
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
});
