import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import { OperatorError } from '../operator-error';
import { openPool } from './pool';
import { queryRow, queryRows } from './query';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migrations';

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const pool = await openPool(databaseUrl);
  await assertCanCreateTables(pool).finally(() => pool.end());
  // The runner opens its own connection, which has no statement timeout.
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(({ name }) => name);
}

export async function assertDatabaseIsMigrated(pool: Pool): Promise<void> {
  const appliedNames = await listAppliedMigrations(pool);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingFileNames = fileNames.filter(
    (name) => name.endsWith('.sql') && !appliedNames.includes(parse(name).name),
  );
  if (pendingFileNames.length > 0) {
    throw new OperatorError(`The database lacks migration ${pendingFileNames.join(', ')}. Run: npm run db:migrate`);
  }
}

async function assertCanCreateTables(pool: Pool): Promise<void> {
  const { canCreate } = await queryRow<{ canCreate: boolean | null }>(
    pool,
    `SELECT has_schema_privilege(current_schema(), 'CREATE') AS "canCreate"`,
  );
  if (!canCreate) {
    throw new OperatorError('The user in DATABASE_URL cannot create tables. Run: ALTER DATABASE NAME OWNER TO USER');
  }
}

async function listAppliedMigrations(pool: Pool): Promise<string[]> {
  const { hasTable } = await queryRow<{ hasTable: boolean }>(pool, 'SELECT to_regclass($1) IS NOT NULL AS "hasTable"', [
    MIGRATIONS_TABLE,
  ]);
  if (!hasTable) return [];
  const rows = await queryRows<{ name: string }>(pool, `SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map(({ name }) => name);
}
