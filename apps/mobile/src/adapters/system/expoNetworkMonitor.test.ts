import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createExpoNetworkMonitor } from './expoNetworkMonitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

function createMonitorFixture(initialState) {
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  const reportError = jest.fn();
  const monitor = createExpoNetworkMonitor(reportError);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  return { monitor, emitState, reportError, waitForInitialState: () => Promise.allSettled([initialState]) };
}

describe('createExpoNetworkMonitor', () => {
  it('is offline after a launch in flight mode', async () => {
    const { monitor, waitForInitialState } = createMonitorFixture(Promise.resolve({ isConnected: false }));

    await waitForInitialState();

    expect(monitor.isOnline()).toBe(false);
  });

  it('prefers an event to the older initial state', async () => {
    const { monitor, emitState, waitForInitialState } = createMonitorFixture(
      Promise.resolve({ isConnected: false }),
    );

    emitState({ isConnected: true });
    await waitForInitialState();

    expect(monitor.isOnline()).toBe(true);
  });

  it('emits on a move between two connected networks', () => {
    const { monitor, emitState } = createMonitorFixture(Promise.resolve({}));
    const listener = jest.fn();
    monitor.subscribeToNetwork(listener);

    emitState({ type: 'WIFI', isConnected: true, isInternetReachable: false });
    emitState({ type: 'CELLULAR', isConnected: true, isInternetReachable: true });

    expect(listener.mock.calls).toEqual([[true], [true]]);
  });

  it('does not emit a repeated state', () => {
    const { monitor, emitState } = createMonitorFixture(Promise.resolve({}));
    const listener = jest.fn();
    monitor.subscribeToNetwork(listener);

    emitState({ type: 'CELLULAR', isConnected: true, isInternetReachable: true });
    emitState({ type: 'CELLULAR', isConnected: true, isInternetReachable: true });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('assumes a connection when the state cannot be read', async () => {
    const error = new Error('Unable to access network information');
    const { monitor, reportError, waitForInitialState } = createMonitorFixture(Promise.reject(error));

    await waitForInitialState();

    expect(monitor.isOnline()).toBe(true);
    expect(reportError).toHaveBeenCalledWith('getNetworkState', error);
  });
});
