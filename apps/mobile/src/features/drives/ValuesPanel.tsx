import { getRecordedChannels } from '@engine-telemetry/core/chart/chartChannels';
import type { MinMaxOverview } from '@engine-telemetry/core/chart/minMaxOverview';
import type { SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import type { ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { formatChannelValue, getUnitSuffix } from '@engine-telemetry/core/telemetry/units';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { usePreference } from '../preferences/usePreference';
import type { ChartPositionStore } from './chart/chartPositionStore';
import { MORE_CHANNELS_HEIGHT, TILE_GAP } from './detailSizes';
import { useCursorSample } from './useCursorSample';
import { ValueTile } from './ValueTile';

const LOADING_TEXT = '…';

interface ValuesPanelProps {
  overview: MinMaxOverview;
  positionStore: ChartPositionStore;
  loader: SampleLoader;
  laneKeys: readonly ChannelKey[];
  tileWidth: number;
  onToggleLane: (channelKey: ChannelKey) => void;
}

/** The values at the cursor. Each tile also switches its channel's lane. */
export function ValuesPanel({
  overview,
  positionStore,
  loader,
  laneKeys,
  tileWidth,
  onToggleLane,
}: ValuesPanelProps): ReactNode {
  const units = usePreference('units');
  const { values } = useCursorSample(positionStore, loader);
  const [isExpanded, setIsExpanded] = useState(false);
  const { mainKeys, extraKeys } = getRecordedChannels(overview);
  const visibleKeys = [...mainKeys, ...extraKeys.filter((key) => isExpanded || laneKeys.includes(key))];
  if (mainKeys.length + extraKeys.length === 0) return null;

  return (
    <>
      <View style={styles.tiles}>
        {visibleKeys.map((key) => {
          const hasValue = typeof values?.[key] === 'number';
          return (
            <ValueTile
              key={key}
              channelKey={key}
              valueText={values === null ? LOADING_TEXT : formatChannelValue(key, values[key], units)}
              unitText={hasValue ? getUnitSuffix(key, units) : ''}
              width={tileWidth}
              hasLane={laneKeys.includes(key)}
              onToggle={onToggleLane}
            />
          );
        })}
      </View>
      {extraKeys.length > 0 && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.moreButton}
        >
          <AppText variant="captionStrong" color="textSecondary">
            {isExpanded ? 'Fewer channels' : 'More channels'}
          </AppText>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  // The touch target covers the gaps above and below it.
  moreButton: {
    zIndex: 1,
    minHeight: LAYOUT.minTouchSize,
    marginVertical: (MORE_CHANNELS_HEIGHT - LAYOUT.gap - LAYOUT.minTouchSize) / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
