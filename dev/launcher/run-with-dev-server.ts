import { runEntryPoint } from '@third-exit/server/operator-error';
import { startDevServer, type DevServer } from '../server/start-dev-server';
import { readDevEnvironment, type DevEnvironment } from './dev-environment';
import { assertMetroPortIsFree } from './expo-process';

/** Starts the dev server as the environment describes, and stops it when `runApp` settles. */
export function runWithDevServer(
  runApp: (server: DevServer, environment: DevEnvironment) => Promise<void>,
): Promise<void> {
  return runEntryPoint(async () => {
    const environment = readDevEnvironment();
    await assertMetroPortIsFree(environment.METRO_PORT);
    const server = await startDevServer({
      databaseUrl: environment.DATABASE_URL,
      port: environment.PORT,
      mapDataDirectory: environment.MAP_DATA_DIRECTORY,
      osmExtractPath: environment.OSM_EXTRACT,
      onProgress: console.log,
    });
    try {
      await runApp(server, environment);
    } finally {
      await server.close();
    }
  });
}
