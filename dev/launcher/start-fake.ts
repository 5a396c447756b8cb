import { startFakeApi } from '../fake-api/start-fake-api';
import { runBrowserPreview } from './browser-preview';
import { runWithApi } from './run-with-api';

console.log('The API is the in-memory fake. Its data is lost when it stops.');
await runWithApi(startFakeApi, runBrowserPreview);
