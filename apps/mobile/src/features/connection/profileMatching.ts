import {
  BluetoothError,
  type Advertisement,
  type CharacteristicAddress,
} from '../../services/bluetoothAdapter';
import type { BluetoothProfile } from '../../services/bluetoothProfiles';

/** False does not rule a peripheral out: a logger may advertise neither a known name nor its service. */
export function advertisesProfile(
  profiles: readonly BluetoothProfile[],
  { name, serviceUuids }: Advertisement,
): boolean {
  const uppercaseName = name?.toUpperCase() ?? '';
  return profiles.some(
    ({ serviceUuid, advertisedNamePrefix }) =>
      serviceUuids.includes(serviceUuid) ||
      (advertisedNamePrefix !== undefined && uppercaseName.startsWith(advertisedNamePrefix)),
  );
}

/** Returns the first of `profiles` that is among `characteristics`, and throws when there is none. */
export function selectProfile(
  profiles: readonly BluetoothProfile[],
  characteristics: CharacteristicAddress[],
): BluetoothProfile {
  const profile = profiles.find(({ serviceUuid, characteristicUuid }) =>
    characteristics.some(
      (address) => address.serviceUuid === serviceUuid && address.characteristicUuid === characteristicUuid,
    ),
  );
  if (profile !== undefined) return profile;

  const addresses = characteristics.map((address) => `${address.serviceUuid}/${address.characteristicUuid}`);
  throw new BluetoothError('incompatible', `No profile matches characteristics [${addresses.join(', ')}]`);
}
