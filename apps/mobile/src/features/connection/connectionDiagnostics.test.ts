import { startLinkedConnection, startLiveConnection } from '../../../test/runtime/startConnection';

it('counts the frames of each complete second', async () => {
  const { clock, connection, sendFrames } = await startLinkedConnection();

  sendFrames({ rpm: 900, tps: 0, speed: 0 });
  await clock.advanceTime(2_000);
  sendFrames({ rpm: 900, tps: 0 });
  await clock.advanceTime(1_000);
  sendFrames({ rpm: 900 });

  expect(connection.diagnostics.getSnapshot().frameRates.slice(-3)).toEqual([3, 0, 2]);
});

it('counts an out-of-range value as a decode error', async () => {
  const { connection, sendFrames } = await startLiveConnection();

  sendFrames({ rpm: 20_000 });

  expect(connection.diagnostics.getSnapshot().decodeErrorCount).toBe(1);
});

it('counts one reconnect for an outage with many retries', async () => {
  const { clock, connection, sendFrames } = await startLiveConnection();

  await clock.advanceTime(60_000);
  sendFrames();

  expect(connection.diagnostics.getSnapshot().reconnectCount).toBe(1);
});

it('keeps the cause and time of the last disconnect', async () => {
  const { connection, setInRange } = await startLiveConnection();

  await setInRange(false);

  expect(connection.diagnostics.getSnapshot().lastError).toMatchObject({
    code: 'timeout',
    occurredAt: Date.parse('2027-01-08T14:20:00Z'),
  });
});

it('keeps only the last minute of notifications', async () => {
  const { clock, connection, sendFrames } = await startLiveConnection();

  for (let index = 0; index < 400; index += 1) {
    await clock.advanceTime(250);
    sendFrames();
  }

  expect(connection.diagnostics.listNotifications()[0].timeMs).toBe(40_000);
});

it('keeps invalid bytes long after the interface has gone silent', async () => {
  const { clock, connection, sendBytes } = await startLinkedConnection();

  sendBytes([0xde, 0xad]);
  await clock.advanceTime(10 * 60_000);

  expect(connection.diagnostics.listNotifications()).toEqual([
    { timeMs: 0, bytes: Uint8Array.of(0xde, 0xad) },
  ]);
});
