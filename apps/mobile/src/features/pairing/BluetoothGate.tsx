import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactNode } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { LoadingView } from '../../ui/LoadingView';
import { StateView } from '../../ui/StateView';
import { findBluetoothProblem, isBluetoothReady } from '../connection/connectionState';
import { BLUETOOTH_PROBLEMS } from '../connection/connectionText';
import { useBluetoothAction } from '../connection/useBluetoothAction';
import { useConnectionState } from '../connection/useConnectionState';
import { ScanRings } from './ScanRings';

const PROBLEM_ICONS = {
  unsupported: { icon: BluetoothOff, color: 'textMuted' },
  permissionDenied: { icon: Lock, color: 'warning' },
  permissionRequired: { icon: Bluetooth, color: 'accent' },
  adapterOff: { icon: BluetoothOff, color: 'warning' },
} as const;

/** Asks for the Bluetooth permission, and shows `children` once Bluetooth is ready. */
export function BluetoothGate({ children }: { children: ReactNode }): ReactNode {
  const { connection } = useRuntime();
  const isReady = useConnectionState(isBluetoothReady);
  const problem = useConnectionState(findBluetoothProblem);
  const action = useBluetoothAction();
  useEffect(() => {
    if (connection.store.getState().permission === 'undetermined') connection.requestPermission();
  }, [connection]);

  if (isReady) return children;
  if (problem === null) return <LoadingView label="Starting Bluetooth…" />;
  return (
    <StateView
      illustration={<ScanRings {...PROBLEM_ICONS[problem]} />}
      action={action}
      {...BLUETOOTH_PROBLEMS[problem]}
    />
  );
}
