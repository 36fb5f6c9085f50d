import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { FigureColumn } from '@/components/ui/FigureColumn';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { findHolderName } from '@/domain/personalData';
import {
  sumReturns,
  type RealizedSale,
  type ReturnDimension,
  type ReturnGroup,
  type ReturnTotals,
} from '@/domain/returns';
import { useAmountMask } from '@/hooks/useAmountMask';
import { useFormatter } from '@/hooks/useFormatter';
import { usePersonalData } from '@/hooks/useStores';
import { joinParts } from '@/lib/joinParts';
import { getProfitColor } from '@/lib/theme';

export function openSale({ sale }: RealizedSale): void {
  router.navigate({ pathname: '/sale', params: { saleId: sale.id } });
}

function ProfitFigures({ totals: { profit, returnRate } }: { totals: ReturnTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatSignedWon, formatSignedPercent } = useFormatter();
  const maskAmount = useAmountMask();
  if (returnRate === null) return <Badge color="warning" label={t('returns.priceNeeded')} />;
  return (
    <FigureColumn
      color={getProfitColor(profit)}
      figure={maskAmount(formatSignedWon(profit))}
      detail={formatSignedPercent(returnRate)}
    />
  );
}

export function SaleRow({ realizedSale }: { realizedSale: RealizedSale }): ReactNode {
  const { formatShares, formatDate } = useFormatter();
  const { sale, allocation, stockName } = realizedSale;
  const holderName = usePersonalData(({ holders }) => findHolderName(holders, allocation.holderId));
  return (
    <ListRow
      leading={<InitialsTile name={stockName} />}
      title={stockName}
      caption={joinParts([formatShares(sale.quantity), formatDate(sale.date, 'short'), holderName])}
      trailing={<ProfitFigures totals={sumReturns([realizedSale])} />}
      onPress={() => openSale(realizedSale)}
    />
  );
}

export function ReturnGroupRow({
  group,
  dimension,
}: {
  group: ReturnGroup;
  dimension: ReturnDimension;
}): ReactNode {
  const { t } = useTranslation();
  const [{ allocation, stockName }] = group.realizedSales;
  const holderName = usePersonalData(({ holders }) => findHolderName(holders, allocation.holderId));
  const title = {
    offering: stockName,
    brokerage: allocation.brokerage,
    holder: holderName ?? t('holders.self'),
  }[dimension];
  return (
    <ListRow
      leading={<InitialsTile name={title} />}
      title={title}
      caption={t('returns.saleCount', { count: group.realizedSales.length })}
      trailing={<ProfitFigures totals={group} />}
    />
  );
}
