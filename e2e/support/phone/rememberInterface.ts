import { SERIAL_LOGGER } from '../../../apps/mobile/dev/fakes/fakePeripherals';
import type { Phone } from './phoneTest';

/** Pairs the launched `phone` with the simulated logger, without the Connect screen. */
export function rememberInterface(phone: Phone, displayName = SERIAL_LOGGER.name) {
  return phone.runInApp(({ runtime }, identity) => runtime.connection.pairInterface(identity), {
    id: SERIAL_LOGGER.id,
    displayName,
  });
}
