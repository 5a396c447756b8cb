import pg from 'pg';

/** The pool, or the client of a transaction. */
export type Queryable = pg.Pool | pg.PoolClient;

/** The statement failed for a reason that a retry can resolve. */
export class DatabaseUnavailableError extends Error {}

/** SQLSTATE classes: connection, transaction state, rollback, insufficient resources and operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25|40|53|57)/;
const FOREIGN_KEY_VIOLATION = '23503';

const statementNamesBySql = new Map<string, string>();

export async function queryRows<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await runStatement<Row>(database, sql, values);
  return rows;
}

/** Returns the first row, or null when there is none. */
export async function queryOptionalRow<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  values?: unknown[],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, sql, values);
  return row ?? null;
}

/** Returns the first row of a statement that always produces one. */
export async function queryRow<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  values?: unknown[],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) throw new Error(`Expected one row, received none from: ${sql}`);
  return row;
}

/** Runs a statement and returns the number of rows that it changed. */
export async function executeStatement(database: Queryable, sql: string, values: unknown[] = []): Promise<number> {
  const { rowCount } = await runStatement(database, sql, values);
  return rowCount ?? 0;
}

/** Commits when `runStatements` resolves, and rolls back when it rejects. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  runStatements: (transaction: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(throwClassifiedError);
  let shouldDestroyClient = false;
  try {
    await executeStatement(client, 'BEGIN');
    const result = await runStatements(client);
    await executeStatement(client, 'COMMIT');
    return result;
  } catch (error) {
    // Destroying the connection also rolls back, without waiting for an unresponsive database server.
    shouldDestroyClient = error instanceof DatabaseUnavailableError;
    if (!shouldDestroyClient) await client.query('ROLLBACK').catch(() => (shouldDestroyClient = true));
    throw error;
  } finally {
    client.release(shouldDestroyClient);
  }
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

/** Names each statement, so that a connection parses and plans it once. `sql` must not contain a variable value. */
function runStatement<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[],
): Promise<pg.QueryResult<Row>> {
  if (!statementNamesBySql.has(sql)) statementNamesBySql.set(sql, `statement_${statementNamesBySql.size}`);
  return database.query<Row>({ name: statementNamesBySql.get(sql), text: sql, values }).catch(throwClassifiedError);
}

/** pg reports a socket failure or a timeout as a plain Error, and a server response as a DatabaseError. */
function throwClassifiedError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailableError('PostgreSQL is unavailable', { cause: error });
}
