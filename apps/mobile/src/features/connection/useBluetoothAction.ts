import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { findBluetoothProblem } from './connectionState';
import { useConnectionState } from './useConnectionState';

/** Returns the action that resolves the current Bluetooth problem, when there is one. */
export function useBluetoothAction(): { label: string; onPress: () => void } | undefined {
  const { connection } = useRuntime();
  const { systemUi } = useServices();
  const problem = useConnectionState(findBluetoothProblem);
  switch (problem) {
    case 'permissionDenied':
      return { label: 'Open settings', onPress: () => void systemUi.openAppSettings() };
    case 'permissionRequired':
      return { label: 'Allow access', onPress: connection.requestPermission };
    case 'adapterOff':
      return { label: 'Turn on Bluetooth', onPress: connection.requestAdapterOn };
    default:
      return undefined;
  }
}
