import { SERIAL_LOGGER } from '../dev/fakes/fakePeripherals';
import { rememberInterface } from './rememberInterface';

/** Pairs with the simulated car, and returns once every channel has arrived. It can be `renderApp`'s `prepare`. */
export async function connectSimulator(app, channelOverrides = {}, peripheral = SERIAL_LOGGER) {
  await rememberInterface(app, peripheral);
  app.services.ecuSimulator.overrideChannels(channelOverrides);
  app.services.ecuSimulator.startSimulation();
  await app.services.clock.advanceTime(300);
}
