import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Offering } from '@/domain/offering';
import { joinParts } from '@/lib/joinParts';
import { FavoriteButton } from './FavoriteButton';

export function openOffering({ id }: Offering): void {
  router.navigate({ pathname: '/offering/[id]', params: { id } });
}

function summarizeBrokerages(
  [firstBrokerage, ...otherBrokerages]: string[],
  t: TFunction,
): string | undefined {
  if (otherBrokerages.length === 0) return firstBrokerage;
  return t('offerings.brokeragesSummary', {
    name: firstBrokerage?.replace(/증권$/, ''),
    otherCount: otherBrokerages.length,
  });
}

interface Props {
  offering: Offering;
  badge: BadgeProps | null;
  /** Precedes the brokerages in the caption. */
  detail: string | null;
}

export function OfferingRow({ offering, badge, detail }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pr-1.5">
      <ListRow
        leading={<InitialsTile name={offering.name} />}
        title={offering.name}
        badges={badge && <Badge {...badge} />}
        caption={joinParts([detail, summarizeBrokerages(offering.brokerages, t)])}
        onPress={() => openOffering(offering)}
        className="flex-1 pr-0"
      />
      <FavoriteButton offering={offering} />
    </View>
  );
}
