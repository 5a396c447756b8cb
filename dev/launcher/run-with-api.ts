import { once } from 'node:events';
import { createServer } from 'node:net';
import { OperatorError, runEntryPoint } from '@third-exit/server/operator-error';
import type { DevServer, DevServerOptions } from '../server/start-dev-server';
import { readDevEnvironment, type DevEnvironment } from './dev-environment';

export type RunningApi = Pick<DevServer, 'url' | 'town' | 'close'>;

/** Starts an API as the environment describes, and stops it when `runApp` settles. */
export function runWithApi(
  startApi: (options: DevServerOptions) => Promise<RunningApi>,
  runApp: (api: RunningApi, environment: DevEnvironment) => Promise<void>,
): Promise<void> {
  return runEntryPoint(async () => {
    const environment = readDevEnvironment();
    // The servers listen only after the map import, which can take minutes.
    await assertPortIsFree(environment, 'PORT');
    await assertPortIsFree(environment, 'METRO_PORT');
    const api = await startApi({
      databaseUrl: environment.DATABASE_URL,
      port: environment.PORT,
      mapDataDirectory: environment.MAP_DATA_DIRECTORY,
      osmExtractPath: environment.OSM_EXTRACT,
      onProgress: console.log,
    });
    try {
      await runApp(api, environment);
    } finally {
      await api.close();
    }
  });
}

async function assertPortIsFree(environment: DevEnvironment, variableName: 'PORT' | 'METRO_PORT'): Promise<void> {
  const port = environment[variableName];
  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch {
    throw new OperatorError(
      `Port ${port} is in use. Stop the process that uses it, or set ${variableName} to a free port.`,
    );
  }
  await once(server.close(), 'close');
}
