import type { Subscribe } from './eventChannel';
import type { PermissionStatus } from './permissionStatus';

export type AdapterState = 'unknown' | 'on' | 'off' | 'unsupported';

export interface BluetoothAvailability {
  adapterState: AdapterState;
  permission: PermissionStatus;
}

export interface Advertisement {
  peripheralId: string;
  name: string | null;
  rssiDbm: number;
  serviceUuids: string[];
}

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export type BluetoothErrorCode = 'timeout' | 'disconnected' | 'unknownPeripheral' | 'incompatible' | 'failed';

export class BluetoothError extends Error {
  override name = 'BluetoothError';
  readonly code: BluetoothErrorCode;

  constructor(code: BluetoothErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function getBluetoothErrorCode(error: unknown): BluetoothErrorCode {
  return error instanceof BluetoothError ? error.code : 'failed';
}

export interface NotificationEvent {
  peripheralId: string;
  bytes: Uint8Array;
}

export interface DisconnectEvent {
  peripheralId: string;
  error: BluetoothError;
}

/**
 * A Bluetooth Low Energy central. It has no write method, because a write changes the ECU's switches.
 * UUIDs are lowercase, with 4 digits for a 16-bit UUID. Methods reject with `BluetoothError`.
 */
export interface BluetoothAdapter {
  /** The first call starts the Bluetooth stack, which shows the permission prompt on iOS. */
  readAvailability: () => Promise<BluetoothAvailability>;
  subscribeToAvailability: Subscribe<BluetoothAvailability>;
  /** The result arrives through `subscribeToAvailability`. */
  requestPermission: () => Promise<void>;
  /** Opens the system's dialog or settings for switching Bluetooth on. */
  requestAdapterOn: () => Promise<void>;

  /** Scans without a filter until `stopScan`, and reports a peripheral each time it advertises. */
  startScan: () => Promise<void>;
  stopScan: () => Promise<void>;
  subscribeToAdvertisements: Subscribe<Advertisement>;
  subscribeToScanErrors: Subscribe<BluetoothError>;

  /**
   * Needs no scan, and resolves at once for a connected peripheral. It can stay pending indefinitely
   * while the peripheral is out of range, and also after `adapterState` becomes `off`.
   */
  connectPeripheral: (peripheralId: string) => Promise<void>;
  /** Also cancels a pending attempt. An established link ends with a disconnect event. */
  disconnectPeripheral: (peripheralId: string) => Promise<void>;
  /** Android also emits after a rejected attempt. */
  subscribeToDisconnects: Subscribe<DisconnectEvent>;

  discoverCharacteristics: (peripheralId: string) => Promise<CharacteristicAddress[]>;
  /** The subscription lasts until the link ends. */
  startNotifications: (peripheralId: string, address: CharacteristicAddress) => Promise<void>;
  subscribeToNotifications: Subscribe<NotificationEvent>;
  readRssiDbm: (peripheralId: string) => Promise<number>;
}
