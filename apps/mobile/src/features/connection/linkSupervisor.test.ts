import { EMPTY_VALUES } from '@engine-telemetry/core/telemetry/channels';

import { SERIAL_LOGGER } from '../../../dev/fakes/fakePeripherals';
import { startLinkedConnection, startLiveConnection } from '../../../test/runtime/startConnection';
import { BluetoothError } from '../../services/bluetoothAdapter';

function recordAttemptTimes({ adapter, clock }) {
  const attemptTimesMs = [];
  const { connectPeripheral } = adapter;
  jest.spyOn(adapter, 'connectPeripheral').mockImplementation((peripheralId) => {
    attemptTimesMs.push(clock.getMonotonicMs());
    return connectPeripheral(peripheralId);
  });
  return attemptTimesMs;
}

describe('a link without valid frames', () => {
  it('has no values, not zeros, when the interface is paired but silent', async () => {
    const { clock, runtime } = await startLinkedConnection();

    await clock.advanceTime(60_000);

    expect(runtime.telemetry.getValues(clock.getMonotonicMs())).toEqual(EMPTY_VALUES);
  });

  it('hints at missing bytes after 3 s', async () => {
    const { clock, getState } = await startLinkedConnection();

    await clock.advanceTime(3_000);

    expect(getState()).toMatchObject({ status: 'connecting', hint: 'noBytes' });
  });

  it('hints at invalid bytes when nothing decodes', async () => {
    const { clock, getState, sendBytes } = await startLinkedConnection();

    sendBytes(new Array(20).fill(0x7e));
    await clock.advanceTime(3_000);

    expect(getState()).toMatchObject({ status: 'connecting', hint: 'invalidBytes' });
  });

  it('does not count a frame that key-off cut short as invalid bytes', async () => {
    const { clock, getState, sendBytes } = await startLiveConnection();

    sendBytes([0x01, 0xa3, 0x0d]);
    await clock.advanceTime(3_000);

    expect(getState().hint).toBe('noBytes');
  });

  it('keeps its status and hint while the link restarts', async () => {
    const { clock, connection } = await startLinkedConnection();
    await clock.advanceTime(3_000);
    const observedStates = new Set();
    connection.store.subscribe(({ status, hint }) => observedStates.add(`${status} ${hint}`));

    await clock.advanceTime(60_000);

    expect([...observedStates]).toEqual(['connecting noBytes']);
  });

  it('drops the hint when the restart finds the interface gone', async () => {
    const { adapter, clock, getState } = await startLiveConnection();
    jest.spyOn(adapter, 'connectPeripheral').mockReturnValue(new Promise(() => undefined));

    await clock.advanceTime(9_000);

    expect(getState()).toMatchObject({ status: 'lost', hint: null });
  });

  it('restarts 1, 2, 4, 8 and 8 s after each 3 s of silence', async () => {
    const fixture = await startLiveConnection();
    const attemptTimesMs = recordAttemptTimes(fixture);

    await fixture.clock.advanceTime(38_000);

    expect(attemptTimesMs).toEqual([4_000, 9_000, 16_000, 27_000, 38_000]);
  });
});

describe('losing the connection', () => {
  it.each([
    [2_999, 'live'],
    [3_000, 'lost'],
  ])('%i ms after the last frame the status is %s', async (silenceMs, expectedStatus) => {
    const { clock, getState, sendFrames } = await startLiveConnection();
    await clock.advanceTime(1_700);
    sendFrames();

    await clock.advanceTime(silenceMs);

    expect(getState().status).toBe(expectedStatus);
  });

  it('is lost at once on a disconnect event', async () => {
    const { getState, setInRange } = await startLiveConnection();

    await setInRange(false);

    expect(getState()).toMatchObject({ status: 'lost', hint: null, nextRetryTimeMs: null });
  });

  it('is live again when a frame arrives during the retry delay', async () => {
    const { clock, getState, sendFrames } = await startLiveConnection();
    await clock.advanceTime(3_500);

    sendFrames();

    expect(getState()).toMatchObject({ status: 'live', hint: null, nextRetryTimeMs: null });
  });

  it('stays lost on a new link until a frame arrives', async () => {
    const { getState, setInRange } = await startLiveConnection();

    await setInRange(false);
    await setInRange(true);

    expect(getState().status).toBe('lost');
  });

  it('retries rejected attempts after 1, 2, 4, 8 and 8 s', async () => {
    const fixture = await startLiveConnection();
    const attemptTimesMs = recordAttemptTimes(fixture);
    fixture.adapter.setAttemptsRejected(true);

    await fixture.setInRange(false);
    await fixture.clock.advanceTime(23_000);

    expect(attemptTimesMs).toEqual([0, 1_000, 3_000, 7_000, 15_000, 23_000]);
  });

  it('returns to a 1 s delay after a valid frame', async () => {
    const { clock, getState, sendFrames } = await startLiveConnection();
    await clock.advanceTime(60_000);

    sendFrames();
    await clock.advanceTime(3_000);

    expect(getState().nextRetryTimeMs).toBe(64_000);
  });

  it('retries when service discovery never settles', async () => {
    const { adapter, clock, setInRange } = await startLiveConnection();
    await setInRange(false);
    jest.spyOn(adapter, 'discoverCharacteristics').mockReturnValueOnce(new Promise(() => undefined));

    await setInRange(true);
    await clock.advanceTime(11_000);

    expect(adapter.isSubscribed(SERIAL_LOGGER.id)).toBe(true);
  });
});

describe('reconnecting', () => {
  it.each([
    { attemptResult: 'stay pending', areAttemptsRejected: false },
    { attemptResult: 'are rejected', areAttemptsRejected: true },
  ])('reconnects after 45 minutes away when attempts $attemptResult', async ({ areAttemptsRejected }) => {
    const { adapter, clock, getState, sendFrames, setInRange } = await startLiveConnection();
    adapter.setAttemptsRejected(areAttemptsRejected);
    await setInRange(false);
    await clock.advanceTime(45 * 60_000);

    adapter.setAttemptsRejected(false);
    await setInRange(true);
    await clock.advanceTime(8_000);
    sendFrames();

    expect(getState().status).toBe('live');
  });

  it('reconnects while timers are frozen', async () => {
    const { clock, getState, sendFrames, setInRange } = await startLiveConnection();
    clock.setTimersFrozen(true);

    await setInRange(false);
    await clock.advanceTime(45 * 60_000);
    await setInRange(true);
    sendFrames();

    expect(getState().status).toBe('live');
  });

  it('needs no timer to recover from a link that drops during service discovery', async () => {
    const { adapter, clock, setInRange } = await startLiveConnection();
    clock.setTimersFrozen(true);
    await setInRange(false);
    jest
      .spyOn(adapter, 'discoverCharacteristics')
      .mockRejectedValueOnce(new BluetoothError('disconnected', 'Peripheral did disconnect'));

    await setInRange(true);

    expect(adapter.isSubscribed(SERIAL_LOGGER.id)).toBe(true);
  });

  it('needs no timer in the background when a long-pending attempt is rejected', async () => {
    const { adapter, clock, services, setInRange } = await startLiveConnection();
    services.appLifecycle.setInForeground(false);
    clock.setTimersFrozen(true);
    jest
      .spyOn(adapter, 'connectPeripheral')
      .mockReturnValueOnce(
        new Promise((_resolve, reject) => clock.hardwareClock.startTimeout(reject, 30_000)),
      );
    await setInRange(false);

    await clock.advanceTime(30_000);
    await setInRange(true);

    expect(adapter.isSubscribed(SERIAL_LOGGER.id)).toBe(true);
  });

  it('backs off in the background when attempts are rejected at once', async () => {
    const fixture = await startLiveConnection();
    const attemptTimesMs = recordAttemptTimes(fixture);
    fixture.services.appLifecycle.setInForeground(false);
    fixture.adapter.setAttemptsRejected(true);

    await fixture.setInRange(false);
    await fixture.clock.advanceTime(3_000);

    expect(attemptTimesMs).toEqual([0, 1_000, 3_000]);
  });

  it('has no duplicate subscription after 50 reconnects', async () => {
    const { adapter, runtime, sendFrames, setInRange } = await startLiveConnection();
    const initialListenerCount = adapter.getListenerCount();
    for (let index = 0; index < 50; index += 1) {
      await setInRange(false);
      await setInRange(true);
    }
    const frameListener = jest.fn();
    runtime.telemetry.subscribeToFrames(frameListener);

    sendFrames();

    expect(frameListener).toHaveBeenCalledTimes(1);
    expect(adapter.getListenerCount()).toBe(initialListenerCount);
  });

  it('does not join the halves of a frame from two links', async () => {
    const { getValue, sendBytes, setInRange } = await startLinkedConnection();
    sendBytes([0x01, 0xa3]);
    await setInRange(false);
    await setInRange(true);

    sendBytes([0x0d, 0x7a, 0x2b]);

    expect(getValue('rpm')).toBeNull();
  });
});
