import { SERIAL_LOGGER } from '../../dev/fakes/fakePeripherals';
import type { TestApp } from './startTestRuntime';

/** Remembers a fake peripheral and lets the connection subscribe to it. It can be `renderApp`'s `prepare`. */
export async function rememberInterface(
  { services, runtime }: TestApp,
  peripheral: { id: string; name: string } = SERIAL_LOGGER,
) {
  await runtime.interfaceRepository.rememberInterface(
    { id: peripheral.id, displayName: peripheral.name },
    services.clock.getEpochMs(),
  );
  await services.clock.advanceTime(0);
}
