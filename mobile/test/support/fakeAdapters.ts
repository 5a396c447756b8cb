import type { PlatformAdapters } from '../../src/platform/adapters';
import { createFakeCredentials } from './fakes/fakeCredentials';
import { createFakeKeepAwake } from './fakes/fakeKeepAwake';
import { createFakeLocation } from './fakes/fakeLocation';
import { FakeMapView } from './fakes/FakeMapView';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { createFakeSpeech } from './fakes/fakeSpeech';
import { createFakeTileStore } from './fakes/fakeTileStore';
import { createStubApi } from './stubApi';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** Returns the adapters of one test phone, with `api`, the stub behind its `fetch`. */
export function createFakeAdapters() {
  const network = createFakeNetwork();
  const api = createStubApi(network);
  const adapters = {
    apiUrl: 'https://api.test',
    fetch: api.fetch,
    credentials: createFakeCredentials(),
    network,
    haptics: { playImpact: jest.fn(), playSelection: jest.fn() },
    crashReporter: { recordError: jest.fn() },
    speech: createFakeSpeech(),
    location: createFakeLocation(),
    keepAwake: createFakeKeepAwake(),
    tileStore: createFakeTileStore(),
    MapView: FakeMapView,
  } satisfies PlatformAdapters;
  return { ...adapters, api };
}
