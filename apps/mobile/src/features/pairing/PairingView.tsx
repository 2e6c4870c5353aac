import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { StateView } from '../../ui/StateView';
import { PairingFailureView } from './PairingFailureView';
import { ScanRings } from './ScanRings';
import { ScanView } from './ScanView';
import { usePairing } from './usePairing';

/** The device list, then the progress or the failure of the attempt. */
export function PairingView({ onPaired }: { onPaired: () => void }): ReactNode {
  const { mutation, startPairing, cancelPairing } = usePairing(onPaired);

  if (mutation.isIdle) return <ScanView onSelect={startPairing} />;
  if (mutation.isError) {
    return (
      <PairingFailureView
        deviceName={mutation.variables.displayName}
        error={mutation.error}
        onRetry={() => startPairing(mutation.variables)}
        onDismiss={cancelPairing}
      />
    );
  }
  return (
    <StateView
      illustration={<ScanRings icon={BluetoothConnected} isPulsing />}
      title={`Connecting to ${mutation.variables.displayName}`}
      message="Keep the ignition on and stay near the car."
    >
      <Button label="Cancel" variant="plain" onPress={cancelPairing} />
    </StateView>
  );
}
