import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Satellite from 'lucide-react-native/icons/satellite';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RowGroup } from '../../src/ui/RowGroup';
import { Section } from '../../src/ui/Section';
import { SwitchRow } from '../../src/ui/SwitchRow';
import type { FakePermission } from '../fakes/fakePermission';
import type { ControlsProps } from './controlsProps';
import { StoreSwitchRow } from './StoreSwitchRow';

interface PermissionRowProps {
  store: FakePermission['permissionStore'];
  icon: LucideIcon;
  label: string;
}

function PermissionRow({ store, ...rowProps }: PermissionRowProps): ReactNode {
  const { status } = useStore(store);
  return (
    <SwitchRow
      value={status === 'granted'}
      onValueChange={(isGranted) => store.setState({ status: isGranted ? 'granted' : 'denied' })}
      {...rowProps}
    />
  );
}

interface PhoneControlsProps extends ControlsProps {
  isStorageFull: boolean;
  onStorageFullChange: (isFull: boolean) => void;
}

export function PhoneControls({
  services,
  isStorageFull,
  onStorageFullChange,
}: PhoneControlsProps): ReactNode {
  const { bluetoothAdapter, ecuSimulator, locationProvider, networkMonitor, notifier } = services;
  const { adapterState } = useStore(bluetoothAdapter.store);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bluetooth}
          label="Bluetooth"
          value={adapterState === 'on'}
          onValueChange={(isOn) => bluetoothAdapter.setAdapterState(isOn ? 'on' : 'off')}
        />
        <StoreSwitchRow store={networkMonitor.store} stateKey="isOnline" icon={Wifi} label="Online" />
        <StoreSwitchRow
          store={locationProvider.store}
          stateKey="areServicesEnabled"
          icon={MapPin}
          label="Location services"
        />
        <StoreSwitchRow
          store={ecuSimulator.store}
          stateKey="hasGpsSignal"
          icon={Satellite}
          label="GPS signal"
        />
        <SwitchRow
          icon={HardDrive}
          label="Storage full"
          value={isStorageFull}
          onValueChange={onStorageFullChange}
        />
      </RowGroup>
      <Section title="Permissions">
        <RowGroup>
          <PermissionRow store={bluetoothAdapter.permissionStore} icon={Bluetooth} label="Allow Bluetooth" />
          <PermissionRow store={notifier.permissionStore} icon={Bell} label="Allow notifications" />
          <PermissionRow store={locationProvider.permissionStore} icon={MapPin} label="Allow location" />
          <StoreSwitchRow
            store={locationProvider.store}
            stateKey="isPrecise"
            icon={LocateFixed}
            label="Precise location"
          />
        </RowGroup>
      </Section>
    </>
  );
}
