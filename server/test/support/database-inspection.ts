import type { Pool } from 'pg';
import { onTestFinished, vi } from 'vitest';

/** Returns the names of the tables in which any column of any row contains `text`. */
export async function findTablesContaining(pool: Pool, text: string): Promise<string[]> {
  const { rows: tables } = await pool.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${tablename} record WHERE strpos(to_jsonb(record)::text, $1) > 0`,
      [text],
    );
    if (rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

/** Runs `sql` in a transaction that stays open, and returns the function that commits it and releases its locks. */
export async function holdLocks(pool: Pool, sql: string, values?: unknown[]): Promise<() => Promise<unknown>> {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query(sql, values);
  return () => client.query('COMMIT');
}

/** Resolves with the backend's process id when a statement on this database is waiting for a lock. */
export function waitForBlockedBackend(pool: Pool): Promise<number> {
  const sql = `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await pool.query(sql)).rows[0]?.pid, { timeout: 30_000, interval: 20 });
}
