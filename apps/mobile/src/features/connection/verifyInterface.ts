import { BluetoothError } from '../../services/bluetoothAdapter';
import type { CancelTimer } from '../../services/clock';
import type { Services } from '../../services/services';
import { selectProfile } from './profileMatching';

const PAIRING_TIMEOUT_MS = 15_000;

/**
 * Connects to `peripheralId`, and rejects unless it shows a supported profile before the timeout or an abort
 * of `signal`. In either case the caller owns the link or the pending attempt.
 */
export async function verifyInterface(
  {
    bluetoothAdapter,
    bluetoothProfiles,
    clock,
  }: Pick<Services, 'bluetoothAdapter' | 'bluetoothProfiles' | 'clock'>,
  peripheralId: string,
  signal?: AbortSignal,
): Promise<void> {
  let cancelTimeout: CancelTimer | undefined;
  const interruption = new Promise<never>((_resolve, reject) => {
    cancelTimeout = clock.startTimeout(
      () => reject(new BluetoothError('timeout', `Pairing exceeded ${PAIRING_TIMEOUT_MS} ms`)),
      PAIRING_TIMEOUT_MS,
    );
    signal?.addEventListener('abort', () => reject(new Error('Pairing was aborted')));
  });

  try {
    await Promise.race([bluetoothAdapter.connectPeripheral(peripheralId), interruption]);
    const characteristics = await Promise.race([
      bluetoothAdapter.discoverCharacteristics(peripheralId),
      interruption,
    ]);
    selectProfile(bluetoothProfiles, characteristics);
  } finally {
    cancelTimeout?.();
  }
}
