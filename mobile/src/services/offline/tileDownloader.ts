import type { Route } from '@third-exit/core/api';
import { getTileKey, type StyledTile } from '@third-exit/core/map';
import type { PlatformAdapters } from '../../platform/adapters';
import { createChangeNotifier } from '../../utils/createChangeNotifier';
import { getOfflineTiles } from '../../utils/routeGeometry';
import { fetchTile } from './fetchTile';
import { getPackId, getTileUrl, listRoutePackIds } from './tilePacks';

/** iOS opens 4 connections to a host and Android 5, so this leaves one for API requests. */
const WORKER_COUNT = 3;

interface DownloadStatus {
  state: 'downloading' | 'complete' | 'failed';
  /** The share of the route's tiles that is stored, from 0 to 1. */
  fraction: number;
}

type DownloadRoute = Pick<Route, 'id' | 'geometry'>;

interface Download {
  route: DownloadRoute;
  mapVersion: string;
  queuedTiles: StyledTile[];
  tileCount: number;
  storedCount: number;
  status: DownloadStatus;
}

interface TileDownloaderOptions extends Pick<PlatformAdapters, 'apiUrl' | 'fetch' | 'tileStore'> {
  /** Called when a download has completed or failed, so that the size of its pack is final. */
  onSettled(routeId: string, isComplete: boolean): void;
}

export type TileDownloader = ReturnType<typeof createTileDownloader>;

/** Downloads the tiles along routes, most recently requested first. Stored tiles are skipped, so a download resumes. */
export function createTileDownloader({ apiUrl, fetch, tileStore, onSettled }: TileDownloaderOptions) {
  let downloads: Download[] = [];
  let activeWorkerCount = 0;
  const { subscribe, notifyListeners } = createChangeNotifier();

  function setState(download: Download, state: DownloadStatus['state']): void {
    download.status = { state, fraction: download.storedCount / download.tileCount };
    notifyListeners();
  }

  function isActive(download: Download): boolean {
    return downloads.includes(download) && download.status.state === 'downloading';
  }

  async function downloadTile(download: Download, tile: StyledTile): Promise<void> {
    const packId = getPackId(download.route.id, download.mapVersion);
    const bytes = await fetchTile(fetch, getTileUrl(apiUrl, download.mapVersion, tile));
    if (!isActive(download)) return;
    await tileStore.writeTile(packId, getTileKey(tile), bytes);
    download.storedCount += 1;
    if (download.storedCount < download.tileCount) return setState(download, download.status.state);

    const outdatedPackIds = listRoutePackIds(tileStore, download.route.id).filter((otherId) => otherId !== packId);
    await Promise.all(outdatedPackIds.map(tileStore.deletePack));
    settleDownload(download, 'complete');
  }

  function settleDownload(download: Download, state: 'complete' | 'failed'): void {
    if (!isActive(download)) return;
    setState(download, state);
    onSettled(download.route.id, state === 'complete');
  }

  function startWorkers(): void {
    while (activeWorkerCount < WORKER_COUNT) {
      const download = downloads.find((candidate) => isActive(candidate) && candidate.queuedTiles.length > 0);
      if (!download) return;
      activeWorkerCount += 1;
      downloadTile(download, download.queuedTiles.shift()!)
        .catch(() => settleDownload(download, 'failed'))
        .finally(() => {
          activeWorkerCount -= 1;
          startWorkers();
        });
    }
  }

  function cancelDownload(routeId: string): void {
    downloads = downloads.filter(({ route }) => route.id !== routeId);
  }

  function startDownload(route: DownloadRoute, mapVersion: string): void {
    const tiles = getOfflineTiles(route.geometry);
    const storedKeys = new Set(tileStore.listTileKeys(getPackId(route.id, mapVersion)));
    const queuedTiles = tiles.filter((tile) => !storedKeys.has(getTileKey(tile)));
    const download: Download = {
      route,
      mapVersion,
      queuedTiles,
      tileCount: tiles.length,
      storedCount: tiles.length - queuedTiles.length,
      status: { state: 'downloading', fraction: 0 },
    };
    cancelDownload(route.id);
    downloads.unshift(download);
    if (queuedTiles.length === 0) return settleDownload(download, 'complete');
    setState(download, 'downloading');
    startWorkers();
  }

  return {
    startDownload,
    cancelDownload,
    cancelAllDownloads(): void {
      downloads = [];
    },
    getStatus(routeId: string): DownloadStatus | null {
      return downloads.find(({ route }) => route.id === routeId)?.status ?? null;
    },
    subscribe,
  };
}
