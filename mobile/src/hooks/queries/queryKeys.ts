import type { Coordinate } from '@third-exit/core/geo';

/** Each sign-in has its own query client, so no key names the user. */
export const queryKeys = {
  user: ['user'],
  biometricMethod: ['biometricMethod'],
  companionLinks: ['companionLinks'],
  history: ['history'],
  savedRoutes: ['savedRoutes'],
  drafts: ['drafts'],
  reviewQueue: ['reviewQueue'],
  mapMetadata: ['mapMetadata'],
  allTownRoutes: ['townRoutes'],
  townRoutes: (townId: string) => ['townRoutes', townId],
  route: (routeId: string) => ['route', routeId],
  routePreview: (body: object) => ['routePreview', body],
  townSearch: (query: string | Coordinate) => ['townSearch', query],
} as const;
