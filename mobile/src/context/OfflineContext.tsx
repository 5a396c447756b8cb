import { useEffect, useState, type PropsWithChildren } from 'react';
import { useMapVersion } from '../hooks/queries/useMapVersion';
import { useAdapters, type PlatformAdapters } from '../platform/adapters';
import { createRouteCache, type RouteCache } from '../services/offline/routeCache';
import { createTileDownloader, type TileDownloader } from '../services/offline/tileDownloader';
import { createRequiredContext } from '../utils/createRequiredContext';

interface OfflineServices {
  routeCache: RouteCache;
  tileDownloader: TileDownloader;
  /** Removes a route that no longer exists, with its tiles. */
  removeRoute(routeId: string): Promise<void>;
}

const [OfflineContext, useOfflineServices] = createRequiredContext<OfflineServices>('OfflineContext');
export { useOfflineServices };

function createOfflineServices(adapters: PlatformAdapters): OfflineServices {
  const routeCache = createRouteCache(adapters);
  const tileDownloader = createTileDownloader({ ...adapters, onSettled: routeCache.recordDownload });
  return {
    routeCache,
    tileDownloader,
    async removeRoute(routeId) {
      tileDownloader.cancelDownload(routeId);
      await routeCache.removeRoute(routeId);
    },
  };
}

/** Provides the route cache and the tile downloader for one sign-in, so a download outlasts the screen that starts it. */
export function OfflineProvider({ children }: PropsWithChildren) {
  const adapters = useAdapters();
  const mapVersion = useMapVersion();
  const [services] = useState(() => createOfflineServices(adapters));
  const { routeCache, tileDownloader } = services;

  useEffect(() => {
    routeCache.setWritable(true);
    return () => {
      routeCache.setWritable(false);
      tileDownloader.cancelAllDownloads();
    };
  }, [routeCache, tileDownloader]);

  // The version becomes known at launch, and again whenever the server is reachable after an outage.
  useEffect(() => {
    if (!mapVersion) return;
    let isCurrent = true;
    void routeCache.listPendingRoutes().then((routes) => {
      if (isCurrent) routes?.forEach((route) => tileDownloader.startDownload(route, mapVersion));
    });
    return () => {
      isCurrent = false;
    };
  }, [mapVersion, routeCache, tileDownloader]);

  return <OfflineContext value={services}>{children}</OfflineContext>;
}
