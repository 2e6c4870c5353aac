import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { StoredInterface } from '../../database/interfaceRepository';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { TitleHeader } from '../../ui/ScreenHeader';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { InterfaceVehiclePicker } from '../interfaceSettings/InterfaceVehiclePicker';
import { ScanRings } from './ScanRings';

/** The last step of pairing an interface that has no vehicle. */
export function PairedScreen({ storedInterface }: { storedInterface: StoredInterface }): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <Screen
      header={<TitleHeader title="Connected" />}
      footer={<Button label="Skip" variant="plain" onPress={navigateBack} />}
    >
      <AppText color="textSecondary">
        {storedInterface.displayName} will connect by itself from now on, and each drive is filed under its
        car.
      </AppText>
      {!isShortWindow && <ScanRings icon={Check} color="success" />}
      <InterfaceVehiclePicker storedInterface={storedInterface} onAssigned={navigateBack} />
    </Screen>
  );
}
