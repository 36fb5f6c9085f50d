import type { FetchQueryOptions } from '@tanstack/react-query';
import { toCanonicalBrokerage } from '@/domain/brokerages';
import type { Offering } from '@/domain/offering';
import type { Catalogue } from '@/store/catalogueStore';
import type { AppContext } from './appContext';
import { rematchCaptures } from './capture/rematchCaptures';
import { reconcileAlerts } from './reconcileAlerts';

export const SYNC_THROTTLE_MS = 10 * 60_000;

function isThrottled({ catalogueSyncedAt }: Catalogue): boolean {
  if (catalogueSyncedAt === null) return false;
  const elapsedMs = Date.now() - Date.parse(catalogueSyncedAt);
  // A negative value means that the phone's clock has moved back.
  return elapsedMs >= 0 && elapsedMs < SYNC_THROTTLE_MS;
}

/** The cursor is the latest server timestamp, so that the phone's clock cannot hide an update. */
function getCursor(offerings: Offering[]): string | undefined {
  if (offerings.length === 0) return undefined;
  return new Date(Math.max(...offerings.map(({ updatedAt }) => Date.parse(updatedAt)))).toISOString();
}

function mergeOfferings(cachedOfferings: Offering[], changedOfferings: Offering[]): Offering[] {
  if (changedOfferings.length === 0) return cachedOfferings;
  const offeringsById = new Map(cachedOfferings.map((offering) => [offering.id, offering]));
  for (const offering of changedOfferings) {
    const brokerages = [...new Set(offering.brokerages.map(toCanonicalBrokerage))];
    offeringsById.set(offering.id, { ...offering, brokerages });
  }
  return [...offeringsById.values()];
}

async function fetchCatalogue({ catalogueApi }: AppContext, cache: Catalogue): Promise<Catalogue> {
  const cursor = getCursor(cache.offerings);
  const changes = await catalogueApi.fetchOfferings(cursor);
  const isCacheObsolete = cursor !== undefined && changes.catalogueId !== cache.catalogueId;
  const { offerings, catalogueId } = isCacheObsolete ? await catalogueApi.fetchOfferings() : changes;
  return {
    offerings: mergeOfferings(isCacheObsolete ? [] : cache.offerings, offerings),
    catalogueId,
    catalogueSyncedAt: new Date().toISOString(),
  };
}

/** react-query merges overlapping syncs and exposes their state. The data itself is in catalogueStore. */
export function getCatalogueQueryOptions(context: AppContext): FetchQueryOptions<null> {
  return {
    queryKey: ['catalogue'],
    queryFn: async () => {
      const catalogue = await fetchCatalogue(context, await context.catalogueStore.read());
      await context.catalogueStore.overwrite(catalogue);
      return null;
    },
  };
}

/** Rejects on any failure, which keeps the cache and does not start the throttle. */
export async function syncCatalogue(context: AppContext): Promise<'synced' | 'throttled'> {
  if (isThrottled(await context.catalogueStore.read())) return 'throttled';
  await context.queryClient.fetchQuery(getCatalogueQueryOptions(context));
  try {
    await rematchCaptures(context);
  } finally {
    await reconcileAlerts(context);
  }
  return 'synced';
}
