import { useEffect, useState, type PropsWithChildren } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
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
  const tileDownloader = createTileDownloader({ ...adapters, onSettled: routeCache.updateTileBytes });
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
  const isOnline = useIsOnline();
  const [services] = useState(() => createOfflineServices(adapters));
  const { routeCache, tileDownloader } = services;

  useEffect(() => {
    routeCache.setWritable(true);
    return () => {
      routeCache.setWritable(false);
      tileDownloader.cancelAllDownloads();
    };
  }, [routeCache, tileDownloader]);

  useEffect(() => {
    if (isOnline) tileDownloader.resumeFailedDownloads();
  }, [isOnline, tileDownloader]);

  return <OfflineContext value={services}>{children}</OfflineContext>;
}
