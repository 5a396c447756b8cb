import { environmentSchema, parseEnvironment } from '@third-exit/server/config';
import { z } from 'zod';

const DEFAULT_DATABASE_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';
const DEFAULT_DATABASE_NAME = 'third_exit_dev';

const { DATABASE_URL, PORT, MAP_DATA_DIRECTORY } = environmentSchema.shape;
const devEnvironmentSchema = z.object({
  DATABASE_URL: DATABASE_URL.default(DEFAULT_DATABASE_SERVER_URL).transform(addDefaultDatabaseName),
  PORT,
  MAP_DATA_DIRECTORY,
  METRO_PORT: PORT.unwrap().default(8081),
  OSM_EXTRACT: z.string().optional(),
  EXPO_PUBLIC_API_URL: z.url().optional(),
});

export type DevEnvironment = z.infer<typeof devEnvironmentSchema>;

export function readDevEnvironment(): DevEnvironment {
  return parseEnvironment(devEnvironmentSchema);
}

function addDefaultDatabaseName(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.pathname.length <= 1) url.pathname = `/${DEFAULT_DATABASE_NAME}`;
  return url.href;
}
