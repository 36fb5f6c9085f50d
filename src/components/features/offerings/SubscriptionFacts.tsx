import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { getListingInstant, type Offering } from '@/domain/offering';
import { getListingDayLimits } from '@/domain/offeringPrices';
import { useFormatter } from '@/hooks/useFormatter';

export function SubscriptionFacts({ offering }: { offering: Offering }): ReactNode {
  const { t } = useTranslation();
  const { formatShares, formatWonRange, formatInstant } = useFormatter();
  const { brokerages, offeredShareCount, stockCode } = offering;
  const listingInstant = getListingInstant(offering);
  const priceLimits = getListingDayLimits(offering);

  return (
    <RowCard>
      <ValueRow label={t('offering.brokerages')} value={brokerages.join(', ') || t('common.undecided')} />
      {offeredShareCount !== null && (
        <ValueRow label={t('offering.shareCount')} value={formatShares(offeredShareCount)} />
      )}
      {listingInstant && <ValueRow label={t('offering.listingTime')} value={formatInstant(listingInstant)} />}
      {priceLimits && <ValueRow label={t('offering.priceLimits')} value={formatWonRange(priceLimits)} />}
      {stockCode !== null && <ValueRow label={t('offering.stockCode')} value={stockCode} />}
    </RowCard>
  );
}
