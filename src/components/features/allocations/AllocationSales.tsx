import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Allocation } from '@/domain/allocation';
import { isBeforeListing } from '@/domain/offering';
import { getSoldQuantity } from '@/domain/sale';
import { useAmountMask } from '@/hooks/useAmountMask';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useOfferingIndex, usePersonalData } from '@/hooks/useStores';
import { joinParts } from '@/lib/joinParts';

export function AllocationSales({ allocation }: { allocation: Allocation }): ReactNode {
  const { t } = useTranslation();
  const { formatShares, formatWon, formatDate } = useFormatter();
  const maskAmount = useAmountMask();
  const isUnlisted = isBeforeListing(useToday(), useOfferingIndex().get(allocation.offeringId));
  const sales = usePersonalData((data) => data.sales).filter(
    ({ allocationId }) => allocationId === allocation.id,
  );

  if (isUnlisted && sales.length === 0) return null;
  return (
    <Field label={t('allocation.sales')}>
      <RowCard>
        {sales.map(({ id, date, quantity, unitPrice, source }) => (
          <ListRow
            key={id}
            title={`${formatShares(quantity)} × ${maskAmount(formatWon(unitPrice))}`}
            caption={joinParts([formatDate(date, 'shortWithYear'), t(`source.${source}`)])}
            hasChevron
            onPress={() => router.navigate({ pathname: '/sale', params: { saleId: id } })}
          />
        ))}
        {getSoldQuantity(sales, allocation.id) < allocation.quantity && (
          <ListRow
            leading={<Icon icon={Plus} color="accent" size={18} />}
            title={t('sale.record')}
            titleColor="accent"
            onPress={() => router.navigate({ pathname: '/sale', params: { allocationId: allocation.id } })}
          />
        )}
      </RowCard>
    </Field>
  );
}
