import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { applySaleEdit, type SaleEdit } from '@/domain/applySaleEdit';
import { listRealizedSales } from '@/domain/returns';
import { useFormatter } from '@/hooks/useFormatter';
import { useOfferingIndex, usePersonalData } from '@/hooks/useStores';
import { getProfitColor } from '@/lib/theme';

/** Applies the edit to a copy of the data, so that it shows exactly what Returns will show. */
export function SalePreview({ edit }: { edit: SaleEdit }): ReactNode {
  const { t } = useTranslation();
  const { formatWon, formatSignedWon } = useFormatter();
  const offeringIndex = useOfferingIndex();
  const result = applySaleEdit(
    usePersonalData((data) => data),
    edit,
    offeringIndex,
  );
  if (result.status !== 'applied') return null;

  const allocationSales = result.data.sales.filter(
    ({ allocationId }) => allocationId === edit.fields.allocationId,
  );
  const realizedSales = listRealizedSales(result.data.allocations, allocationSales, offeringIndex);
  const amounts = realizedSales.find(({ sale }) => sale.id === edit.saleId)?.amounts;
  if (!amounts) return null;

  return (
    <RowCard>
      <View className="py-2">
        <ValueRow isCompact label={t('sale.proceeds')} value={formatWon(amounts.proceeds)} />
        <ValueRow isCompact label={t('sale.cost')} value={formatSignedWon(-amounts.cost)} />
        <ValueRow isCompact label={t('sale.charges')} value={formatSignedWon(-amounts.charges)} />
      </View>
      <ValueRow
        label={t('sale.profit')}
        value={formatSignedWon(amounts.profit)}
        valueColor={getProfitColor(amounts.profit)}
      />
    </RowCard>
  );
}
