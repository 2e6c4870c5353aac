import { SERIAL_LOGGER } from '../../dev/fakes/fakePeripherals';
import type { ChannelOverrides } from '../../dev/simulator/ecuSimulator';
import { rememberInterface } from './rememberInterface';
import type { TestApp } from './startTestRuntime';

/** Pairs with the simulated car, and returns once every channel has arrived. It can be `renderApp`'s `prepare`. */
export async function connectSimulator(
  app: TestApp,
  channelOverrides: ChannelOverrides = {},
  peripheral: { id: string; name: string } = SERIAL_LOGGER,
) {
  await rememberInterface(app, peripheral);
  app.services.ecuSimulator.overrideChannels(channelOverrides);
  app.services.ecuSimulator.startSimulation();
  await app.services.clock.advanceTime(300);
}
