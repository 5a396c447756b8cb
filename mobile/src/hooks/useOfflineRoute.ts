import type { Route } from '@third-exit/core/api';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useOfflineServices } from '../context/OfflineContext';
import { useAdapters } from '../platform/adapters';
import { hasCompletePack } from '../services/offline/tilePacks';
import { useMapVersion } from './queries/useMapVersion';
import { useSavedRoutes } from './queries/useSavedRoutes';

export type OfflineStatus =
  | { state: 'downloading'; fraction: number }
  /** `paused` and `failed` mean that the route is stored without all of its tiles. */
  | { state: 'available' | 'paused' | 'failed' | 'not_stored' };

/** Stores `route` and downloads the tiles along it. The download continues after the caller unmounts. */
export function useOfflineRoute(route: Route): { status: OfflineStatus; retryDownload(): void } {
  const { tileStore } = useAdapters();
  const { routeCache, tileDownloader } = useOfflineServices();
  const mapVersion = useMapVersion();
  // Eviction reads the stored list of saved routes, which this query keeps current.
  useSavedRoutes();
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const download = useSyncExternalStore(tileDownloader.subscribe, () => tileDownloader.getStatus(route.id));

  useEffect(() => {
    void routeCache.writeRoute(route).then((isStored) => {
      setHasWriteFailed(!isStored);
      if (isStored && mapVersion) tileDownloader.startDownload(route, mapVersion);
    });
  }, [route, mapVersion, attemptCount, routeCache, tileDownloader]);

  function getStatus(): OfflineStatus {
    if (hasWriteFailed) return { state: 'not_stored' };
    const isDownloading = download?.state === 'downloading';
    // The store decides, because the tiles of a completed download may have been evicted since.
    if (!isDownloading && hasCompletePack(tileStore, route)) return { state: 'available' };
    if (mapVersion === null) return { state: 'paused' };
    if (download?.state === 'failed') return { state: 'failed' };
    return { state: 'downloading', fraction: isDownloading ? download.fraction : 0 };
  }

  return { status: getStatus(), retryDownload: () => setAttemptCount(attemptCount + 1) };
}
