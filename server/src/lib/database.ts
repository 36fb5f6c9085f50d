import pg from 'pg';
import { getErrorMessage } from './errors.ts';

export type Queryable = Pick<pg.ClientBase, 'query'>;

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 60_000;

export const SQL_STATES = { undefinedDatabase: '3D000', undefinedTable: '42P01' };

export function hasSqlState(error: unknown, sqlState: string): boolean {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

const types = new pg.TypeOverrides();
// The default parser turns a DATE into local midnight, which shifts it with the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);

// A dropped connection emits 'error', which ends the process unless it has a listener.
// The pool discards that connection, and a query that was using it rejects.
function ignoreConnectionError(): void {}

export async function connectDatabase(databaseUrl: string): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${getErrorMessage(error)}). ` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database.',
      { cause: error },
    );
  }
}

export async function withDatabase<T>(
  databaseUrl: string,
  operation: (pool: pg.Pool) => Promise<T>,
): Promise<T> {
  const pool = await connectDatabase(databaseUrl);
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}

export async function withTransaction(client: pg.ClientBase, operation: () => Promise<void>): Promise<void> {
  await client.query('BEGIN');
  try {
    await operation();
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK').catch(ignoreConnectionError);
    throw error;
  }
}
