import { hash } from 'node:crypto';
import pLimit from 'p-limit';
import type pg from 'pg';
import type { AnalysisModel } from '../analysis/analysisModel.ts';
import { buildAnalysisFacts } from '../analysis/buildAnalysisFacts.ts';
import { generateAnalysisText } from '../analysis/generateAnalysisText.ts';
import { getKstDate } from '../lib/dates.ts';
import { getErrorMessage } from '../lib/errors.ts';
import type { Logger } from '../lib/logger.ts';
import {
  getAnalysisKey,
  listAnalyses,
  setGeneratedAt,
  upsertAnalysis,
  type StoredAnalysis,
} from '../repositories/analyses.ts';
import { listOfferings, type StoredOffering } from '../repositories/offerings.ts';
import { languageSchema, type Language } from '../schemas/analysis.ts';

export const MAX_CONCURRENT_GENERATIONS = 2;

interface AnalysisTarget {
  offering: StoredOffering;
  language: Language;
  factsHash: string;
  /** The stored analysis, if it was written from the same facts. */
  currentAnalysis: StoredAnalysis | undefined;
}

function needsAnalysis(offering: StoredOffering, today: string): boolean {
  const isListed = offering.listingDate !== null && offering.listingDate < today;
  return offering.status === 'active' && !isListed;
}

async function listTargets(pool: pg.Pool): Promise<AnalysisTarget[]> {
  const [offerings, analyses] = await Promise.all([listOfferings(pool), listAnalyses(pool)]);
  const analysesByKey = new Map(
    analyses.map((analysis) => [getAnalysisKey(analysis.offeringId, analysis.language), analysis]),
  );
  return offerings.flatMap((offering) =>
    languageSchema.options.map((language) => {
      const factsHash = hash('sha256', JSON.stringify(buildAnalysisFacts(offering, language)));
      const analysis = analysesByKey.get(getAnalysisKey(offering.id, language));
      return {
        offering,
        language,
        factsHash,
        currentAnalysis: analysis?.factsHash === factsHash ? analysis : undefined,
      };
    }),
  );
}

/**
 * The app labels an analysis older than its offering as outdated. After a change to a field that the
 * analysis does not use, such as listingDate, its text is still current, so generatedAt follows updatedAt.
 */
async function confirmCurrentAnalyses(pool: pg.Pool, targets: AnalysisTarget[]): Promise<void> {
  for (const { offering, language, currentAnalysis } of targets) {
    if (currentAnalysis && currentAnalysis.generatedAt < offering.updatedAt) {
      await setGeneratedAt(pool, offering.id, language, offering.updatedAt);
    }
  }
}

/** Generates the missing and outdated analyses. The caller must hold the sync lock. */
export async function updateAnalyses(
  pool: pg.Pool,
  model: AnalysisModel | undefined,
  logger: Logger,
): Promise<void> {
  const targets = await listTargets(pool);
  await confirmCurrentAnalyses(pool, targets);
  if (!model) {
    logger.info('Analysis: no model is configured; set ANALYSIS_BASE_URL and ANALYSIS_MODEL');
    return;
  }

  const today = getKstDate(new Date());
  const pendingTargets = targets.filter(
    (target) => !target.currentAnalysis && needsAnalysis(target.offering, today),
  );
  let failureCount = 0;
  await pLimit(MAX_CONCURRENT_GENERATIONS).map(pendingTargets, async ({ offering, language, factsHash }) => {
    try {
      const text = await generateAnalysisText(model, offering, language);
      await upsertAnalysis(pool, {
        ...text,
        offeringId: offering.id,
        language,
        factsHash,
        modelVersion: model.modelVersion,
      });
    } catch (error) {
      failureCount += 1;
      logger.warn(
        `Analysis of ${offering.id} ${offering.name} (${language}) failed: ${getErrorMessage(error)}`,
      );
    }
  });
  logger.info(`Analysis: ${pendingTargets.length - failureCount} generated, ${failureCount} failed`);
}
