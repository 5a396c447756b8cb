import { runBrowserPreview } from './browser-preview';
import { runWithDevServer } from './run-with-dev-server';

await runWithDevServer((server, { EXPO_PUBLIC_API_URL, METRO_PORT }) =>
  runBrowserPreview({ apiUrl: EXPO_PUBLIC_API_URL ?? server.url, metroPort: METRO_PORT, townName: server.town.name }),
);
