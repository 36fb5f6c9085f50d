import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FigureColumn } from '@/components/ui/FigureColumn';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import type { BrokerageGroup } from '@/domain/allocationGroups';
import { useAmountMask } from '@/hooks/useAmountMask';
import { useFormatter } from '@/hooks/useFormatter';
import { joinParts } from '@/lib/joinParts';

export function BrokerageTotalCard({ group }: { group: BrokerageGroup }): ReactNode {
  const { t } = useTranslation();
  const { formatShares, formatWon } = useFormatter();
  const maskAmount = useAmountMask();
  const { brokerage, holdings, quantity, remainingQuantity, cost } = group;

  return (
    <Card>
      <ListRow
        leading={<InitialsTile name={brokerage} />}
        title={brokerage}
        caption={joinParts([
          t('myIpos.allocationCount', { count: holdings.length }),
          t('myIpos.remaining', { shares: formatShares(remainingQuantity) }),
        ])}
        trailing={
          <FigureColumn
            figure={formatShares(quantity)}
            detail={cost === null ? null : maskAmount(formatWon(cost))}
          />
        }
      />
    </Card>
  );
}
