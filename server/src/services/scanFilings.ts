import { readdir, stat } from 'node:fs/promises';
import { join, sep } from 'node:path';
import type { Filing } from '../filings/filing.ts';
import { readFilingFile } from '../filings/readFilingFile.ts';
import { getErrorMessage } from '../lib/errors.ts';
import type { FilingFile } from '../repositories/filingFiles.ts';
import { filingFieldsSchema } from '../source/sourceRowSchema.ts';

export interface FilingScan {
  /** Every filing read so far. One whose file was since removed or damaged keeps its facts. */
  filings: Filing[];
  /** The files that were new or changed. */
  parsedFiles: FilingFile[];
  warnings: string[];
}

async function listVisiblePaths(directory: string): Promise<string[]> {
  try {
    const paths = await readdir(directory, { recursive: true });
    return paths.filter((path) => !path.split(sep).some((name) => name.startsWith('.'))).sort();
  } catch (error) {
    throw new Error(`Cannot read FILINGS_DIRECTORY: ${getErrorMessage(error)}`, { cause: error });
  }
}

async function readValidFiling(path: string): Promise<Filing> {
  const filing = await readFilingFile(path);
  return { ...filing, facts: filingFieldsSchema.parse(filing.facts) };
}

export async function scanFilings(
  directory: string | undefined,
  storedFiles: FilingFile[],
): Promise<FilingScan> {
  if (!directory) return { filings: storedFiles.map((file) => file.filing), parsedFiles: [], warnings: [] };

  const filesByPath = new Map(storedFiles.map((file) => [file.path, file]));
  const parsedFiles: FilingFile[] = [];
  const warnings: string[] = [];
  for (const path of await listVisiblePaths(directory)) {
    try {
      const stats = await stat(join(directory, path));
      const fingerprint = `${stats.size}/${stats.mtimeMs}`;
      if (!stats.isFile() || filesByPath.get(path)?.fingerprint === fingerprint) continue;
      const file = { path, fingerprint, filing: await readValidFiling(join(directory, path)) };
      filesByPath.set(path, file);
      parsedFiles.push(file);
    } catch (error) {
      warnings.push(`Filing ${path} was skipped: ${getErrorMessage(error)}`);
    }
  }
  return { filings: [...filesByPath.values()].map((file) => file.filing), parsedFiles, warnings };
}
