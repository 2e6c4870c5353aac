import type { AdapterState } from '../../services/bluetoothAdapter';
import type { PermissionStatus } from '../../services/permissionStatus';
import type { ConnectionFailure } from '../connection/connectionDiagnostics';

export const ADAPTER_STATE_LABELS: Record<AdapterState, string> = {
  unknown: 'Unknown',
  on: 'On',
  off: 'Off',
  unsupported: 'Not supported',
};

export const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  undetermined: 'Not granted yet',
  granted: 'Granted',
  denied: 'Denied',
};

export const FAILURE_LABELS: Record<ConnectionFailure['code'], string> = {
  timeout: 'The connection timed out',
  disconnected: 'The interface disconnected',
  unknownPeripheral: 'The phone no longer knows this interface. Connect it again.',
  incompatible: 'The device is not a compatible interface',
  failed: 'A Bluetooth request failed',
  noBytes: 'The interface sent no data',
  invalidBytes: 'The interface sent unreadable data',
};
