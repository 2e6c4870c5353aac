import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cpu from 'lucide-react-native/icons/cpu';
import KeyRound from 'lucide-react-native/icons/key-round';
import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';

export const CONNECT_HELP_TITLE = "Can't find your interface?";

export function ConnectHelpSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title={CONNECT_HELP_TITLE} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          label="Turn the ignition on"
          description="The interface needs power. Sit in the car with your phone."
        />
        <ListRow
          icon={Smartphone}
          label="Close other dashboard apps"
          description="An interface is hidden while another app or phone is connected to it."
        />
        {Platform.OS === 'android' && (
          <ListRow
            icon={MapPin}
            label="Switch Location on"
            description="Android 11 and older find Bluetooth devices only while it is on."
          />
        )}
        <ListRow
          icon={List}
          label="Open “Other Bluetooth devices”"
          description="Yours may be there under its own name. There is no need to pair it in the phone's settings."
        />
        <ListRow
          icon={Bluetooth}
          label="Check that it uses Bluetooth LE"
          description="Newer EDL-1 loggers and HM-10, Nordic and Microchip bridges do. Older EDL-1 units and EMUCANBT_SPP don't, and can't connect."
        />
        <ListRow
          icon={Cpu}
          label="Connected, but no data?"
          description="Select “ECUMASTER serial protocol” in the ECU's software and store it. Set a bridge to 19200 baud, 8N1."
        />
      </RowGroup>
      <Button label="Got it" onPress={onClose} />
    </Sheet>
  );
}
