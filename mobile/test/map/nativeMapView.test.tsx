import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDistanceM } from '@third-exit/core/geo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { NativeMapView } from '../../src/platform/native/NativeMapView';
import { createRoute } from '../support/fixtures';
import { layOutMap, openPreview } from '../support/openPreview';
import { createSignedInPhone, pressButton, renderApp } from '../support/renderApp';
import { setTileReplies } from '../support/tileReplies';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createHost = (testID) => (props) => createElement('View', { ...props, testID });
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createHost('native-map')(props);
  }
  return {
    __esModule: true,
    default: MapView,
    UrlTile: createHost('url-tile'),
    Polyline: createHost('polyline'),
    Marker: createHost('marker'),
  };
});

const route = createRoute();
const isIos = Platform.OS === 'ios';
const getMap = () => screen.getByTestId('native-map');

async function renderNativeMap({ hasGoogleMapsKey = true } = {}) {
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  const phone = await createSignedInPhone({ routes: [route] });
  setTileReplies(phone);
  await renderApp({ ...phone, MapView: NativeMapView });
  await openPreview(route);
  await screen.findByText('Available offline');
  await layOutMap();
  return phone;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
});

describe('on react-native-maps', () => {
  it('shows our versioned tiles in place of the base map', async () => {
    await renderNativeMap();

    expect(getMap()).toHaveProp('mapType', isIos ? 'standard' : 'none');
    expect(screen.getByTestId('url-tile').props).toMatchObject({
      urlTemplate: 'https://api.test/tiles/preview/{z}/{x}/{y}.png?v=v1',
      tileSize: 512,
      shouldReplaceMapContent: true,
    });
  });

  it("does not use the library's tile cache", async () => {
    await renderNativeMap();
    expect(screen.getByTestId('url-tile')).not.toHaveProp('tileCachePath');
  });

  it('opens on a region that contains the whole route', async () => {
    await renderNativeMap();
    const { latitude, longitude, latitudeDelta, longitudeDelta } = getMap().props.initialRegion;

    const outside = route.points.filter(
      ({ lat, lon }) => Math.abs(lat - latitude) > latitudeDelta / 2 || Math.abs(lon - longitude) > longitudeDelta / 2,
    );

    expect(outside).toEqual([]);
  });

  it('moves to a point whose marker was pressed before the map was ready', async () => {
    await renderNativeMap();

    fireEvent.press(screen.getByLabelText('Point 2 on the map'));
    fireEvent(getMap(), 'mapReady');

    const [{ latitude, longitude }] = mockAnimateToRegion.mock.lastCall;
    expect(getDistanceM({ lat: latitude, lon: longitude }, route.points[1])).toBeLessThan(50);
  });

  it('selects a point when the map is pressed beside its marker', async () => {
    await renderNativeMap();
    const { lat, lon } = route.points[1];

    fireEvent.press(getMap(), { nativeEvent: { coordinate: { latitude: lat + 0.0004, longitude: lon } } });

    expect(screen.getByRole('button', { name: /^Point 2\./ })).toBeSelected();
  });

  it('omits the markers that would overlap after a zoom out', async () => {
    await renderNativeMap();

    fireEvent(getMap(), 'regionChangeComplete', {
      ...getMap().props.initialRegion,
      latitudeDelta: 1,
      longitudeDelta: 1,
    });

    expect(screen.getAllByLabelText(/on the map$/)).toHaveLength(1);
  });

  it('opens without an animation', async () => {
    await renderNativeMap();
    fireEvent(getMap(), 'mapReady');
    expect(mockAnimateToRegion.mock.calls).toEqual([[getMap().props.initialRegion, 0]]);
  });

  it('starts no animation to the region that it already shows', async () => {
    await renderNativeMap();
    fireEvent(getMap(), 'mapReady');
    await pressButton(/^Point 1\./);
    mockAnimateToRegion.mockClear();

    await pressButton(/^Point 1\./);

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('does not offer the whole route while it shows the whole route', async () => {
    await renderNativeMap();
    fireEvent(getMap(), 'regionChangeComplete', getMap().props.initialRegion);
    expect(screen.queryByRole('button', { name: 'Show whole route' })).toBeNull();
  });

  it('returns to the whole route after a pan', async () => {
    await renderNativeMap();
    const { initialRegion } = getMap().props;
    fireEvent(getMap(), 'mapReady');
    fireEvent(getMap(), 'regionChangeComplete', { ...initialRegion, longitude: initialRegion.longitude + 0.01 });

    await pressButton('Show whole route');

    expect(mockAnimateToRegion.mock.lastCall[0]).toEqual(initialRegion);
  });

  it('keeps UrlTile mounted while the selection changes', async () => {
    await renderNativeMap();
    const urlTile = screen.getByTestId('url-tile');

    await pressButton(/^Point 1\./);

    expect(urlTile).toBeOnTheScreen();
  });
});

describe('the choice of view', () => {
  it('uses react-native-maps without a Google Maps key only on iOS', async () => {
    await renderNativeMap({ hasGoogleMapsKey: false });
    expect(screen.queryByTestId('native-map') !== null).toBe(isIos);
  });

  it('draws stored tiles in the SVG view when the network is lost', async () => {
    const phone = await renderNativeMap();

    await act(async () => phone.network.setOnline(false));
    await layOutMap();

    expect(screen.queryByTestId('native-map')).toBeNull();
    expect(screen.getAllByTestId('map-tile', { includeHiddenElements: true })[0].props.source.uri).toMatch(/^file:/);
  });

  it('follows the car in the SVG view', async () => {
    await renderNativeMap();

    await pressButton('Simulate');
    await act(() => jest.advanceTimersByTimeAsync(2000));
    await layOutMap();

    expect(screen.getByTestId('map-car')).toBeOnTheScreen();
  });
});
