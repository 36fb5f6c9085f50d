import type pg from 'pg';
import { withTransaction, type Queryable } from '../lib/database.ts';
import { getErrorMessage } from '../lib/errors.ts';
import type { Logger } from '../lib/logger.ts';
import { getCatalogueState, setCatalogueOrigin } from '../repositories/catalogue.ts';
import { listFilingFiles, upsertFilingFiles, type FilingFile } from '../repositories/filingFiles.ts';
import { listOfferings, upsertOfferings } from '../repositories/offerings.ts';
import { finishSyncRun, startSyncRun } from '../repositories/syncRuns.ts';
import { describeChange, planImport, type ImportPlan } from '../services/planImport.ts';
import { scanFilings } from '../services/scanFilings.ts';
import { readLateOpeningDays } from '../source/lateOpeningDays.ts';
import { parseSourceTable } from '../source/parseSourceTable.ts';
import { validateSourceTable } from '../source/validateSourceTable.ts';

export interface ImportOptions {
  /** Labels the catalogue. A database accepts imports of one origin only, so catalogues never mix. */
  origin: string;
  readSource: () => Promise<string>;
  filingsDirectory?: string;
}

interface PreparedImport {
  plan: ImportPlan;
  parsedFiles: FilingFile[];
  summary: string;
}

async function prepareImport(
  database: Queryable,
  options: ImportOptions,
  logger: Logger,
): Promise<PreparedImport> {
  const { origin } = await getCatalogueState(database);
  if (origin !== null && origin !== options.origin) {
    throw new Error(
      `DATABASE_URL holds a catalogue of origin "${origin}", not "${options.origin}"; use another database`,
    );
  }

  const table = parseSourceTable(await options.readSource());
  const storedOfferings = await listOfferings(database);
  const source = validateSourceTable(
    table,
    storedOfferings.map((offering) => offering.sourceRow),
  );
  const scan = await scanFilings(options.filingsDirectory, await listFilingFiles(database));
  const lateOpeningDays = await readLateOpeningDays();
  const plan = planImport({
    sourceRows: source.rows,
    storedOfferings,
    filings: scan.filings,
    lateOpeningDays,
  });
  for (const warning of [...source.warnings, ...scan.warnings, ...plan.warnings]) logger.warn(warning);

  const addedCount = plan.changes.filter((change) => !change.previous).length;
  const summary =
    `${source.rows.length} rows read, ${addedCount} added, ${plan.changes.length - addedCount} updated, ` +
    `${scan.parsedFiles.length} filings parsed`;
  return { plan, parsedFiles: scan.parsedFiles, summary };
}

/** Prints the changes that an import would make, and writes nothing. */
export async function previewImport(
  database: Queryable,
  options: ImportOptions,
  logger: Logger,
): Promise<void> {
  const { plan, summary } = await prepareImport(database, options, logger);
  for (const change of plan.changes) logger.info(describeChange(change));
  logger.info(`Dry run, nothing written: ${summary}`);
}

/** Imports in one transaction and records the run. `client` must hold the sync lock. */
export async function importCatalogue(
  client: pg.ClientBase,
  options: ImportOptions,
  logger: Logger,
): Promise<void> {
  const runId = await startSyncRun(client);
  try {
    const { plan, parsedFiles, summary } = await prepareImport(client, options, logger);
    await withTransaction(client, async () => {
      await setCatalogueOrigin(client, options.origin);
      await upsertOfferings(client, plan.writes);
      await upsertFilingFiles(client, parsedFiles);
      await finishSyncRun(client, runId, 'succeeded', summary);
    });
    logger.info(`Import: ${summary}`);
  } catch (error) {
    await finishSyncRun(client, runId, 'failed', getErrorMessage(error)).catch((recordingError: unknown) =>
      logger.warn(`Cannot record the failure of run ${runId}: ${getErrorMessage(recordingError)}`),
    );
    throw error;
  }
}
