import type { PlatformAdapters } from '@third-exit/mobile/src/platform/adapters';
import { createRouteCache } from '@third-exit/mobile/src/services/offline/routeCache';
import { browserCredentials } from './standIns/browserCredentials';
import { browserNetwork, fetchUnlessOffline } from './standIns/browserNetwork';
import { createBrowserSpeech } from './standIns/browserSpeech';
import { createBrowserTileStore } from './standIns/browserTileStore';
import { displayedRouteId, ObservedMapView } from './standIns/ObservedMapView';
import { createVirtualLocation } from './standIns/virtualLocation';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the dev entry with `npm run dev`.');

const tileStore = createBrowserTileStore();
const crashReporter = { recordError: (error: unknown) => console.error(error) };
const routeCache = createRouteCache({ tileStore, crashReporter });

async function readDisplayedRoute() {
  const routeId = displayedRouteId.getValue();
  return routeId === null ? null : routeCache.readRoute(routeId);
}

export const devAdapters: PlatformAdapters = {
  apiUrl,
  fetch: fetchUnlessOffline,
  credentials: browserCredentials,
  network: browserNetwork,
  haptics: { playImpact() {}, playSelection() {} },
  crashReporter,
  speech: createBrowserSpeech(),
  location: createVirtualLocation(readDisplayedRoute),
  keepAwake: { keepScreenAwake: () => () => {} },
  tileStore,
  MapView: ObservedMapView,
};
