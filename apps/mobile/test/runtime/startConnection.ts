import { encodeFrames, type WireValues } from '@engine-telemetry/core/dev/frameEncoder';

import type { ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { SERIAL_LOGGER } from '../../dev/fakes/fakePeripherals';
import { rememberInterface } from './rememberInterface';
import { startTestRuntime, type RuntimeOptions } from './startTestRuntime';

/** Starts the runtime for a test that sends each notification itself. */
export async function startConnection(runtimeOptions?: RuntimeOptions) {
  const { services, runtime } = await startTestRuntime(runtimeOptions);
  const { bluetoothAdapter: adapter, clock } = services;
  await clock.advanceTime(0);
  const sendBytes = (bytes: ArrayLike<number>) =>
    adapter.emitNotification(SERIAL_LOGGER.id, Uint8Array.from(bytes));
  return {
    services,
    runtime,
    adapter,
    clock,
    connection: runtime.connection,
    getState: runtime.connection.store.getState,
    getValue: (channelKey: ChannelKey) => runtime.telemetry.getValue(channelKey, clock.getMonotonicMs()),
    sendBytes,
    sendFrames: (values: WireValues = { rpm: 900 }) => sendBytes(encodeFrames(values)),
    async setInRange(isInRange: boolean) {
      adapter.setPeripheralInRange(SERIAL_LOGGER.id, isInRange);
      await clock.advanceTime(0);
    },
  };
}

/** The serial logger is remembered and subscribed to, and has sent nothing. */
export async function startLinkedConnection() {
  const fixture = await startConnection();
  await rememberInterface(fixture);
  return fixture;
}

export async function startLiveConnection() {
  const fixture = await startLinkedConnection();
  fixture.sendFrames();
  return fixture;
}
