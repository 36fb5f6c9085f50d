import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import type { AllocationFields, AllocationFormValues } from '@/domain/allocationForm';
import { useOfferingIndex, usePersonalData } from '@/hooks/useStores';
import { translateError } from '@/lib/forms';
import type { AllocationDraft } from '@/services/createAllocationDraft';
import { BrokerageField } from './BrokerageField';
import { HolderField } from './HolderField';
import { LeadTimeField } from './LeadTimeField';
import { StockField } from './StockField';

interface Props {
  control: Control<AllocationFormValues, unknown, AllocationFields>;
  draft: AllocationDraft;
  quantityError: string | undefined;
}

export function AllocationFormFields({
  control,
  draft: { original, capture },
  quantityError,
}: Props): ReactNode {
  const { t } = useTranslation();
  const hasHolders = usePersonalData(({ holders }) => holders.length > 0);
  const stock = useController({ control, name: 'stock' });
  const brokerage = useController({ control, name: 'brokerage' });
  const holder = useController({ control, name: 'holderId' });
  const leadMinutes = useController({ control, name: 'alertLeadMinutes' });
  const offering = useOfferingIndex().get(stock.field.value.offeringId);

  return (
    <>
      <StockField
        value={stock.field.value}
        onChange={stock.field.onChange}
        error={translateError(t, stock.fieldState.error)}
        opensOnMount={capture?.offeringId === null}
      />
      <BrokerageField
        offering={offering}
        value={brokerage.field.value}
        onChange={brokerage.field.onChange}
        error={translateError(t, brokerage.fieldState.error)}
      />
      {(hasHolders || capture?.reason === 'unknownHolder') && (
        <HolderField
          value={holder.field.value}
          onChange={holder.field.onChange}
          maskedAccount={(capture ?? original)?.maskedAccount}
        />
      )}
      <FormTextField
        control={control}
        name="quantity"
        label={t('allocation.quantity')}
        unit={t('units.shareSuffix')}
        keyboardType="number-pad"
        error={quantityError}
        className="font-semibold"
      />
      <LeadTimeField
        offering={offering}
        value={leadMinutes.field.value}
        onChange={leadMinutes.field.onChange}
      />
      <FormTextField
        multiline
        control={control}
        name="memo"
        label={t('allocation.memo')}
        placeholder={t('allocation.memoPlaceholder')}
      />
    </>
  );
}
