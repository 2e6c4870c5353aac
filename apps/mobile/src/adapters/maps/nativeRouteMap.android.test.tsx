import { Camera } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createRouteMapProps } from '../../../test/data/routeMapProps';
import { createNativeRouteMap } from './nativeRouteMap.android';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));

const MapLibreRouteMap = createNativeRouteMap({
  dark: 'https://maps.example/dark',
  light: 'https://maps.example/light',
});

function renderMap() {
  const props = createRouteMapProps();
  render(<MapLibreRouteMap {...props} />);
  return props;
}

const getSourceData = (id: string) => screen.UNSAFE_getByProps({ id }).props.data;

describe('the MapLibre route map', () => {
  it('loads the style of the theme and leaves gestures to the page', () => {
    renderMap();

    expect(screen.root.props).toMatchObject({
      mapStyle: 'https://maps.example/dark',
      dragPan: false,
      touchZoom: false,
    });
  });

  it('passes every position with the longitude first', () => {
    renderMap();

    expect(screen.UNSAFE_getByType(Camera).props.initialViewState.bounds).toEqual([8, 50, 10, 51]);
    expect(getSourceData('drive-route').features[0].geometry.coordinates[1]).toEqual([8.5, 50.25]);
    expect(getSourceData('drive-marker').coordinates).toEqual([8.2, 50.1]);
  });

  it('does not rebuild the route when the marker moves', () => {
    const props = renderMap();
    const routeData = getSourceData('drive-route');

    screen.rerender(<MapLibreRouteMap {...props} markerCoordinate={{ lat: 51, lon: 10 }} />);

    expect(getSourceData('drive-route')).toBe(routeData);
  });

  it('reports a tapped coordinate', () => {
    const { onPressCoordinate } = renderMap();

    fireEvent.press(screen.root, { nativeEvent: { lngLat: [8.4, 50.2] } });

    expect(onPressCoordinate).toHaveBeenCalledWith({ lat: 50.2, lon: 8.4 });
  });

  it.each([
    ['didFinishLoadingStyle', 'onReady'],
    ['didFailLoadingMap', 'onLoadError'],
  ] as const)('turns the event %s into %s', (eventName, callbackName) => {
    const props = renderMap();

    fireEvent(screen.root, eventName);

    expect(props[callbackName]).toHaveBeenCalledTimes(1);
  });
});
