import type { AppContext } from './appContext';
import { updatePersonalData } from './updatePersonalData';

export function toggleFavorite(context: AppContext, offeringId: string): Promise<void> {
  return updatePersonalData(context, (data) => {
    const otherFavorites = data.favorites.filter((favorite) => favorite.offeringId !== offeringId);
    const wasFavorite = otherFavorites.length < data.favorites.length;
    const favorite = { offeringId, createdAt: new Date().toISOString() };
    return { ...data, favorites: wasFavorite ? otherFavorites : [...otherFavorites, favorite] };
  });
}
