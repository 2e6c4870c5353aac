import { INCOMPATIBLE_DEVICE, JSON_LOGGER, SERIAL_LOGGER } from '../../../dev/fakes/fakePeripherals';
import { createNodeServices } from '../../../dev/nodeServices';
import { rememberInterface } from '../../../test/runtime/rememberInterface';
import { startConnection, startLiveConnection } from '../../../test/runtime/startConnection';

const toIdentity = ({ id, name }) => ({ id, displayName: name });

describe('starting', () => {
  it('does not start Bluetooth before the safety notice is acknowledged', async () => {
    const { adapter } = await startConnection({ preferences: { safetyAcknowledged: false } });

    expect(adapter.store.getState().isStarted).toBe(false);
  });

  it('starts Bluetooth when the safety notice is acknowledged', async () => {
    const { adapter, runtime } = await startConnection({ preferences: { safetyAcknowledged: false } });

    await runtime.preferences.updatePreferences({ safetyAcknowledged: true });

    expect(adapter.store.getState().isStarted).toBe(true);
  });

  it('passes through idle, scanning, connecting and live', async () => {
    const fixture = await startConnection();
    const statuses = new Set();
    fixture.connection.store.subscribe(({ status }) => statuses.add(status));

    await rememberInterface(fixture);
    fixture.sendFrames();

    expect([...statuses]).toEqual(['idle', 'scanning', 'connecting', 'live']);
  });

  it('connects after a launch in the background with frozen timers', async () => {
    const previousRun = await startLiveConnection();
    const services = createNodeServices({ sqlDatabase: previousRun.services.sqlDatabase });
    await previousRun.clock.advanceTime(0);
    services.appLifecycle.setInForeground(false);
    services.clock.setTimersFrozen(true);

    const { getState, sendFrames } = await startConnection({ services });
    sendFrames();

    expect(getState().status).toBe('live');
  });
});

describe('Bluetooth availability', () => {
  it('is idle while the adapter is off', async () => {
    const { adapter, getState } = await startLiveConnection();

    adapter.setAdapterState('off');

    expect(getState()).toMatchObject({ status: 'idle', adapterState: 'off' });
  });

  it('makes no attempt while the adapter is off', async () => {
    const { adapter, clock } = await startLiveConnection();

    adapter.setAdapterState('off');
    await clock.advanceTime(60_000);

    expect(adapter.getAttemptCount()).toBe(1);
  });

  it('replaces an attempt that was pending when the adapter went off', async () => {
    const { adapter, setInRange } = await startLiveConnection();
    await setInRange(false);
    adapter.setAdapterState('off');
    const attemptCount = adapter.getAttemptCount();

    adapter.setAdapterState('on');

    expect(adapter.getAttemptCount()).toBe(attemptCount + 1);
  });

  it('connects when a denied permission is granted', async () => {
    const { adapter, clock } = await startLiveConnection();
    adapter.permissionStore.setState({ status: 'denied' });
    await clock.advanceTime(0);

    adapter.permissionStore.setState({ status: 'granted' });
    await clock.advanceTime(0);

    expect(adapter.isSubscribed(SERIAL_LOGGER.id)).toBe(true);
  });

  it('reads the permission again when the app enters the foreground', async () => {
    const { adapter, clock, getState, services } = await startConnection();
    jest.spyOn(adapter, 'readAvailability').mockResolvedValue({ adapterState: 'on', permission: 'denied' });

    services.appLifecycle.setInForeground(true);
    await clock.advanceTime(0);

    expect(getState().permission).toBe('denied');
  });
});

describe('pairInterface', () => {
  it('remembers a compatible interface', async () => {
    const { connection, getState } = await startConnection();

    await connection.pairInterface(toIdentity(SERIAL_LOGGER));

    expect(getState().rememberedInterface).toMatchObject({ id: SERIAL_LOGGER.id, displayName: 'EMULOGGER' });
  });

  it('rejects an incompatible device and disconnects from it', async () => {
    const { adapter, connection } = await startConnection();

    await expect(connection.pairInterface(toIdentity(INCOMPATIBLE_DEVICE))).rejects.toMatchObject({
      code: 'incompatible',
    });

    expect(adapter.isConnected(INCOMPATIBLE_DEVICE.id)).toBe(false);
  });

  it('leaves the current interface live when it fails', async () => {
    const { connection, getState } = await startLiveConnection();

    await Promise.allSettled([connection.pairInterface(toIdentity(INCOMPATIBLE_DEVICE))]);

    expect(getState()).toMatchObject({ status: 'live', rememberedInterface: { id: SERIAL_LOGGER.id } });
  });

  it('times out after 15 s', async () => {
    const { clock, connection, setInRange } = await startConnection();
    await setInRange(false);

    const pairing = Promise.all([
      connection.pairInterface(toIdentity(SERIAL_LOGGER)),
      clock.advanceTime(15_000),
    ]);

    await expect(pairing).rejects.toMatchObject({ code: 'timeout' });
  });

  it('cancels the pending attempt when it is aborted', async () => {
    const { adapter, connection, setInRange } = await startConnection();
    await setInRange(false);
    const abortController = new AbortController();
    const pairing = connection.pairInterface(toIdentity(SERIAL_LOGGER), abortController.signal);

    abortController.abort();
    await Promise.allSettled([pairing]);
    await setInRange(true);

    expect(adapter.isConnected(SERIAL_LOGGER.id)).toBe(false);
  });

  it('disconnects from the previous interface', async () => {
    const { adapter, connection } = await startLiveConnection();

    await connection.pairInterface(toIdentity(JSON_LOGGER));

    expect(adapter.isConnected(SERIAL_LOGGER.id)).toBe(false);
  });

  it('discards the values of the previous interface', async () => {
    const { connection, getValue } = await startLiveConnection();

    await connection.pairInterface(toIdentity(JSON_LOGGER));

    expect(getValue('rpm')).toBeNull();
  });
});

describe('the remembered interface', () => {
  it('is disconnected for good when it is forgotten', async () => {
    const { adapter, clock, getState, runtime } = await startLiveConnection();

    await runtime.interfaceRepository.forgetInterface(SERIAL_LOGGER.id);
    await clock.advanceTime(60_000);

    expect(adapter.isConnected(SERIAL_LOGGER.id)).toBe(false);
    expect(getState()).toMatchObject({ status: 'idle', rememberedInterface: null });
  });

  it.each([
    { scaleKey: 'usesAlternativeSpeedScale', channelKey: 'speed', expectedValue: 20 },
    { scaleKey: 'usesAlternativeTpsScale', channelKey: 'tps', expectedValue: 40 },
  ])('applies $scaleKey to the running link', async ({ scaleKey, channelKey, expectedValue }) => {
    const { clock, getValue, runtime, sendFrames } = await startLiveConnection();

    await runtime.interfaceRepository.setScale(SERIAL_LOGGER.id, scaleKey, true);
    await clock.advanceTime(0);
    sendFrames({ speed: 80, tps: 80 });

    expect(getValue(channelKey)).toBe(expectedValue);
  });

  it('stores the time at which it stopped being live', async () => {
    const { clock, getState, setInRange } = await startLiveConnection();
    await clock.advanceTime(2_000);

    await setInRange(false);

    expect(getState().rememberedInterface.lastConnectedAt).toBe(Date.parse('2027-01-08T14:20:02Z'));
  });
});
