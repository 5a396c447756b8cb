import { environmentSchema, parseEnvironment } from './config';
import { createBufferedDestination, createLogger } from './logger';
import { loadMapData } from './map-data/load-map-data';
import { runEntryPoint } from './operator-error';
import { BUNDLED_TOWNS } from './places/bundled-towns';
import { waitForShutdownSignal } from './shutdown-signal';
import { createGatewaySmsSender } from './sms/gateway-sms-sender';
import { startServer } from './start-server';

await runEntryPoint(async () => {
  const environment = parseEnvironment(environmentSchema);
  const logger = createLogger('info', createBufferedDestination());
  const mapData = await loadMapData(environment.MAP_DATA_DIRECTORY);
  const server = await startServer({
    databaseUrl: environment.DATABASE_URL,
    port: environment.PORT,
    mapData,
    towns: BUNDLED_TOWNS,
    logger,
    smsSender: createGatewaySmsSender({ url: environment.SMS_GATEWAY_URL, token: environment.SMS_GATEWAY_TOKEN }),
    authSecret: environment.AUTH_SECRET,
    trustProxyHops: environment.TRUST_PROXY_HOPS,
    middleware: [],
  });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port, mapVersion: mapData.version }, 'Server started');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await server.close();
  logger.info('Server stopped');
});
