import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCaption, SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import type { KstDate } from '@/domain/kst';
import type { Offering } from '@/domain/offering';
import { getExpectedPrice, getOfferingSize, getPriceBand } from '@/domain/offeringPrices';
import { useFormatter } from '@/hooks/useFormatter';
import { getStageBadge } from './getStageBadge';
import { PriceBand } from './PriceBand';
import { useDemandStatistics } from './useDemandStatistics';

export function PriceSummary({ offering, today }: { offering: Offering; today: KstDate }): ReactNode {
  const { t } = useTranslation();
  const { formatWonRange, formatCompactWonRange } = useFormatter();
  const { competition, lockup } = useDemandStatistics(offering);
  const price = getExpectedPrice(offering);
  const band = getPriceBand(offering);
  const size = getOfferingSize(offering);
  const isPriced = offering.finalPrice !== null;

  return (
    <SummaryCard
      statistics={[
        competition,
        lockup,
        { label: t('offering.size'), value: size ? formatCompactWonRange(size) : '–' },
      ]}
    >
      <SummaryCaption
        caption={t(isPriced ? 'offering.finalPrice' : 'offering.priceBand')}
        badge={getStageBadge(offering, today, t)}
      />
      <Text isTabular color="onPrimary" className={isPriced ? 'font-bold text-3xl' : 'font-bold text-2xl'}>
        {price ? formatWonRange(price) : t('offering.noPrice')}
      </Text>
      {band && (isPriced || offering.status === 'active') && (
        <PriceBand band={band} finalPrice={offering.finalPrice} />
      )}
    </SummaryCard>
  );
}
