import { startConnection } from '../../../test/runtime/startConnection';

async function startScanning() {
  const fixture = await startConnection();
  const { scanner } = fixture.connection;
  scanner.startScan();
  await fixture.clock.advanceTime(500);
  const listRecognizedNames = () =>
    scanner.store
      .getState()
      .results.filter(({ isRecognized }) => isRecognized)
      .map(({ displayName }) => displayName);
  return { ...fixture, scanner, listRecognizedNames };
}

it('lists each interface once, whether it matches by name or by service', async () => {
  const { clock, listRecognizedNames } = await startScanning();

  await clock.advanceTime(5_000);

  expect(listRecognizedNames()).toEqual(['EMULOGGER', 'JSON stand-in']);
});

it('lists a device without a name', async () => {
  const { scanner } = await startScanning();

  expect(scanner.store.getState().results.at(-1)).toMatchObject({
    displayName: 'Unnamed device',
    isRecognized: false,
  });
});

it('removes an interface that has stopped advertising', async () => {
  const { clock, listRecognizedNames, setInRange } = await startScanning();

  await setInRange(false);
  await clock.advanceTime(11_000);

  expect(listRecognizedNames()).toEqual(['JSON stand-in']);
});

it('keeps scanning after the search has timed out', async () => {
  const { adapter, clock, scanner } = await startScanning();

  await clock.advanceTime(10_000);

  expect(scanner.store.getState().hasTimedOut).toBe(true);
  expect(adapter.store.getState().isScanning).toBe(true);
});

it('reports a scan error of the adapter', async () => {
  const { adapter, scanner } = await startScanning();

  adapter.failScan();

  expect(scanner.store.getState().hasFailed).toBe(true);
});

it.each([
  [29_999, false],
  [30_000, true],
])(
  'postpones a sixth scan until 30 s after the first: at %i ms, isScanning is %s',
  async (timeMs, isScanning) => {
    const { adapter, clock, scanner } = await startScanning();
    for (let index = 0; index < 5; index += 1) {
      scanner.startScan();
      await clock.advanceTime(500);
    }

    await clock.advanceTime(timeMs - clock.getMonotonicMs());

    expect(adapter.store.getState().isScanning).toBe(isScanning);
  },
);
