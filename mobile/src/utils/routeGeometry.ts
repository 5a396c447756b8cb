import { createWorldLine, listOfflineTiles } from '@third-exit/core/map';
import memoizeOne from 'memoize-one';

// The map, the panel and the tile downloader all read the route that is open, so these keep their latest result.

export const getWorldLine = memoizeOne(createWorldLine);

export const getOfflineTiles = memoizeOne((geometry: string) => listOfflineTiles(getWorldLine(geometry)));
