import type { UseQueryOptions } from '@tanstack/react-query';
import type { Analysis, FinancialPeriod } from '@/domain/offeringDetails';
import type { Language } from '@/domain/settings';
import { DETAIL_STORE, type DetailCache } from '@/store/detailStore';
import type { AppContext } from './appContext';

const MAX_OFFLINE_COPIES = 50;
const STALE_TIME_MS = 60_000;

type DetailValue<Collection extends keyof DetailCache> = DetailCache[Collection][number]['value'];

/** The query starts from the offline copy, if there is one, and replaces that copy after each fetch. */
function getDetailQueryOptions<Collection extends keyof DetailCache>(
  { detailStore }: AppContext,
  collection: Collection,
  key: string,
  fetchValue: () => Promise<DetailValue<Collection>>,
): UseQueryOptions<DetailValue<Collection>> {
  function saveOfflineCopy(value: DetailValue<Collection>): Promise<void> {
    return detailStore.update((cache) => {
      const otherCopies = cache[collection].filter((copy) => copy.key !== key);
      return { ...cache, [collection]: [{ key, value }, ...otherCopies].slice(0, MAX_OFFLINE_COPIES) };
    });
  }

  return {
    queryKey: ['details', collection, key],
    initialData: () => detailStore.state.getState().data[collection].find((copy) => copy.key === key)?.value,
    initialDataUpdatedAt: 0,
    staleTime: STALE_TIME_MS,
    queryFn: async () => {
      const value = await fetchValue();
      // The fetched value is valid even if its offline copy cannot be written.
      await saveOfflineCopy(value).catch(() => undefined);
      return value;
    },
  };
}

export function getAnalysisQueryOptions(
  context: AppContext,
  offeringId: string,
  language: Language,
): UseQueryOptions<Analysis | null> {
  return getDetailQueryOptions(context, 'analyses', `${offeringId}:${language}`, () =>
    context.catalogueApi.fetchAnalysis(offeringId, language),
  );
}

export function getFinancialsQueryOptions(
  context: AppContext,
  offeringId: string,
): UseQueryOptions<FinancialPeriod[]> {
  return getDetailQueryOptions(context, 'financials', offeringId, () =>
    context.catalogueApi.fetchFinancials(offeringId),
  );
}

/** The copies reveal which offerings the user opened. */
export async function clearOfferingDetails({ queryClient, detailStore }: AppContext): Promise<void> {
  queryClient.removeQueries({ queryKey: ['details'] });
  await detailStore.overwrite(DETAIL_STORE.initialData);
}
