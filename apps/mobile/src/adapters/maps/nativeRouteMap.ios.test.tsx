import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { createRouteMapProps } from '../../../test/data/routeMapProps';
import { createNativeRouteMap } from './nativeRouteMap.ios';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const MapKitRouteMap = createNativeRouteMap({ dark: '', light: '' });

describe('the MapKit route map', () => {
  it('opens centred on the route and leaves gestures to the page', () => {
    render(<MapKitRouteMap {...createRouteMapProps()} />);

    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      initialRegion: { latitude: 50.5, longitude: 9, latitudeDelta: 1.4, longitudeDelta: 2.8 },
      scrollEnabled: false,
      zoomEnabled: false,
    });
  });

  it('draws one polyline per segment with one colour per coordinate', () => {
    render(<MapKitRouteMap {...createRouteMapProps()} />);

    expect(screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props.strokeColors)).toEqual([
      ['#1F57FF', '#1F57FF'],
      ['#A0F6F2', '#A0F6F2'],
    ]);
  });

  it.each([
    { markerCoordinate: { lat: 50.1, lon: 8.2 }, expected: [{ latitude: 50.1, longitude: 8.2 }] },
    { markerCoordinate: null, expected: [] },
  ])('shows $expected.length markers for $markerCoordinate', ({ markerCoordinate, expected }) => {
    render(<MapKitRouteMap {...createRouteMapProps({ markerCoordinate })} />);

    expect(screen.UNSAFE_queryAllByType(Marker).map(({ props }) => props.coordinate)).toEqual(expected);
  });

  it('reports a tapped coordinate', () => {
    const props = createRouteMapProps();
    render(<MapKitRouteMap {...props} />);

    fireEvent.press(screen.root, { nativeEvent: { coordinate: { latitude: 50.2, longitude: 8.4 } } });

    expect(props.onPressCoordinate).toHaveBeenCalledWith({ lat: 50.2, lon: 8.4 });
  });

  it('is ready on onMapReady', () => {
    const props = createRouteMapProps();
    render(<MapKitRouteMap {...props} />);

    fireEvent(screen.root, 'mapReady');

    expect(props.onReady).toHaveBeenCalledTimes(1);
  });
});
