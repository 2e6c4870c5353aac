import { router } from 'expo-router';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useShowToast } from '../../ui/Toast';
import { useParkedGuard } from '../parkedLock/useParkedGuard';
import { usePreference } from '../preferences/usePreference';
import { GaugeTile } from './gauges/GaugeTile';
import { DIAL_COUNT, getTileFrames, getTileScale, type Size, type TileArrangement } from './tileLayout';

export function TileGrid({ arrangement }: { arrangement: TileArrangement }): ReactNode {
  const tileOrder = usePreference('tileOrder');
  const runIfParked = useParkedGuard();
  const showToast = useShowToast();
  const windowSize = useWindowDimensions();
  const [gridSize, setGridSize] = useState<Size | null>(null);
  const frames = getTileFrames(tileOrder.length, gridSize ?? windowSize, arrangement);
  const scale = getTileScale(frames);

  function updateGridSize({ width, height }: Size): void {
    // A hidden tab reports an empty layout.
    if (width > 0 && height > 0) setGridSize({ width, height });
  }

  const showEditHint = (): void =>
    runIfParked(() => showToast({ message: 'Hold to edit tiles', icon: Pointer }));
  const openTileEditor = (): void => runIfParked(() => router.navigate('/tiles'));

  return (
    <View
      onLayout={(event) => updateGridSize(event.nativeEvent.layout)}
      style={[styles.grid, gridSize === null && styles.unmeasured]}
    >
      {tileOrder.map((channelKey, index) => {
        const frame = frames[index];
        return (
          frame && (
            <GaugeTile
              key={channelKey}
              channelKey={channelKey}
              frame={frame}
              scale={scale}
              isDial={index < DIAL_COUNT}
              onPress={showEditHint}
              onLongPress={openTileEditor}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  unmeasured: { opacity: 0 },
});
