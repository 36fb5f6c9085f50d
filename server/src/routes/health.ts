import { Router } from 'express';
import type { CatalogueCache } from '../services/catalogueCache.ts';

export function createHealthRouter(cache: CatalogueCache): Router {
  // A degraded server answers 200 too: it still serves, so a load balancer must not remove it.
  return Router().get('/', (_request, response) => {
    response.set('Cache-Control', 'no-store').json(cache.getHealth());
  });
}
