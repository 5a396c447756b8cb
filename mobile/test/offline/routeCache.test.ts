import AsyncStorage from '@react-native-async-storage/async-storage';
import { CACHE_LIMITS, selectRetainedRouteIds } from '../../src/services/offline/eviction';
import { createRouteCache } from '../../src/services/offline/routeCache';
import { getPackId } from '../../src/services/offline/tilePacks';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createRoute } from '../support/fixtures';
import { PNG_BYTES } from '../support/tileReplies';

describe('selectRetainedRouteIds', () => {
  const NO_LIMITS = { routeCount: Infinity, jsonLength: Infinity, tileBytes: Infinity };
  const createEntries = (savedIds = []) =>
    ['newest', 'middle', 'oldest'].map((routeId) => ({
      routeId,
      jsonLength: 1,
      tileBytes: 1,
      isSaved: savedIds.includes(routeId),
    }));

  it.each(['routeCount', 'jsonLength', 'tileBytes'])('evicts the oldest route beyond the %s limit', (limitName) => {
    expect([...selectRetainedRouteIds(createEntries(), { ...NO_LIMITS, [limitName]: 2 })]).toEqual([
      'newest',
      'middle',
    ]);
  });

  it('evicts saved routes last', () => {
    expect([...selectRetainedRouteIds(createEntries(['oldest']), { ...NO_LIMITS, routeCount: 2 })]).toEqual([
      'newest',
      'oldest',
    ]);
  });

  it('retains the route in use even when it exceeds a limit', () => {
    expect([...selectRetainedRouteIds(createEntries(['middle']), { ...NO_LIMITS, tileBytes: 0 })]).toEqual(['newest']);
  });
});

describe('createRouteCache', () => {
  async function createFullCache() {
    const adapters = createFakeAdapters();
    const cache = createRouteCache(adapters);
    const routes = Array.from({ length: CACHE_LIMITS.routeCount }, () => createRoute());
    for (const route of routes) await cache.writeRoute(route);
    return { ...adapters, cache, oldestRoute: routes[0] };
  }

  it('deletes an evicted route with its tiles', async () => {
    const { cache, tileStore, oldestRoute } = await createFullCache();
    await tileStore.writeTile(getPackId(oldestRoute.id, 'v1'), 'preview-1-0-0', PNG_BYTES);

    await cache.writeRoute(createRoute());

    expect(await cache.readRoute(oldestRoute.id)).toBeNull();
    expect(tileStore.listPackIds()).toEqual([]);
  });

  it('retains the oldest route when it is saved', async () => {
    const { cache, oldestRoute } = await createFullCache();
    await cache.writeSavedRoutes([{ ...oldestRoute, savedById: oldestRoute.ownerId, savedByName: 'Test Learner' }]);

    await cache.writeRoute(createRoute());

    expect(await cache.readRoute(oldestRoute.id)).toEqual(oldestRoute);
  });

  it('loses no route when the index is corrupt', async () => {
    const { cache, oldestRoute } = await createFullCache();
    await AsyncStorage.setItem('user/routeIndex', 'corrupt');

    await cache.writeRoute(oldestRoute);

    expect(await cache.listRouteIds()).toHaveLength(CACHE_LIMITS.routeCount);
  });

  it('resolves to false when storage is full', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    expect(await createRouteCache(createFakeAdapters()).writeRoute(createRoute())).toBe(false);
  });

  it('writes nothing once it is not writable', async () => {
    const cache = createRouteCache(createFakeAdapters());
    const write = cache.writeRoute(createRoute());

    cache.setWritable(false);
    await write;

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
