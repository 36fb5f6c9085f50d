import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { getYear, type KstDate } from '@/domain/kst';
import { getListingDate, type Offering } from '@/domain/offering';
import { getExpectedPrice } from '@/domain/offeringPrices';
import { useFormatter } from '@/hooks/useFormatter';
import { getStageBadge } from './getStageBadge';
import { OfferingRow } from './OfferingRow';
import { useDemandStatistics } from './useDemandStatistics';

export const OfferingCard = memo(function OfferingCard({
  offering,
  today,
}: {
  offering: Offering;
  today: KstDate;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWonRange } = useFormatter();
  const { competition, lockup } = useDemandStatistics(offering);
  const price = getExpectedPrice(offering);
  const listingDate = getListingDate(offering);
  const isPastYear = getYear(offering.subEnd) < getYear(today);

  const dateText =
    listingDate !== null && offering.subEnd < today
      ? t('offerings.listingOn', {
          date: formatDate(listingDate, listingDate < today ? 'shortWithYear' : 'short'),
        })
      : `${formatDate(offering.subStart, isPastYear ? 'shortWithYear' : 'short')} – ${formatDate(offering.subEnd, 'short')}`;
  const priceStatistic = {
    label: t(offering.finalPrice === null ? 'offering.priceBand' : 'offering.price'),
    value: price ? formatWonRange(price) : t('common.undecided'),
  };

  return (
    <RowCard>
      <OfferingRow offering={offering} badge={getStageBadge(offering, today, t)} detail={dateText} />
      <View className="px-2 py-3">
        <StatisticsRow
          statistics={[priceStatistic, competition, ...(offering.lockupRate === null ? [] : [lockup])]}
        />
      </View>
    </RowCard>
  );
});
