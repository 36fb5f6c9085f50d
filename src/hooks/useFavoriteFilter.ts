import { useMemo } from 'react';
import type { Offering } from '@/domain/offering';
import { useOfferings, usePersonalData } from './useStores';

/** While `isFavoritesOnly` is false, starring an offering does not render the calling component. */
export function useFavoriteFilter(isFavoritesOnly: boolean): Offering[] {
  const offerings = useOfferings();
  const favorites = usePersonalData((data) => (isFavoritesOnly ? data.favorites : null));
  return useMemo(() => {
    if (!favorites) return offerings;
    const favoriteIds = new Set(favorites.map(({ offeringId }) => offeringId));
    return offerings.filter(({ id }) => favoriteIds.has(id));
  }, [offerings, favorites]);
}
