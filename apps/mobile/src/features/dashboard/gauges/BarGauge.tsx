import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import type { Size } from '../tileLayout';
import { BAR_HEIGHT, SegmentBar } from './SegmentBar';
import type { TileColors } from './tileColors';
import type { TileContent } from './tileContent';

/** Leaves room for five characters, and in a row also for the unit. */
const MAX_FONT_SIZES_PER_WIDTH = { row: 0.32, column: 0.42 };
/** Keeps the digits of a tile that spans two columns close to those of the other tiles. */
const MAX_FONT_SIZE = 66;
const MAX_FONT_SIZE_PER_HEIGHT = 0.82;

interface BarGaugeProps {
  content: TileContent;
  tileColors: TileColors;
  size: Size;
  scale: number;
}

export function BarGauge({ content, tileColors, size, scale }: BarGaugeProps): ReactNode {
  const direction = size.height > size.width ? 'column' : 'row';
  const fontSize = Math.min(
    MAX_FONT_SIZE * scale,
    (size.height - BAR_HEIGHT * scale) * MAX_FONT_SIZE_PER_HEIGHT,
    size.width * MAX_FONT_SIZES_PER_WIDTH[direction],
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
          <View style={styles[direction]}>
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
      <SegmentBar content={content} tileColors={tileColors} width={size.width} scale={scale} />
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  column: { alignItems: 'flex-start' },
});
