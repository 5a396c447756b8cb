import {
  idSchema,
  routeSchema,
  routeSummarySchema,
  savedRouteSchema,
  townIdSchema,
  type Route,
  type RouteSummary,
  type SavedRoute,
} from '@third-exit/core/api';
import { z } from 'zod';
import type { PlatformAdapters } from '../../platform/adapters';
import { getWorldLine } from '../../utils/routeGeometry';
import { createStoredValue, getStoredKeys, type StoredValue } from '../storage/storedValue';
import { selectRetainedRouteIds } from './eviction';
import { getPackRouteId, listRoutePackIds } from './tilePacks';

const ROUTE_KEY_PREFIX = 'route/';
/** Keeps a list well below the 2 MB that Android can read as one value. */
const MAX_STORED_LIST_LENGTH = 300;

function createUserValue<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  return createStoredValue({ scope: 'user', key, version: 1, schema });
}

function isDrawable({ geometry }: Route): boolean {
  try {
    getWorldLine(geometry);
    return true;
  } catch {
    return false;
  }
}

const drawableRouteSchema = routeSchema.refine(isDrawable);
const indexEntrySchema = z.object({
  routeId: idSchema,
  jsonLength: z.int(),
  tileBytes: z.int(),
  isDownloadPending: z.boolean(),
});
type IndexEntry = z.infer<typeof indexEntrySchema>;

/** Ordered from the most recently viewed route. */
const storedIndex = createUserValue('routeIndex', indexEntrySchema.array());
const storedSavedRoutes = createUserValue('savedRoutes', savedRouteSchema.array());
const storedTownRoutes = createUserValue(
  'townRoutes',
  z.object({ townId: townIdSchema, routes: routeSummarySchema.array() }),
);
const getStoredRoute = (routeId: string) => createUserValue(`${ROUTE_KEY_PREFIX}${routeId}`, drawableRouteSchema);

export type RouteCache = ReturnType<typeof createRouteCache>;

/** Stores viewed routes, one per key, and the lists that lead to them. A storage failure is reported, never thrown. */
export function createRouteCache({ tileStore, crashReporter }: Pick<PlatformAdapters, 'tileStore' | 'crashReporter'>) {
  let isWritable = true;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function reportFailure(error: unknown): null {
    crashReporter.recordError(error);
    return null;
  }

  /** Runs writes in sequence, because each reads and rewrites the index. Resolves to true when `write` succeeded. */
  function enqueueWrite(write: () => Promise<unknown>): Promise<boolean> {
    const result = lastWrite.then(async () => (await write().catch(reportFailure)) !== null && isWritable);
    lastWrite = result;
    return result;
  }

  async function listRouteIds(): Promise<string[]> {
    const keys = await getStoredKeys('user', ROUTE_KEY_PREFIX);
    return keys.map((key) => key.slice(ROUTE_KEY_PREFIX.length));
  }

  async function readIndex(): Promise<IndexEntry[]> {
    const entries = (await storedIndex.read()) ?? [];
    const routeIds = await listRouteIds();
    // A route is missing from the index after a crash between two writes, or when the index was corrupt.
    for (const routeId of routeIds.filter((id) => !entries.some((entry) => entry.routeId === id))) {
      const route = await getStoredRoute(routeId).read();
      if (route) entries.push(createIndexEntry(route));
    }
    return entries.filter(({ routeId }) => routeIds.includes(routeId));
  }

  /** Returns the routes whose download has not completed, from the least recently viewed. */
  async function listPendingRoutes(): Promise<Route[]> {
    await lastWrite;
    const entries = (await readIndex()).filter(({ isDownloadPending }) => isDownloadPending).reverse();
    const routes = await Promise.all(entries.map(({ routeId }) => getStoredRoute(routeId).read()));
    return routes.filter((route) => route !== null);
  }

  function getTileBytes(routeId: string): number {
    return listRoutePackIds(tileStore, routeId).reduce((sum, packId) => sum + tileStore.getPackSizeBytes(packId), 0);
  }

  function createIndexEntry(route: Route): IndexEntry {
    return {
      routeId: route.id,
      jsonLength: JSON.stringify(route).length,
      tileBytes: getTileBytes(route.id),
      isDownloadPending: true,
    };
  }

  /** Writes the entries that fit the limits as the index, and deletes every other route and tile pack. */
  async function retainEntries(entries: IndexEntry[]): Promise<void> {
    const savedIds = new Set((await storedSavedRoutes.read())?.map(({ id }) => id));
    const retainedIds = selectRetainedRouteIds(
      entries.map((entry) => ({ ...entry, isSaved: savedIds.has(entry.routeId) })),
    );
    const evictedRouteIds = (await listRouteIds()).filter((routeId) => !retainedIds.has(routeId));
    const evictedPackIds = tileStore.listPackIds().filter((packId) => !retainedIds.has(getPackRouteId(packId)));
    await Promise.all(evictedRouteIds.map((routeId) => getStoredRoute(routeId).remove()));
    await Promise.all(evictedPackIds.map(tileStore.deletePack));
    await writeValue(
      storedIndex,
      entries.filter(({ routeId }) => retainedIds.has(routeId)),
    );
  }

  async function writeValue<Value>(storedValue: StoredValue<Value>, value: Value): Promise<void> {
    if (isWritable) await storedValue.write(value);
  }

  return {
    /** Writes are disabled at sign-out, so that a late response leaves nothing for the next user. */
    setWritable(value: boolean): void {
      isWritable = value;
    },

    listRouteIds,
    readRoute: (routeId: string) => getStoredRoute(routeId).read().catch(reportFailure),
    writeRoute: (route: Route) =>
      enqueueWrite(async () => {
        const otherEntries = (await readIndex()).filter(({ routeId }) => routeId !== route.id);
        await retainEntries([createIndexEntry(route), ...otherEntries]);
        await writeValue(getStoredRoute(route.id), route);
      }),
    removeRoute: (removedId: string) =>
      enqueueWrite(async () => retainEntries((await readIndex()).filter(({ routeId }) => routeId !== removedId))),
    /** Measures a route's tiles after a download, and evicts other routes when they no longer fit. */
    recordDownload: (routeId: string, isComplete: boolean) =>
      enqueueWrite(async () => {
        const entries = await readIndex();
        const changes = { tileBytes: getTileBytes(routeId), isDownloadPending: !isComplete };
        await retainEntries(entries.map((entry) => (entry.routeId === routeId ? { ...entry, ...changes } : entry)));
      }),
    listPendingRoutes: () => listPendingRoutes().catch(reportFailure),

    readSavedRoutes: () => storedSavedRoutes.read().catch(reportFailure),
    writeSavedRoutes: (routes: SavedRoute[]) =>
      enqueueWrite(() => writeValue(storedSavedRoutes, routes.slice(0, MAX_STORED_LIST_LENGTH))),

    async readTownRoutes(townId: string): Promise<RouteSummary[] | null> {
      const list = await storedTownRoutes.read().catch(reportFailure);
      return list?.townId === townId ? list.routes : null;
    },
    writeTownRoutes: (townId: string, routes: RouteSummary[]) =>
      enqueueWrite(() => writeValue(storedTownRoutes, { townId, routes: routes.slice(0, MAX_STORED_LIST_LENGTH) })),
  };
}
