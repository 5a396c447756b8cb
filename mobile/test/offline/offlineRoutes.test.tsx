import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createWorldLine, listOfflineTiles } from '@third-exit/core/map';
import { createRoute } from '../support/fixtures';
import { openPreview } from '../support/openPreview';
import { createSignedInPhone, pressButton, renderApp, restartApp } from '../support/renderApp';
import { createErrorReply, PENDING_REPLY } from '../support/stubApi';
import { PNG_BYTES, setTileReplies, TILE_ENDPOINT } from '../support/tileReplies';

const route = createRoute();
const tileCount = listOfflineTiles(createWorldLine(route.geometry)).length;

async function viewRoute(tileReply?) {
  const phone = await createSignedInPhone({ routes: [route, createRoute({ title: 'Harbour loop' })] });
  setTileReplies(phone);
  if (tileReply) phone.api.setReply(TILE_ENDPOINT, tileReply);
  await renderApp(phone);
  await openPreview(route);
  return phone;
}

async function viewRouteAndRestartOffline(changeStorage = async () => {}) {
  const phone = await viewRoute();
  await screen.findByText('Available offline');
  await act(async () => phone.network.setOnline(false));
  await changeStorage();
  await restartApp(phone);
  return phone;
}

/** Returns a reply that serves `successCount` tiles and then uses `laterReply`. */
function createInterruptedReply(successCount, laterReply) {
  let requestCount = 0;
  return () => ((requestCount += 1) <= successCount ? new Response(PNG_BYTES) : laterReply());
}

const countStoredTiles = ({ tileStore }) => tileStore.listPackIds().flatMap(tileStore.listTileKeys).length;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());

describe('after a restart in airplane mode', () => {
  it('runs the simulation of a viewed route and plays its prompts (acceptance check 10)', async () => {
    const phone = await viewRouteAndRestartOffline();
    await openPreview(route);

    await pressButton('Simulate');
    await advanceTime(120_000);

    expect(phone.speech.spokenTexts).toContainEqual(expect.stringMatching(/roundabout, turn right, third exit/));
  });

  it('starts a drive on a viewed route', async () => {
    const phone = await viewRouteAndRestartOffline();
    await openPreview(route);

    await pressButton('Start drive');
    await advanceTime(1000);

    expect(phone.location.isTracking()).toBe(true);
  });

  it('lists only the viewed routes on Home, under a banner', async () => {
    await viewRouteAndRestartOffline();

    expect(await screen.findByText('City loop')).toBeOnTheScreen();
    expect(screen.queryByText('Harbour loop')).toBeNull();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  it('still reports the route as available offline', async () => {
    await viewRouteAndRestartOffline();
    await openPreview(route);
    expect(screen.getByText('Available offline')).toBeOnTheScreen();
  });

  it.each([
    ['truncated JSON', '{"version":1,"val'],
    ['a geometry with no vertices', JSON.stringify({ version: 1, value: { ...route, geometry: '' } })],
  ])('drops an entry with %s', async (_description, text) => {
    const storageKey = `user/route/${route.id}`;
    await viewRouteAndRestartOffline(() => AsyncStorage.setItem(storageKey, text));

    await pressButton(/^City loop/);

    expect(await screen.findByText("Couldn't load this route")).toBeOnTheScreen();
    expect(await AsyncStorage.getItem(storageKey)).toBeNull();
  });
});

describe('a stored route', () => {
  it('opens without waiting for a slow server', async () => {
    const phone = await viewRoute();
    phone.api.setReply('GET /routes', PENDING_REPLY);
    phone.api.setReply('GET /routes/*', PENDING_REPLY);
    await restartApp(phone);

    await openPreview(route);

    expect(screen.getByLabelText('4.0 km')).toBeOnTheScreen();
  });

  it('is reported as available offline while the server is slow', async () => {
    const phone = await viewRoute();
    await screen.findByText('Available offline');
    phone.api.setReply('GET /tiles/metadata', PENDING_REPLY);
    await restartApp(phone);

    await openPreview(route);

    expect(screen.getByText('Available offline')).toBeOnTheScreen();
  });

  it('is not reported as available offline once its tiles are evicted', async () => {
    const phone = await viewRoute();
    await screen.findByText('Available offline');
    await pressButton('Back');
    await phone.tileStore.clear();
    await act(async () => phone.network.setOnline(false));

    await openPreview(route);

    expect(screen.getByText(/The map will finish saving when you reconnect/)).toBeOnTheScreen();
  });

  it('is removed with its tiles once the server no longer has it', async () => {
    const phone = await viewRoute();
    await screen.findByText('Available offline');
    phone.api.setReply('GET /routes/*', createErrorReply(404, 'not_found'));
    await restartApp(phone);

    await pressButton(/^City loop/);
    await screen.findByText('This route is no longer available');

    expect(await AsyncStorage.getItem(`user/route/${route.id}`)).toBeNull();
    expect(phone.tileStore.listPackIds()).toEqual([]);
  });
});

describe('the tile download', () => {
  it('shows its progress', async () => {
    await viewRoute(createInterruptedReply(10, PENDING_REPLY));
    expect(await screen.findByText(`Saving for offline use, ${Math.floor((10 / tileCount) * 100)}%`)).toBeOnTheScreen();
  });

  it.each([
    ['an error status', () => new Response(PNG_BYTES, { status: 500 })],
    ['an HTML page with status 200', () => new Response('<html>Sign in to Wi-Fi</html>')],
    ['a truncated image', () => new Response(PNG_BYTES.slice(0, 30))],
  ])('does not store %s as a tile', async (_description, reply) => {
    const phone = await viewRoute(reply);
    await screen.findByText("The map didn't finish saving.");
    expect(countStoredTiles(phone)).toBe(0);
  });

  it('requests only the missing tiles on retry', async () => {
    const phone = await viewRoute(createInterruptedReply(20, createErrorReply(503, 'service_unavailable')));
    await screen.findByText("The map didn't finish saving.");
    const expectedRequestCount = phone.api.getRequests(TILE_ENDPOINT).length + tileCount - countStoredTiles(phone);
    setTileReplies(phone);

    await pressButton('Try again');
    await screen.findByText('Available offline');

    expect(phone.api.getRequests(TILE_ENDPOINT)).toHaveLength(expectedRequestCount);
  });

  it('resumes on reconnection after Preview is closed', async () => {
    const phone = await viewRoute(
      createInterruptedReply(20, () => Promise.reject(new TypeError('Network request failed'))),
    );
    await screen.findByText("The map didn't finish saving.");
    await act(async () => phone.network.setOnline(false));
    await pressButton('Back');
    setTileReplies(phone);

    await act(async () => phone.network.setOnline(true));

    await waitFor(() => expect(countStoredTiles(phone)).toBe(tileCount));
  });

  it('resumes after a restart without the route being opened', async () => {
    const phone = await viewRoute(createInterruptedReply(20, PENDING_REPLY));
    await waitFor(() => expect(countStoredTiles(phone)).toBe(20));
    setTileReplies(phone);

    await restartApp(phone);

    await waitFor(() => expect(countStoredTiles(phone)).toBe(tileCount));
  });

  it('keeps a complete pack after a new map import until the route is opened', async () => {
    const phone = await viewRoute();
    await screen.findByText('Available offline');
    setTileReplies(phone, 'v2');

    await restartApp(phone);
    await advanceTime(1000);

    expect(phone.tileStore.listPackIds()).toEqual([`${route.id}_v1`]);
  });

  it('replaces the tiles after a new map import', async () => {
    const phone = await viewRoute();
    await screen.findByText('Available offline');
    setTileReplies(phone, 'v2');
    await restartApp(phone);

    await openPreview(route);

    await waitFor(() => expect(phone.tileStore.listPackIds()).toEqual([`${route.id}_v2`]));
  });

  it('stores nothing that arrives after the signed-in screens unmount', async () => {
    const phone = await viewRoute(
      () => new Promise((resolve) => setTimeout(() => resolve(new Response(PNG_BYTES)), 5000)),
    );
    await waitFor(() => expect(phone.api.getRequests(TILE_ENDPOINT)).not.toEqual([]));

    screen.unmount();
    await advanceTime(10_000);

    expect(countStoredTiles(phone)).toBe(0);
  });
});
