import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { SvgMapView } from '../../src/components/map/SvgMapView';
import { createRoute } from '../support/fixtures';
import { layOutMap, openPreview } from '../support/openPreview';
import { createSignedInPhone, pressButton, renderApp } from '../support/renderApp';
import { PENDING_REPLY } from '../support/stubApi';
import { setTileReplies, TILE_ENDPOINT } from '../support/tileReplies';

const route = createRoute();
const queryLayerItems = (testId) => screen.queryAllByTestId(testId, { includeHiddenElements: true });
const getTileUris = () => queryLayerItems('map-tile').map((tile) => tile.props.source.uri);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderSvgMap(configurePhone = (_phone) => {}) {
  const phone = await createSignedInPhone({ routes: [route] });
  configurePhone(phone);
  await renderApp({ ...phone, MapView: SvgMapView });
  await openPreview(route);
  await advanceTime(1000);
  await layOutMap();
  await advanceTime(1000);
  return phone;
}

function getMarkerPosition(label) {
  const [{ translateX }, { translateY }] = getAnimatedStyle(screen.getByLabelText(label)).transform;
  return { x: translateX, y: translateY };
}

async function performGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(1000);
}

beforeEach(() => jest.useFakeTimers());

describe('tiles', () => {
  it('draws a plain line when there are none', async () => {
    await renderSvgMap();
    expect(getTileUris()).toEqual([]);
    expect(queryLayerItems('map-line')).not.toEqual([]);
  });

  it('loads those that are not stored from the server', async () => {
    await renderSvgMap((phone) => {
      setTileReplies(phone);
      phone.api.setReply(TILE_ENDPOINT, PENDING_REPLY);
    });
    expect(getTileUris()[0]).toMatch(/^https:\/\/api\.test\/tiles\/preview\/\d+\/\d+\/\d+\.png\?v=v1$/);
  });

  it('scales up stored tiles at a junction while offline', async () => {
    const phone = await renderSvgMap(setTileReplies);
    await screen.findByText('Available offline');
    await act(async () => phone.network.setOnline(false));

    await pressButton(/^Point 2\./);

    expect(getTileUris().at(-1)).toMatch(/^file:.*preview-16-/);
  });
});

describe('gestures', () => {
  it('moves the markers with a pan', async () => {
    await renderSvgMap();
    const before = getMarkerPosition('Point 1 on the map');

    await performGesture('map-pan', [{ translationX: 0 }, { translationX: 0 }, { translationX: 40, velocityX: 0 }]);

    expect(getMarkerPosition('Point 1 on the map').x).toBeCloseTo(before.x + 40);
  });

  it('returns to the whole route after a pan', async () => {
    await renderSvgMap();
    const before = getMarkerPosition('Point 1 on the map');
    await performGesture('map-pan', [{ translationX: 0 }, { translationX: 0 }, { translationX: 40, velocityX: 0 }]);

    await pressButton('Show whole route');
    await advanceTime(1000);

    expect(getMarkerPosition('Point 1 on the map')).toEqual(before);
  });

  it('omits the markers that would overlap after a pinch', async () => {
    await renderSvgMap();

    await performGesture('map-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 0.05, focalX: 195, focalY: 200 }]);

    expect(screen.getAllByLabelText(/on the map$/)).toHaveLength(1);
  });

  it('selects the point under a tap', async () => {
    await renderSvgMap();

    await performGesture('map-tap', [{ state: State.ACTIVE, ...getMarkerPosition('Point 2 on the map') }]);

    expect(screen.getByRole('button', { name: /^Point 2\./ })).toBeSelected();
  });

  it('selects a point through a screen reader', async () => {
    await renderSvgMap();

    fireEvent(screen.getByLabelText('Point 2 on the map'), 'accessibilityAction');

    expect(screen.getByRole('button', { name: /^Point 2\./ })).toBeSelected();
  });
});

describe('during a simulation', () => {
  async function startSimulation() {
    await renderSvgMap();
    await pressButton('Simulate');
    await advanceTime(30_000);
    await layOutMap();
  }

  it('dims the part driven', async () => {
    await startSimulation();
    expect(queryLayerItems('map-driven-line')).not.toEqual([]);
  });

  it('draws no SVG larger than a cell', async () => {
    await startSimulation();
    expect(new Set(queryLayerItems('map-line-cell').map((cell) => cell.props.width))).toEqual(new Set([258]));
  });
});
