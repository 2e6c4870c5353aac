import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Power from 'lucide-react-native/icons/power';
import Radio from 'lucide-react-native/icons/radio';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Unplug from 'lucide-react-native/icons/unplug';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '../../src/ui/ListRow';
import { RowGroup } from '../../src/ui/RowGroup';
import { Section } from '../../src/ui/Section';
import { SegmentedControl } from '../../src/ui/SegmentedControl';
import { SwitchRow } from '../../src/ui/SwitchRow';
import { TextButton } from '../../src/ui/TextButton';
import { useShowToast } from '../../src/ui/Toast';
import { JSON_LOGGER, SERIAL_LOGGER } from '../fakes/fakePeripherals';
import type { ControlsProps } from './controlsProps';
import { StoreSwitchRow } from './StoreSwitchRow';

const COOLANT_SENSOR_FAULT_FLAG = 1;

const MODE_OPTIONS = [
  { value: 'parked', label: 'Parked' },
  { value: 'road', label: 'Cruising' },
  { value: 'track', label: 'On track' },
] as const;

export function CarControls({ services: { bluetoothAdapter, ecuSimulator } }: ControlsProps): ReactNode {
  const showToast = useShowToast();
  const { store } = ecuSimulator;
  const { mode, channelOverrides } = useStore(store);
  const { peripheralIdsInRange } = useStore(bluetoothAdapter.store);

  function setLoggersInRange(isInRange: boolean): void {
    for (const { id } of [SERIAL_LOGGER, JSON_LOGGER]) bluetoothAdapter.setPeripheralInRange(id, isInRange);
  }

  function dropOilPressure(): void {
    ecuSimulator.dropOilPressure();
    showToast({ message: 'Oil pressure dropped', icon: Droplet });
  }

  return (
    <>
      <SegmentedControl
        label="Driving"
        options={MODE_OPTIONS}
        value={mode}
        onValueChange={(value) => store.setState({ mode: value })}
      />
      <RowGroup>
        <StoreSwitchRow store={store} stateKey="isEngineRunning" icon={Power} label="Engine running" />
        <StoreSwitchRow store={store} stateKey="isSendingFrames" icon={Activity} label="Send frames" />
        <SwitchRow
          icon={Radio}
          label="Interface in range"
          value={peripheralIdsInRange.includes(SERIAL_LOGGER.id)}
          onValueChange={setLoggersInRange}
        />
      </RowGroup>
      <Section title="Faults">
        <RowGroup>
          <StoreSwitchRow
            store={store}
            stateKey="isOverheating"
            icon={Thermometer}
            label="Overheat"
            description="Oil alert in about 10 s, then coolant"
          />
          <StoreSwitchRow
            store={store}
            stateKey="hasLowOilPressure"
            icon={DropletOff}
            label="Low oil pressure"
            description="Alerts above 3,000 rpm"
          />
          <ListRow
            icon={Droplet}
            label="Oil pressure dip"
            description="300 ms, shown as a highlight"
            trailing={<TextButton label="Drop now" onPress={dropOilPressure} />}
          />
          <StoreSwitchRow store={store} stateKey="isKnocking" icon={Zap} label="Knock" />
          <SwitchRow
            icon={Unplug}
            label="Failed coolant sensor"
            value={channelOverrides.faultFlags === COOLANT_SENSOR_FAULT_FLAG}
            onValueChange={(hasFailed) =>
              store.setState({ channelOverrides: hasFailed ? { faultFlags: COOLANT_SENSOR_FAULT_FLAG } : {} })
            }
          />
        </RowGroup>
      </Section>
    </>
  );
}
