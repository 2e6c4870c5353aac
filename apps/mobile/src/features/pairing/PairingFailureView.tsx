import CircleSlash from 'lucide-react-native/icons/circle-slash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { BluetoothError, getBluetoothErrorCode } from '../../services/bluetoothAdapter';
import { Button } from '../../ui/Button';
import { StateView } from '../../ui/StateView';
import { SAVE_FAILED_MESSAGE } from '../../ui/Toast';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ScanRings } from './ScanRings';

const LINK_FAILED_MESSAGE =
  'Keep the ignition on, move closer, and close any other app that uses the interface.';

interface PairingFailureViewProps {
  deviceName: string;
  error: Error;
  onRetry: () => void;
  onDismiss: () => void;
}

export function PairingFailureView({
  deviceName,
  error,
  onRetry,
  onDismiss,
}: PairingFailureViewProps): ReactNode {
  const isIncompatible = getBluetoothErrorCode(error) === 'incompatible';
  const title = isIncompatible
    ? `${deviceName} isn't a compatible interface`
    : `Couldn't connect to ${deviceName}`;
  const dismissAction = { label: 'Choose another device', onPress: onDismiss };
  useAnnouncement(title);

  if (isIncompatible) {
    return (
      <StateView
        illustration={<ScanRings icon={CircleSlash} color="warning" />}
        title={title}
        message="It doesn't offer engine data. Look for an EDL-1 logger or a Bluetooth LE serial bridge."
        action={dismissAction}
      />
    );
  }
  return (
    <StateView
      illustration={<ScanRings icon={TriangleAlert} color="warning" />}
      title={title}
      message={error instanceof BluetoothError ? LINK_FAILED_MESSAGE : SAVE_FAILED_MESSAGE}
      action={{ label: 'Try again', onPress: onRetry }}
    >
      <Button variant="plain" {...dismissAction} />
    </StateView>
  );
}
