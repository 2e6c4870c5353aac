/** One connection attempt and the link that results from it. No listener is called after the link has ended. */
import type { FrameDecoder } from '@engine-telemetry/core/telemetry/readings';

import { BluetoothError, getBluetoothErrorCode } from '../../services/bluetoothAdapter';
import type { Services } from '../../services/services';
import { selectProfile } from './profileMatching';

const SETUP_TIMEOUT_MS = 10_000;

export type LinkServices = Pick<Services, 'bluetoothAdapter' | 'bluetoothProfiles' | 'clock' | 'reportError'>;

interface LinkListener {
  onConnected: () => void;
  onSubscribed: (profileName: string) => void;
  /** `decoder` belongs to this link, so it holds no bytes of an earlier one. */
  onNotification: (bytes: Uint8Array, decoder: FrameDecoder) => void;
  /** An established link has ended. */
  onDisconnected: (error: unknown) => void;
  /** The attempt, service discovery or subscription failed. */
  onRejected: (error: unknown) => void;
}

export interface PeripheralLink {
  /** Ends the link, which the listener then sees as a disconnect. */
  requestDisconnect: () => void;
  /** Ends the link or cancels the attempt, without calling the listener. */
  closeLink: () => void;
}

export function openPeripheralLink(
  { bluetoothAdapter, bluetoothProfiles, clock, reportError }: LinkServices,
  peripheralId: string,
  listener: LinkListener,
): PeripheralLink {
  const cleanups: (() => void)[] = [];
  let isConnected = false;
  let hasEnded = false;

  function removeListeners(): void {
    hasEnded = true;
    cleanups.forEach((runCleanup) => runCleanup());
  }

  function closeLink(): void {
    if (hasEnded) return;
    removeListeners();
    bluetoothAdapter
      .disconnectPeripheral(peripheralId)
      .catch((error: unknown) => reportError('disconnectPeripheral', error));
  }

  function handleDisconnect(error: unknown): void {
    removeListeners();
    listener.onDisconnected(error);
  }

  function handleFailure(error: unknown): void {
    if (hasEnded) return;
    // When a link drops during setup, the running request rejects before the disconnect event arrives.
    if (isConnected && getBluetoothErrorCode(error) === 'disconnected') return handleDisconnect(error);
    if (isConnected) closeLink();
    else removeListeners();
    listener.onRejected(error);
  }

  async function subscribeToProfile(): Promise<void> {
    const characteristics = await bluetoothAdapter.discoverCharacteristics(peripheralId);
    if (hasEnded) return;
    const profile = selectProfile(bluetoothProfiles, characteristics);
    const decoder = profile.createDecoder();
    cleanups.push(
      bluetoothAdapter.subscribeToNotifications((event) => {
        if (event.peripheralId === peripheralId) listener.onNotification(event.bytes, decoder);
      }),
    );
    await bluetoothAdapter.startNotifications(peripheralId, profile);
    if (!hasEnded) listener.onSubscribed(profile.name);
  }

  async function establishLink(): Promise<void> {
    await bluetoothAdapter.connectPeripheral(peripheralId);
    if (hasEnded) return;
    isConnected = true;
    const cancelSetupTimeout = clock.startTimeout(
      () => handleFailure(new BluetoothError('timeout', `Link setup exceeded ${SETUP_TIMEOUT_MS} ms`)),
      SETUP_TIMEOUT_MS,
    );
    const unsubscribeFromDisconnects = bluetoothAdapter.subscribeToDisconnects((event) => {
      if (event.peripheralId === peripheralId) handleDisconnect(event.error);
    });
    cleanups.push(cancelSetupTimeout, unsubscribeFromDisconnects);
    listener.onConnected();
    await subscribeToProfile();
    cancelSetupTimeout();
  }

  establishLink().catch(handleFailure);

  return {
    closeLink,
    requestDisconnect() {
      bluetoothAdapter.disconnectPeripheral(peripheralId).catch(handleFailure);
    },
  };
}
