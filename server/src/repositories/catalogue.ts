import type pg from 'pg';
import type { Queryable } from '../lib/database.ts';

// Advisory locks are scoped to a database, so any constant that nothing else uses will do.
const SYNC_LOCK_KEY = 1;

export interface CatalogueState {
  id: string;
  origin: string | null;
  revision: number;
  lastSuccessfulSyncAt: string | null;
}

export async function getCatalogueState(database: Queryable): Promise<CatalogueState> {
  const { rows } = await database.query<CatalogueState>(
    `SELECT id, origin, revision,
       (SELECT finished_at FROM sync_runs WHERE status = 'succeeded' ORDER BY id DESC LIMIT 1)
         AS "lastSuccessfulSyncAt"
     FROM catalogue`,
  );
  if (!rows[0]) throw new Error('Table catalogue has no row');
  return rows[0];
}

export async function setCatalogueOrigin(database: Queryable, origin: string): Promise<void> {
  await database.query('UPDATE catalogue SET origin = $1', [origin]);
}

/** Runs `operation` on a connection that holds the sync lock, or throws if another session holds it. */
export async function withSyncLock<T>(
  pool: pg.Pool,
  operation: (client: pg.ClientBase) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    const { rows } = await client.query<{ isLocked: boolean }>(
      'SELECT pg_try_advisory_lock($1) AS "isLocked"',
      [SYNC_LOCK_KEY],
    );
    if (!rows[0]?.isLocked) throw new Error('Another catalogue sync is running on this database');
    return await operation(client);
  } finally {
    // If the unlock fails, destroying the connection releases the lock.
    await client.query('SELECT pg_advisory_unlock_all()').then(
      () => client.release(),
      (error: Error) => client.release(error),
    );
  }
}
