import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '../../ui/AppText';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { useConnectionState } from '../connection/useConnectionState';
import { InterfaceVehiclePicker } from './InterfaceVehiclePicker';

export function InterfaceVehicleScreen(): ReactNode {
  const rememberedInterface = useConnectionState((state) => state.rememberedInterface);
  if (rememberedInterface === null) return <Redirect href="/settings/interface" />;

  return (
    <Screen header={<BackHeader title="Vehicle" subtitle={rememberedInterface.displayName} />}>
      <AppText color="textSecondary">
        New drives from this interface are filed under the car you choose.
      </AppText>
      <InterfaceVehiclePicker storedInterface={rememberedInterface} onAssigned={navigateBack} />
    </Screen>
  );
}
