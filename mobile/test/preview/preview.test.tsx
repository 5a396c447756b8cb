import { act, screen } from '@testing-library/react-native';
import { getDistanceM, offsetCoordinate } from '@third-exit/core/geo';
import { Dimensions, Linking, Platform } from 'react-native';
import { getMapProps } from '../support/fakes/FakeMapView';
import { CORK, createRoute, createUser } from '../support/fixtures';
import { openPreview } from '../support/openPreview';
import { createSignedInPhone, pressButton, renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';

async function renderPreview({ route = createRoute(), user = createUser(), hasLocation = false } = {}) {
  const phone = await createSignedInPhone({ user, routes: [route] });
  if (hasLocation) phone.location.setAccess('granted');
  await renderApp(phone);
  if (hasLocation) await act(() => jest.advanceTimersByTimeAsync(11_000));
  await openPreview(route);
  return { phone, route, user };
}

const setFontScale = (fontScale) => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

beforeEach(() => {
  jest.useFakeTimers();
  setFontScale(1);
});

describe('the overview', () => {
  it.each(['4.0 km', '9 minutes', '4 points', '1 roundabout', '1 set of lights', '2 right turns'])(
    'shows the figure %s',
    async (figure) => {
      await renderPreview();
      expect(screen.getByLabelText(figure)).toBeOnTheScreen();
    },
  );

  it.each(['Checked by 2 reviewers', 'Roundabouts, right turns', /Not an official test route/, '© OpenStreetMap'])(
    'shows %s',
    async (text) => {
      await renderPreview();
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('lists only the road types that the route uses', async () => {
    await renderPreview();
    expect(screen.getByText('Town roads')).toBeOnTheScreen();
    expect(screen.queryByText('Country roads')).toBeNull();
  });

  it('says that a private route is not reviewed', async () => {
    const user = createUser();
    const route = createRoute({ visibility: 'private', status: 'draft', ownerId: user.id, approvalCount: 0 });
    const phone = await createSignedInPhone({ user, routes: [route] });
    phone.api.setReply('GET /saved-routes', [{ ...route, savedById: user.id, savedByName: user.displayName }]);
    await renderApp(phone);
    await pressButton('Saved routes');

    await openPreview(route);

    expect(screen.getByText('Your own route, not reviewed')).toBeOnTheScreen();
  });

  it('shows the distance to the start when location is on', async () => {
    const { phone } = await renderPreview({ hasLocation: true });
    for (let second = 0; second < 12; second += 1) {
      act(() => phone.location.emitFix(offsetCoordinate(CORK, 180, 2300)));
      await act(() => jest.advanceTimersByTimeAsync(1000));
    }
    expect(screen.getByText('The start is 2.3 km away')).toBeOnTheScreen();
  });

  it("opens the start in the platform's maps app", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderPreview();

    await pressButton('Open in Maps');

    expect(openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?ll=51.9,-8.47&q=Start',
        android: 'geo:51.9,-8.47?q=51.9,-8.47(Start)',
      }),
    );
  });
});

describe('selecting a point', () => {
  it.each([/^Point 2\. At the traffic lights/, 'Point 2 on the map'])(
    'selects the row and the marker through %s',
    async (name) => {
      await renderPreview();

      await pressButton(name);

      expect(screen.getByRole('button', { name: /^Point 2\./ })).toBeSelected();
      expect(screen.getByRole('button', { name: 'Point 2 on the map' })).toBeSelected();
    },
  );

  it('zooms to the junction', async () => {
    const { route } = await renderPreview();

    await pressButton('Point 2 on the map');

    const distancesM = getMapProps().focus.coordinates.map((coordinate) => getDistanceM(coordinate, route.points[1]));
    expect(Math.max(...distancesM)).toBeCloseTo(50, -1);
  });

  it('puts no button text over the map at 200% text size', async () => {
    setFontScale(2);
    await renderPreview();

    await pressButton('Point 1 on the map');

    expect(screen.queryByText('Hear prompt')).toBeNull();
  });

  it.each([1, 2])('speaks the prompt on request at font scale %d', async (fontScale) => {
    setFontScale(fontScale);
    const { phone } = await renderPreview();
    await pressButton('Point 1 on the map');

    await pressButton('Hear prompt');
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(phone.speech.spokenTexts).toEqual(['At the roundabout, turn right, third exit.']);
  });

  it('steps to the next point', async () => {
    await renderPreview();
    await pressButton('Point 1 on the map');

    await pressButton('Next point');

    expect(screen.getByRole('button', { name: 'Point 2 on the map' })).toBeSelected();
  });

  it('fits the whole route again', async () => {
    await renderPreview();
    await pressButton('Point 1 on the map');

    await pressButton('Show whole route');

    expect(getMapProps().focus).toEqual({});
  });
});

describe('the full-screen map', () => {
  it('hides the panel', async () => {
    await renderPreview();
    await pressButton('Full screen map');
    expect(screen.queryByRole('button', { name: 'Start drive' })).toBeNull();
  });

  it('returns to the panel on Back', async () => {
    await renderPreview();
    await pressButton('Full screen map');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Start drive' })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('marks the route as saved', async () => {
    const { phone, route, user } = await renderPreview();
    phone.api.setReply(`PUT /saved-routes/${route.id}`, () =>
      phone.api.setReply('GET /saved-routes', [{ ...route, savedById: user.id, savedByName: user.displayName }]),
    );

    await pressButton('Save');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('button', { name: 'Remove from saved routes' })).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    const { phone } = await renderPreview();
    phone.api.setReply('PUT /saved-routes/*', createErrorReply(503, 'service_unavailable'));

    await pressButton('Save');

    expect(await screen.findByText("Couldn't save this route")).toBeOnTheScreen();
  });
});

describe('a route that does not load', () => {
  async function openFailingRoute(reply) {
    const route = createRoute();
    const phone = await createSignedInPhone({ routes: [route] });
    phone.api.setReply('GET /routes/*', reply);
    await renderApp(phone);
    await pressButton(/^City loop/);
    return { phone, route };
  }

  it('says that a removed route is unavailable', async () => {
    await openFailingRoute(createErrorReply(404, 'not_found'));
    expect(await screen.findByText('This route is no longer available')).toBeOnTheScreen();
  });

  it('loads on retry', async () => {
    const { phone, route } = await openFailingRoute(createErrorReply(503, 'service_unavailable'));
    await screen.findByText("Couldn't load this route");
    phone.api.setReply('GET /routes/*', route);

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: route.title })).toBeOnTheScreen();
  });
});
