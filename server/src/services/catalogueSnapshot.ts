import { hash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { getAnalysisKey, type StoredAnalysis } from '../repositories/analyses.ts';
import type { StoredOffering } from '../repositories/offerings.ts';
import { analysisSchema, type Analysis, type Language } from '../schemas/analysis.ts';
import type { FinancialPeriod } from '../schemas/financialPeriod.ts';
import { offeringSchema, type Offering } from '../schemas/offering.ts';

const MAX_BODY_CACHE_BYTES = 24 * 1024 * 1024;

interface EncodedBody {
  gzip: Buffer;
  getJson: () => Buffer;
  entityTag: string;
}

/** One revision of the catalogue, in the shapes that the API serves. */
export interface CatalogueSnapshot {
  catalogueId: string;
  offeringCount: number;
  getOfferingsBody: (updatedSince: string | undefined) => EncodedBody;
  findFinancialPeriods: (offeringId: string) => FinancialPeriod[] | undefined;
  findAnalysis: (offeringId: string, language: Language) => Analysis | undefined;
}

function encodeBody(catalogueId: string, offerings: Offering[]): EncodedBody {
  const json = Buffer.from(JSON.stringify(offerings));
  const digest = hash('sha256', json).slice(0, 16);
  // Only the compressed form is retained: it is a tenth of the size, and every phone accepts it.
  const gzip = gzipSync(json);
  return { gzip, getJson: () => gunzipSync(gzip), entityTag: `"${catalogueId}-${digest}"` };
}

export function createCatalogueSnapshot(
  catalogueId: string,
  storedOfferings: StoredOffering[],
  storedAnalyses: StoredAnalysis[],
): CatalogueSnapshot {
  // Parsing removes the fields that are not part of the API.
  const offerings = storedOfferings.map((offering) => offeringSchema.parse(offering));
  const analysesByKey = new Map(
    storedAnalyses.map((analysis) => [
      getAnalysisKey(analysis.offeringId, analysis.language),
      analysisSchema.parse(analysis),
    ]),
  );
  const periodsById = new Map(storedOfferings.map((offering) => [offering.id, offering.financialPeriods]));
  const importTimes = [...new Set(offerings.map((offering) => Date.parse(offering.updatedAt)))].sort(
    (a, b) => a - b,
  );

  const bodiesByImportTime = new LRUCache<number, EncodedBody>({
    maxSize: MAX_BODY_CACHE_BYTES,
    sizeCalculation: (body) => body.gzip.buffer.byteLength,
    memoMethod: (importTime) =>
      encodeBody(
        catalogueId,
        offerings.filter((offering) => Date.parse(offering.updatedAt) > importTime),
      ),
  });
  const fullBody = encodeBody(catalogueId, offerings);

  function getOfferingsBody(updatedSince: string | undefined): EncodedBody {
    if (updatedSince === undefined) return fullBody;
    // Every updatedSince between two imports selects the same offerings, so they share one cache entry.
    const cursorTime = Date.parse(updatedSince);
    const importTime = importTimes.findLast((time) => time <= cursorTime);
    return importTime === undefined ? fullBody : bodiesByImportTime.memo(importTime);
  }

  return {
    catalogueId,
    offeringCount: offerings.length,
    getOfferingsBody,
    findFinancialPeriods: (offeringId) => periodsById.get(offeringId),
    findAnalysis: (offeringId, language) => analysesByKey.get(getAnalysisKey(offeringId, language)),
  };
}
