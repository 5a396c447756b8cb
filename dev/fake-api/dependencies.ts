import type { AppDependencies } from '@third-exit/server/dependencies';
import type { Store } from './store';

export interface FakeDependencies extends Pick<
  AppDependencies,
  'geocoder' | 'routeBuilder' | 'tileRouter' | 'smsSender' | 'logger'
> {
  store: Store;
}
