import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { navigateBack } from '../../../ui/navigateBack';
import { Screen } from '../../../ui/Screen';
import { HEADER_HEIGHT } from '../../../ui/ScreenHeader';
import { TextButton } from '../../../ui/TextButton';
import { useShowToast } from '../../../ui/Toast';
import { ParkedOnly } from '../../parkedLock/ParkedOnly';
import { useParkedGuard } from '../../parkedLock/useParkedGuard';
import { usePreference, useSavePreferences } from '../../preferences/usePreference';
import { TileOrderEditor } from './TileOrderEditor';

export function TileEditorScreen(): ReactNode {
  const { liveGauges } = useRuntime();
  const [tileOrder, setTileOrder] = useState(usePreference('tileOrder'));
  const savePreferences = useSavePreferences();
  const runIfParked = useParkedGuard();
  const showToast = useShowToast();

  function resetPeaks(): void {
    liveGauges.resetPeaks();
    showToast({ message: 'Peaks reset', icon: RotateCcw });
  }

  const header = (
    <View style={styles.header}>
      <TextButton label="Cancel" color="textSecondary" onPress={navigateBack} />
      <AppText role="heading" variant="heading">
        Tiles
      </AppText>
      <TextButton
        label="Done"
        onPress={() => runIfParked(() => savePreferences({ tileOrder }, navigateBack))}
      />
    </View>
  );

  return (
    <Screen header={header}>
      <ParkedOnly>
        <AppText color="textSecondary">Drag to reorder. The first two are drawn as dials.</AppText>
        <TileOrderEditor tileOrder={tileOrder} onChange={setTileOrder} />
        <Button label="Reset peaks" variant="secondary" icon={RotateCcw} onPress={resetPeaks} />
      </ParkedOnly>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: LAYOUT.screenPadding,
  },
});
