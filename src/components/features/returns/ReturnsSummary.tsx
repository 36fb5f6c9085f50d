import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { SummaryCaption, SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import type { YearReturns } from '@/domain/returns';
import { useAmountMask } from '@/hooks/useAmountMask';
import { useFormatter } from '@/hooks/useFormatter';
import { openSale } from './ReturnRows';

export function ReturnsSummary({ yearReturns }: { yearReturns: YearReturns }): ReactNode {
  const { t } = useTranslation();
  const { formatSignedWon, formatSignedPercent } = useFormatter();
  const maskAmount = useAmountMask();
  const { profit, returnRate, stockCount, profitableStockCount, realizedSales } = yearReturns;
  const unpricedSales = realizedSales.filter(({ amounts }) => amounts === null);
  const [firstUnpricedSale] = unpricedSales;

  return (
    <>
      <SummaryCard
        statistics={[
          { label: t('returns.rate'), value: returnRate === null ? '–' : formatSignedPercent(returnRate) },
          { label: t('returns.soldStocks'), value: t('units.stocks', { count: stockCount }) },
          { label: t('returns.profitableStocks'), value: t('units.stocks', { count: profitableStockCount }) },
        ]}
      >
        <SummaryCaption caption={t('returns.realizedProfit')} />
        <Text
          isTabular
          adjustsFontSizeToFit
          numberOfLines={1}
          color="onPrimary"
          className="font-bold text-3xl"
        >
          {maskAmount(formatSignedWon(profit))}
        </Text>
      </SummaryCard>
      {firstUnpricedSale && (
        <Banner
          icon={CircleAlert}
          color="warning"
          message={t('returns.unpricedSales', { count: unpricedSales.length })}
          onPress={() => openSale(firstUnpricedSale)}
        />
      )}
    </>
  );
}
