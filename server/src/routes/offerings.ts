import { Router } from 'express';
import { HttpError } from '../middleware/errorHandler.ts';
import { analysisQuerySchema } from '../schemas/analysis.ts';
import { offeringParamsSchema, offeringsQuerySchema } from '../schemas/offering.ts';
import type { CatalogueCache } from '../services/catalogueCache.ts';
import { parseParameters } from './parseParameters.ts';

// max-age plus the cache's refresh interval must stay under the 30 s in which an import becomes visible.
const CACHE_CONTROL = 'public, max-age=20';

export function createOfferingsRouter(cache: CatalogueCache): Router {
  const router = Router();

  router.get('/', (request, response) => {
    const { updatedSince } = parseParameters(offeringsQuerySchema, request.query);
    const snapshot = cache.getSnapshot();
    const body = snapshot.getOfferingsBody(updatedSince);
    response.set({
      'Cache-Control': CACHE_CONTROL,
      'Catalogue-Id': snapshot.catalogueId,
      ETag: `W/${body.entityTag}`,
      Vary: 'Accept-Encoding',
    });
    // request.fresh is false under "Cache-Control: no-cache", which fetch adds to conditional requests.
    if (request.get('If-None-Match')?.includes(body.entityTag)) {
      response.status(304).end();
    } else if (request.acceptsEncodings('gzip')) {
      response.type('json').set('Content-Encoding', 'gzip').send(body.gzip);
    } else {
      response.type('json').send(body.getJson());
    }
  });

  router.get('/:id/analysis', (request, response) => {
    const { id } = parseParameters(offeringParamsSchema, request.params);
    const { language } = parseParameters(analysisQuerySchema, request.query);
    const analysis = cache.getSnapshot().findAnalysis(id, language);
    if (!analysis) throw new HttpError('NOT_FOUND', `Offering ${id} has no analysis in language ${language}`);
    response.set('Cache-Control', CACHE_CONTROL).json(analysis);
  });

  router.get('/:id/financials', (request, response) => {
    const { id } = parseParameters(offeringParamsSchema, request.params);
    const periods = cache.getSnapshot().findFinancialPeriods(id);
    if (!periods) throw new HttpError('NOT_FOUND', `Offering ${id} does not exist`);
    response.set('Cache-Control', CACHE_CONTROL).json(periods);
  });

  return router;
}
