import { startDevServer } from '../server/start-dev-server';
import { runBrowserPreview } from './browser-preview';
import { runWithApi } from './run-with-api';

await runWithApi(startDevServer, runBrowserPreview);
