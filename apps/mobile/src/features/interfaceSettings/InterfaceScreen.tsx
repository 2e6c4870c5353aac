import { formatDayAndTime } from '@engine-telemetry/core/format/dates';
import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Car from 'lucide-react-native/icons/car';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import type { StoredInterface } from '../../database/interfaceRepository';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { StateView } from '../../ui/StateView';
import { CONNECT_ACTION, ConnectionSummaryView } from '../connection/ConnectionSummaryView';
import { useConnectionState } from '../connection/useConnectionState';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { useVehicles } from '../vehicles/useVehicles';
import { FirmwareScaleSection } from './FirmwareScaleSection';
import { ForgetInterfaceRow } from './ForgetInterfaceRow';

function InterfaceSettings({ storedInterface }: { storedInterface: StoredInterface }): ReactNode {
  const { clock } = useServices();
  const isLive = useConnectionState((state) => state.status === 'live');
  const vehicle = useVehicles().data?.find(({ id }) => id === storedInterface.vehicleId);
  const lastConnectedText = isLive
    ? 'Now'
    : formatDayAndTime(storedInterface.lastConnectedAt, clock.getEpochMs());

  return (
    <>
      <Card>
        <ConnectionSummaryView />
      </Card>
      <ParkedOnly>
        <RowGroup>
          <ListRow icon={Bluetooth} label="Name" value={storedInterface.displayName} />
          <ListRow icon={Clock} label="Last connected" value={lastConnectedText} />
          <ListRow
            icon={Car}
            label="Vehicle"
            value={vehicle?.name ?? 'None'}
            hasChevron
            onPress={() => router.push('/settings/interface-vehicle')}
          />
        </RowGroup>
        <FirmwareScaleSection storedInterface={storedInterface} />
        <Section title="Pairing">
          <RowGroup>
            <ListRow
              icon={BluetoothSearching}
              label="Change interface"
              hasChevron
              onPress={CONNECT_ACTION.onPress}
            />
            <ForgetInterfaceRow identity={storedInterface} />
          </RowGroup>
        </Section>
      </ParkedOnly>
    </>
  );
}

export function InterfaceScreen(): ReactNode {
  const rememberedInterface = useConnectionState((state) => state.rememberedInterface);
  return (
    <Screen header={<BackHeader title="Interface" />}>
      {rememberedInterface === null ? (
        <StateView
          icon={Bluetooth}
          title="No interface connected"
          message="Connect once, and the app finds your car by itself from then on."
          action={CONNECT_ACTION}
        />
      ) : (
        <InterfaceSettings storedInterface={rememberedInterface} />
      )}
    </Screen>
  );
}
