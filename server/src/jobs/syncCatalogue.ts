import type pg from 'pg';
import type { AnalysisModel } from '../analysis/analysisModel.ts';
import { createChatCompletionsModel } from '../analysis/chatCompletionsModel.ts';
import type { Logger } from '../lib/logger.ts';
import type { Settings } from '../lib/settings.ts';
import { withSyncLock } from '../repositories/catalogue.ts';
import { readSourceText } from '../source/readSourceText.ts';
import { importCatalogue, type ImportOptions } from './importCatalogue.ts';
import { updateAnalyses } from './updateAnalyses.ts';

export const PRODUCTION_ORIGIN = 'production';

export interface SyncOptions extends ImportOptions {
  analysisModel?: AnalysisModel;
}

export function buildSyncOptions(settings: Settings): SyncOptions {
  const {
    CATALOGUE_SOURCE: source,
    ANALYSIS_BASE_URL: baseUrl,
    ANALYSIS_MODEL: model,
    ANALYSIS_API_KEY: apiKey,
  } = settings;
  if (!source) {
    throw new Error(
      'Invalid settings: CATALOGUE_SOURCE must be set to the path or URL of a CSV or JSON file',
    );
  }
  return {
    origin: PRODUCTION_ORIGIN,
    readSource: () => readSourceText(source),
    filingsDirectory: settings.FILINGS_DIRECTORY,
    analysisModel: baseUrl && model ? createChatCompletionsModel({ baseUrl, model, apiKey }) : undefined,
  };
}

/** The import commits before the analyses start, so a slow or failing model does not delay it. */
export async function syncCatalogue(pool: pg.Pool, options: SyncOptions, logger: Logger): Promise<void> {
  await withSyncLock(pool, async (client) => {
    await importCatalogue(client, options, logger);
    await updateAnalyses(pool, options.analysisModel, logger);
  });
}
