import pg from 'pg';
import { OperatorError } from '../operator-error';

/** Idle connections that stay open. A new one must authenticate and prepare each statement again. */
const MIN_CONNECTION_COUNT = 2;
const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5_000;
/** A new connection must prepare every statement again, so the pool keeps its connections between bursts. */
const IDLE_TIMEOUT_MS = 120_000;
const STATEMENT_TIMEOUT_MS = 8_000;

/** Returns a pool whose first connection has succeeded. */
export async function openPool(databaseUrl: string): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    min: MIN_CONNECTION_COUNT,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // Enforced by the client, for a database server that stops responding without closing the connection.
    query_timeout: STATEMENT_TIMEOUT_MS + 1_000,
  });
  // A lost connection emits 'error', which ends the process if it has no listener. The query that uses the
  // connection also rejects, and the pool replaces the connection, so the listeners have nothing to do.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${message || code}). ` +
        'Start the database server, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/NAME.',
      { cause: error },
    );
  }
}
