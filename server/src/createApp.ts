import cors from 'cors';
import express, { type Express } from 'express';
import type { Logger } from './lib/logger.ts';
import type { Settings } from './lib/settings.ts';
import { createErrorHandler, HttpError } from './middleware/errorHandler.ts';
import { createRateLimiter } from './middleware/rateLimiter.ts';
import { securityHeaders } from './middleware/securityHeaders.ts';
import { createHealthRouter } from './routes/health.ts';
import { createOfferingsRouter } from './routes/offerings.ts';
import type { CatalogueCache } from './services/catalogueCache.ts';

export function createApp(cache: CatalogueCache, settings: Settings, logger: Logger): Express {
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);

  app.use(securityHeaders);
  app.use(cors({ methods: ['GET', 'HEAD'], exposedHeaders: ['Catalogue-Id', 'ETag', 'Retry-After'] }));
  app.use('/health', createHealthRouter(cache));
  app.use(createRateLimiter(settings.RATE_LIMIT_PER_MINUTE));
  app.use('/offerings', createOfferingsRouter(cache));

  app.use((_request, _response, next) => next(new HttpError('NOT_FOUND', 'No such route')));
  app.use(createErrorHandler(logger));
  return app;
}
