import { networkInterfaces } from 'node:os';
import { startDevServer } from '../server/start-dev-server';
import { runExpo } from './expo-process';
import { printSummary } from './print-summary';
import { runWithApi } from './run-with-api';

// Further arguments go to Expo, as in `npm run ios -- --device`.
const [platform, ...expoArgs] = process.argv.slice(2);

await runWithApi(startDevServer, (api, { EXPO_PUBLIC_API_URL, METRO_PORT }) => {
  const apiUrl = EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${new URL(api.url).port}`;
  printSummary({ API: `${apiUrl} (set EXPO_PUBLIC_API_URL if the phone cannot reach it)`, Town: api.town.name });
  return runExpo({
    projectDirectory: new URL('../../mobile/', import.meta.url),
    args: [`run:${platform}`, '--port', String(METRO_PORT), ...expoArgs],
    environment: { EXPO_PUBLIC_API_URL: apiUrl },
  });
});

/** On a phone or an Android emulator, localhost is the device itself. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}
