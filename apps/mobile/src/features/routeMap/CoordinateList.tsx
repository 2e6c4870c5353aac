import type { Route, RoutePoint } from '@engine-telemetry/core/drives/route';
import { getDurationMs } from '@engine-telemetry/core/drives/sampleTiming';
import { formatDuration } from '@engine-telemetry/core/format/durations';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';
import { formatCoordinate } from './formatCoordinate';

const EXCERPT_POINT_COUNT = 4;
const EXCERPT_MAX_FONT_SCALE = 1.1;

function formatPointTime({ sampleIndex }: RoutePoint): string {
  return formatDuration(getDurationMs(sampleIndex));
}

interface CoordinateExcerptProps {
  route: Route;
  onPress: () => void;
}

/** Evenly spaced points of `route`, beside the drawn route in the card. */
export const CoordinateExcerpt = memo(function CoordinateExcerpt({
  route,
  onPress,
}: CoordinateExcerptProps): ReactNode {
  const points = route.flat();
  const stride = Math.ceil(points.length / EXCERPT_POINT_COUNT);
  const textProps = { maxFontSizeMultiplier: EXCERPT_MAX_FONT_SCALE, numberOfLines: 1 };
  return (
    <Touchable aria-label="Map unavailable. Show all coordinates" onPress={onPress} style={styles.excerpt}>
      <AppText variant="label" color="textMuted" {...textProps}>
        Map unavailable
      </AppText>
      {points
        .filter((_point, index) => index % stride === 0)
        .map((point) => (
          <AppText
            key={point.sampleIndex}
            variant="caption"
            color="textSecondary"
            style={styles.coordinate}
            {...textProps}
          >
            {formatCoordinate(point)}
          </AppText>
        ))}
      <AppText variant="captionStrong" color="accent" {...textProps}>
        All coordinates
      </AppText>
    </Touchable>
  );
});

interface CoordinateListProps {
  route: Route;
  onSelectSample: (sampleIndex: number) => void;
}

export function CoordinateList({ route, onSelectSample }: CoordinateListProps): ReactNode {
  const points = useMemo(() => route.flat(), [route]);
  return (
    <Card style={styles.list}>
      <FlashList
        data={points}
        keyExtractor={({ sampleIndex }) => String(sampleIndex)}
        renderItem={({ item }) => (
          <ListRow
            label={formatCoordinate(item)}
            value={formatPointTime(item)}
            onPress={() => onSelectSample(item.sampleIndex)}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  excerpt: { justifyContent: 'center', gap: 1, paddingHorizontal: LAYOUT.cardPadding },
  coordinate: { fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
  list: { flex: 1, paddingVertical: 0 },
});
