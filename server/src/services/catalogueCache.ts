import type { Queryable } from '../lib/database.ts';
import { getErrorMessage } from '../lib/errors.ts';
import type { Logger } from '../lib/logger.ts';
import { listAnalyses } from '../repositories/analyses.ts';
import { getCatalogueState } from '../repositories/catalogue.ts';
import { listOfferings } from '../repositories/offerings.ts';
import type { Health } from '../schemas/health.ts';
import { createCatalogueSnapshot, type CatalogueSnapshot } from './catalogueSnapshot.ts';

/** Requests are answered from memory, so none of them waits for the database or fails with it. */
export interface CatalogueCache {
  getSnapshot: () => CatalogueSnapshot;
  getHealth: () => Health;
  /** Reloads the snapshot if the catalogue changed. A failure keeps the current one and does not reject. */
  refreshSnapshot: () => Promise<void>;
}

async function loadSnapshot(database: Queryable, catalogueId: string): Promise<CatalogueSnapshot> {
  return createCatalogueSnapshot(catalogueId, await listOfferings(database), await listAnalyses(database));
}

export async function createCatalogueCache(database: Queryable, logger: Logger): Promise<CatalogueCache> {
  // The state is read before the rows, so a write between the two reads causes another reload.
  let state = await getCatalogueState(database);
  let snapshot = await loadSnapshot(database, state.id);
  let status: Health['status'] = 'ok';
  let isRefreshing = false;

  async function refreshSnapshot(): Promise<void> {
    if (isRefreshing) return;
    isRefreshing = true;
    try {
      const latestState = await getCatalogueState(database);
      if (latestState.id !== state.id || latestState.revision !== state.revision) {
        snapshot = await loadSnapshot(database, latestState.id);
      }
      state = latestState;
      if (status === 'degraded') logger.info('Catalogue refresh recovered');
      status = 'ok';
    } catch (error) {
      if (status === 'ok') {
        logger.warn(`Catalogue refresh failed; serving the cache: ${getErrorMessage(error)}`);
      }
      status = 'degraded';
    } finally {
      isRefreshing = false;
    }
  }

  return {
    getSnapshot: () => snapshot,
    getHealth: () => ({
      status,
      offeringCount: snapshot.offeringCount,
      lastSuccessfulSyncAt: state.lastSuccessfulSyncAt,
    }),
    refreshSnapshot,
  };
}
