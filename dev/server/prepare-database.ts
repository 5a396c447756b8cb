import { migrateDatabase } from '@third-exit/server/database/migrations';
import { openPool } from '@third-exit/server/database/pool';
import { OperatorError } from '@third-exit/server/operator-error';
import pg from 'pg';

const DATABASE_DOES_NOT_EXIST = '3D000';

/** Creates the database if it does not exist, and applies the pending migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError && cause.code === DATABASE_DOES_NOT_EXIST)) throw error;
    await createDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  const pool = await openPool(maintenanceUrl.href);
  try {
    await pool.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  } catch (error) {
    throw new OperatorError(
      `Cannot create the database ${databaseName} (${(error as Error).message}). Set DATABASE_URL to an existing one.`,
    );
  } finally {
    await pool.end();
  }
}
