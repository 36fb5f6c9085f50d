import { selectionAsync } from 'expo-haptics';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import type { Offering } from '@/domain/offering';
import { useAction } from '@/hooks/useAction';
import { usePersonalData } from '@/hooks/useStores';
import { toggleFavorite } from '@/services/favorites';

/** Subscribes to its own offering only, so that starring renders no other row. */
export function FavoriteButton({ offering: { id, name } }: { offering: Offering }): ReactNode {
  const { t } = useTranslation();
  const isFavorite = usePersonalData(({ favorites }) =>
    favorites.some(({ offeringId }) => offeringId === id),
  );
  const handlePress = useAction((context) => {
    void selectionAsync();
    return toggleFavorite(context, id);
  });

  return (
    <IconButton
      icon={Star}
      color={isFavorite ? 'favorite' : 'muted'}
      isFilled={isFavorite}
      label={t(isFavorite ? 'offerings.removeFavorite' : 'offerings.addFavorite', { name })}
      onPress={handlePress}
    />
  );
}
