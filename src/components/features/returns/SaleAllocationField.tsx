import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/SelectField';
import { getStockName } from '@/domain/allocation';
import type { Holding } from '@/domain/allocationGroups';
import { findHolderName } from '@/domain/personalData';
import { useFormatter } from '@/hooks/useFormatter';
import { useOfferingIndex, usePersonalData } from '@/hooks/useStores';
import { joinParts } from '@/lib/joinParts';

interface Props {
  candidates: Holding[];
  value: Holding | undefined;
  onChange: (holding: Holding) => void;
}

export function SaleAllocationField({ candidates, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatShares } = useFormatter();
  const offeringIndex = useOfferingIndex();
  const holders = usePersonalData((data) => data.holders);

  const options = candidates.map((holding) => {
    const { allocation } = holding;
    const label = joinParts([
      getStockName(allocation, offeringIndex),
      allocation.brokerage,
      findHolderName(holders, allocation.holderId),
    ]);
    return { value: allocation.id, label, holding };
  });

  function describeHolding({ allocation, remainingQuantity }: Holding): string {
    return joinParts([
      t('sale.available', { shares: formatShares(remainingQuantity) }),
      allocation.maskedAccount,
    ]);
  }

  return (
    <SelectField
      label={t('sale.allocation')}
      placeholder={t('sale.allocationPlaceholder')}
      hint={value && describeHolding(value)}
      error={candidates.length === 0 ? t('sale.noCandidates') : undefined}
      options={options}
      selectedOption={options.find(({ holding }) => holding === value)}
      onSelect={({ holding }) => onChange(holding)}
      getCaption={({ holding }) => describeHolding(holding)}
    />
  );
}
