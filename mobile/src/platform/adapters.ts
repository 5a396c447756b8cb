import type { ComponentType } from 'react';
import { createRequiredContext } from '../utils/createRequiredContext';
import type { CrashReporter } from './crashReporter';
import type { CredentialStore } from './credentials';
import type { HapticsAdapter } from './haptics';
import type { KeepAwakeAdapter } from './keepAwake';
import type { LocationAdapter } from './location';
import type { MapViewProps } from './mapView';
import type { NetworkAdapter } from './network';
import type { SpeechAdapter } from './speech';
import type { TileStore } from './tileStore';

/** Everything that the app takes from its environment. An entry point passes it to `<App>`. */
export interface PlatformAdapters {
  /** The API's origin, with no trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  credentials: CredentialStore;
  network: NetworkAdapter;
  haptics: HapticsAdapter;
  crashReporter: CrashReporter;
  speech: SpeechAdapter;
  location: LocationAdapter;
  keepAwake: KeepAwakeAdapter;
  tileStore: TileStore;
  MapView: ComponentType<MapViewProps>;
}

export const [AdaptersContext, useAdapters] = createRequiredContext<PlatformAdapters>('AdaptersContext');
