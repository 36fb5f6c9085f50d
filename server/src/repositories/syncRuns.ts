import type { Queryable } from '../lib/database.ts';

const MAX_REPORT_LENGTH = 10_000;

/** Returns the new run's id. Needs the sync lock, under which any other running row belongs to a dead process. */
export async function startSyncRun(database: Queryable): Promise<number> {
  await database.query("UPDATE sync_runs SET status = 'interrupted' WHERE status = 'running'");
  const { rows } = await database.query<{ id: number }>('INSERT INTO sync_runs DEFAULT VALUES RETURNING id');
  return rows[0]!.id;
}

export async function finishSyncRun(
  database: Queryable,
  runId: number,
  status: 'succeeded' | 'failed',
  report: string,
): Promise<void> {
  await database.query(
    'UPDATE sync_runs SET status = $2, report = $3, finished_at = clock_timestamp() WHERE id = $1',
    [runId, status, report.slice(0, MAX_REPORT_LENGTH)],
  );
}
