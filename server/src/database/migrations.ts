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
  // The pool only checks the connection. The runner opens its own, which has no statement timeout.
  await (await openPool(databaseUrl)).end();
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

async function listAppliedMigrations(pool: Pool): Promise<string[]> {
  const { hasTable } = await queryRow<{ hasTable: boolean }>(pool, 'SELECT to_regclass($1) IS NOT NULL AS "hasTable"', [
    MIGRATIONS_TABLE,
  ]);
  if (!hasTable) return [];
  const rows = await queryRows<{ name: string }>(pool, `SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map(({ name }) => name);
}
