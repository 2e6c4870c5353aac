import type { StoredInterface } from '../../database/interfaceRepository';
import type { BluetoothAvailability } from '../../services/bluetoothAdapter';

/**
 * - `idle`: no interface is remembered, or Bluetooth is unavailable.
 * - `scanning`: waiting for the remembered interface to come into range.
 * - `connecting`: linked, before the first valid frame.
 * - `live`: a valid frame arrived within the last 3 s.
 * - `lost`: no longer live; retries continue until a valid frame arrives.
 */
export type ConnectionStatus = 'idle' | 'scanning' | 'connecting' | 'live' | 'lost';

/** Why an established link yields no valid frame. */
export type ConnectionHint = 'noBytes' | 'invalidBytes';

export type BluetoothProblem = 'unsupported' | 'permissionDenied' | 'permissionRequired' | 'adapterOff';

export interface LinkState {
  status: ConnectionStatus;
  hint: ConnectionHint | null;
  /** Monotonic time of the next attempt; null while live and while an attempt is pending. */
  nextRetryTimeMs: number | null;
}

export interface ConnectionState extends LinkState, BluetoothAvailability {
  rememberedInterface: StoredInterface | null;
}

export const IDLE_LINK_STATE: LinkState = { status: 'idle', hint: null, nextRetryTimeMs: null };

export function isBluetoothReady({ adapterState, permission }: BluetoothAvailability): boolean {
  return adapterState === 'on' && permission === 'granted';
}

/** Returns null when Bluetooth is ready, and while its state is still unknown. */
export function findBluetoothProblem({
  adapterState,
  permission,
}: BluetoothAvailability): BluetoothProblem | null {
  if (adapterState === 'unsupported') return 'unsupported';
  if (permission === 'denied') return 'permissionDenied';
  if (adapterState === 'unknown') return null;
  if (permission === 'undetermined') return 'permissionRequired';
  return adapterState === 'off' ? 'adapterOff' : null;
}
