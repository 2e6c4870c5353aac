import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeContext';
import { Button } from '../../ui/Button';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { TitleHeader } from '../../ui/ScreenHeader';
import { useIsWideLayout } from '../../ui/useIsWideLayout';
import { useConnectionState } from '../connection/useConnectionState';
import { useSavePreferences } from '../preferences/usePreference';
import { BluetoothGate } from './BluetoothGate';
import { CONNECT_HELP_TITLE, ConnectHelpSheet } from './ConnectHelpSheet';
import { PairedScreen } from './PairedScreen';
import { PairingView } from './PairingView';

export function ConnectScreen(): ReactNode {
  const { connection } = useRuntime();
  const savePreferences = useSavePreferences();
  const isWideLayout = useIsWideLayout();
  const rememberedInterface = useConnectionState((state) => state.rememberedInterface);
  const isUnsupported = useConnectionState((state) => state.adapterState === 'unsupported');
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function handlePaired(): void {
    if (connection.store.getState().rememberedInterface?.vehicleId === null) setIsChoosingVehicle(true);
    else navigateBack();
  }

  if (isChoosingVehicle && rememberedInterface !== null) {
    return <PairedScreen storedInterface={rememberedInterface} />;
  }

  const skipPairing = (): void => savePreferences({ hasCompletedSetup: true }, navigateBack);
  const buttonStyle = isWideLayout && styles.rowButton;
  const footer = (
    <View style={[styles.footer, isWideLayout && styles.footerRow]}>
      <Button
        label={CONNECT_HELP_TITLE}
        variant="secondary"
        onPress={() => setIsHelpOpen(true)}
        style={buttonStyle}
      />
      <Button label="Not now" variant="plain" onPress={skipPairing} style={buttonStyle} />
    </View>
  );

  return (
    <Screen
      header={<TitleHeader title="Connect" />}
      footer={isUnsupported ? <Button label="Continue" onPress={skipPairing} /> : footer}
    >
      <BluetoothGate>
        <PairingView onPaired={handlePaired} />
      </BluetoothGate>
      {isHelpOpen && <ConnectHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: LAYOUT.gap },
  footerRow: { flexDirection: 'row' },
  rowButton: { flex: 1 },
});
