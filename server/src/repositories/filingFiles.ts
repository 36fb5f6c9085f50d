import type { Filing } from '../filings/filing.ts';
import type { Queryable } from '../lib/database.ts';

export interface FilingFile {
  path: string;
  fingerprint: string;
  filing: Filing;
}

export async function listFilingFiles(database: Queryable): Promise<FilingFile[]> {
  const { rows } = await database.query<FilingFile>('SELECT path, fingerprint, filing FROM filing_files');
  return rows;
}

export async function upsertFilingFiles(database: Queryable, files: FilingFile[]): Promise<void> {
  await database.query(
    `INSERT INTO filing_files SELECT * FROM json_populate_recordset(NULL::filing_files, $1)
     ON CONFLICT (path) DO UPDATE SET fingerprint = EXCLUDED.fingerprint, filing = EXCLUDED.filing`,
    [JSON.stringify(files)],
  );
}
