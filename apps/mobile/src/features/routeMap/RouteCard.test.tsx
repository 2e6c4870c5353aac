import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createRouteMapProps } from '../../../test/data/routeMapProps';
import { startTestRuntime } from '../../../test/runtime/startTestRuntime';
import { AppProviders } from '../../runtime/AppProviders';
import { RouteCard } from './RouteCard';

const { route, markerCoordinate } = createRouteMapProps();

async function renderRouteCard(RouteMap = () => <Text>Native map</Text>) {
  const { services, runtime } = await startTestRuntime();
  const onSelectSample = jest.fn();
  render(
    <AppProviders services={{ ...services, RouteMap }} runtime={runtime}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <RouteCard route={route} markerCoordinate={markerCoordinate} onSelectSample={onSelectSample} />
      </SafeAreaInsetsContext>
    </AppProviders>,
  );
  return { services, onSelectSample };
}

const emitMapEvent = (eventName: string, ...data: unknown[]) =>
  fireEvent(screen.getByText('Native map'), eventName, ...data);

function expectCoordinatesInsteadOfMap() {
  expect(screen.getByText('50.25000, 8.50000')).toBeOnTheScreen();
  expect(screen.queryByText('Native map')).not.toBeOnTheScreen();
}

describe('RouteCard', () => {
  it('selects the sample nearest to a tap on the map', async () => {
    const { onSelectSample } = await renderRouteCard();

    emitMapEvent('pressCoordinate', { lat: 50.75, lon: 9.5 });

    expect(onSelectSample).toHaveBeenCalledWith(105);
  });

  it('keeps a map that became ready', async () => {
    const { services } = await renderRouteCard();

    emitMapEvent('ready');
    await act(() => services.clock.advanceTime(8_000));

    expect(screen.getByText('Native map')).toBeOnTheScreen();
  });

  it('lists coordinates when the map is not ready after 8 s', async () => {
    const { services } = await renderRouteCard();

    await act(() => services.clock.advanceTime(8_000));

    expectCoordinatesInsteadOfMap();
  });

  it('lists coordinates while the phone is offline', async () => {
    const { services } = await renderRouteCard();

    act(() => services.networkMonitor.setOnline(false));

    expectCoordinatesInsteadOfMap();
  });

  it('lists coordinates when the map throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();

    await renderRouteCard(() => {
      throw new Error('The native map view is missing');
    });

    consoleError.mockRestore();
    expectCoordinatesInsteadOfMap();
  });

  it('selects a sample from the full list after a load error', async () => {
    const { onSelectSample } = await renderRouteCard();
    emitMapEvent('loadError');

    fireEvent.press(screen.getByText('All coordinates'));
    fireEvent.press(await screen.findByText('0:11'));

    expect(onSelectSample).toHaveBeenCalledWith(110);
  });

  it('tries the map again on request', async () => {
    await renderRouteCard();
    emitMapEvent('loadError');

    fireEvent.press(screen.getByText('All coordinates'));
    fireEvent.press(await screen.findByText('Try again'));

    expect(screen.queryByText('Map unavailable')).not.toBeOnTheScreen();
  });
});
