import type { Queryable } from '../lib/database.ts';
import type { Analysis, Language } from '../schemas/analysis.ts';

export interface StoredAnalysis extends Analysis {
  language: Language;
  factsHash: string;
}

export function getAnalysisKey(offeringId: string, language: Language): string {
  return `${offeringId}/${language}`;
}

export async function listAnalyses(database: Queryable): Promise<StoredAnalysis[]> {
  const { rows } = await database.query<StoredAnalysis>(
    `SELECT offering_id AS "offeringId", language, overview, financials, demand,
       model_version AS "modelVersion", facts_hash AS "factsHash", generated_at AS "generatedAt"
     FROM analyses`,
  );
  return rows;
}

/** generatedAt is never earlier than the offering's updatedAt, which can be ahead of the clock. */
export async function upsertAnalysis(
  database: Queryable,
  analysis: Omit<StoredAnalysis, 'generatedAt'>,
): Promise<void> {
  const { offeringId, language, overview, financials, demand, modelVersion, factsHash } = analysis;
  await database.query(
    `INSERT INTO analyses
       (offering_id, language, overview, financials, demand, model_version, facts_hash, generated_at)
     SELECT id, $2, $3, $4, $5, $6, $7, GREATEST(now(), updated_at) FROM offerings WHERE id = $1
     ON CONFLICT (offering_id, language) DO UPDATE SET
       overview = EXCLUDED.overview, financials = EXCLUDED.financials, demand = EXCLUDED.demand,
       model_version = EXCLUDED.model_version, facts_hash = EXCLUDED.facts_hash,
       generated_at = EXCLUDED.generated_at`,
    [offeringId, language, overview, financials, demand, modelVersion, factsHash],
  );
}

export async function setGeneratedAt(
  database: Queryable,
  offeringId: string,
  language: Language,
  generatedAt: string,
): Promise<void> {
  await database.query('UPDATE analyses SET generated_at = $3 WHERE offering_id = $1 AND language = $2', [
    offeringId,
    language,
    generatedAt,
  ]);
}
