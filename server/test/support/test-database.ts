import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../../src/database/migrations';
import { openPool } from '../../src/database/pool';

const DATABASE_SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a database with a unique name on the server of DATABASE_URL, whose own database is not touched. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const databaseName = `third_exit_test_${randomBytes(6).toString('hex')}`;
  // openPool reports an unreachable server in a message that names DATABASE_URL.
  await (await openPool(getDatabaseUrl('postgres'))).end();
  await executeOnServer(`CREATE DATABASE ${databaseName}`);
  return {
    url: getDatabaseUrl(databaseName),
    drop: () => executeOnServer(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`),
  };
}

/** Creates a database that has the current schema. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url);
  return database;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Uses a client without a statement timeout, because DROP DATABASE waits for a checkpoint. */
async function executeOnServer(sql: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(sql).finally(() => client.end());
}
