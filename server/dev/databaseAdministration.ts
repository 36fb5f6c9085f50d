import pg from 'pg';
import { hasSqlState, SQL_STATES, withDatabase, type Queryable } from '../src/lib/database.ts';

const DISPOSABLE_DATABASE_COMMENT = 'Disposable Gongmo Bell database';

export function getDatabaseName(databaseUrl: string): string {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!name) throw new Error('DATABASE_URL must end in a database name, such as /gongmo_bell_dev');
  return name;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    return await withDatabase(databaseUrl, () => Promise.resolve(true));
  } catch (error) {
    if (error instanceof Error && hasSqlState(error.cause, SQL_STATES.undefinedDatabase)) return false;
    throw error;
  }
}

export async function createDisposableDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), async (pool) => {
    await pool.query(`CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`);
    await pool.query(`COMMENT ON DATABASE ${identifier} IS ${pg.escapeLiteral(DISPOSABLE_DATABASE_COMMENT)}`);
  });
}

export async function isDisposableDatabase(database: Queryable): Promise<boolean> {
  const { rowCount } = await database.query(
    "SELECT FROM pg_database WHERE datname = current_database() AND shobj_description(oid, 'pg_database') = $1",
    [DISPOSABLE_DATABASE_COMMENT],
  );
  return rowCount === 1;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), (pool) =>
    pool.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`),
  );
}
