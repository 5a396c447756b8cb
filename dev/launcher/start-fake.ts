import { runEntryPoint } from '@third-exit/server/operator-error';
import { startFakeApi } from '../fake-api/start-fake-api';
import { runBrowserPreview } from './browser-preview';
import { readDevEnvironment } from './dev-environment';
import { assertMetroPortIsFree } from './expo-process';

await runEntryPoint(async () => {
  const { PORT, METRO_PORT, MAP_DATA_DIRECTORY, OSM_EXTRACT } = readDevEnvironment();
  await assertMetroPortIsFree(METRO_PORT);
  const fakeApi = await startFakeApi({
    port: PORT,
    mapDataDirectory: MAP_DATA_DIRECTORY,
    osmExtractPath: OSM_EXTRACT,
    onProgress: console.log,
  });
  try {
    console.log('The API is the in-memory fake. Its data is lost when it stops.');
    await runBrowserPreview({ apiUrl: fakeApi.url, metroPort: METRO_PORT, townName: fakeApi.town.name });
  } finally {
    await fakeApi.close();
  }
});
