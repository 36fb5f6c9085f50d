import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/ui/FormTextField';
import { parseIntegerInput, toIntegerInput } from '@/domain/numberInput';
import type { Market } from '@/domain/offering';
import { calculateSaleTax, getTaxBasisPoints } from '@/domain/sale';
import type { SaleFields, SaleFormValues } from '@/domain/saleForm';

interface Props {
  control: Control<SaleFormValues, unknown, SaleFields>;
  market: Market | undefined;
  quantityError: string | undefined;
}

function FieldPair({ children: [left, right] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">{left}</View>
      <View className="flex-1">{right}</View>
    </View>
  );
}

export function SaleAmountFields({ control, market, quantityError }: Props): ReactNode {
  const { t } = useTranslation();
  const [date, quantity, unitPrice, offerPrice] = useWatch({
    control,
    name: ['date', 'quantity', 'unitPrice', 'offerPrice'],
  });
  const defaultTax = calculateSaleTax(
    { date, quantity: parseIntegerInput(quantity) ?? 0, unitPrice: parseIntegerInput(unitPrice) ?? 0 },
    market,
  );
  const wonFieldProps = { control, unit: t('units.wonSuffix'), keyboardType: 'number-pad' } as const;

  return (
    <>
      <FieldPair>
        <FormTextField
          control={control}
          name="quantity"
          label={t('sale.quantity')}
          unit={t('units.shareSuffix')}
          keyboardType="number-pad"
          error={quantityError}
        />
        <FormTextField {...wonFieldProps} name="unitPrice" label={t('sale.unitPrice')} />
      </FieldPair>
      <FieldPair>
        <FormTextField {...wonFieldProps} name="commission" label={t('sale.commission')} placeholder="0" />
        <FormTextField
          {...wonFieldProps}
          name="tax"
          label={t('sale.tax')}
          placeholder={toIntegerInput(defaultTax)}
          hint={t('sale.taxHint', { rate: (getTaxBasisPoints(date, market) / 100).toFixed(2) })}
        />
      </FieldPair>
      <FieldPair>
        <FormTextField
          {...wonFieldProps}
          name="offerPrice"
          label={t('offering.price')}
          hint={offerPrice === '' ? t('sale.offerPriceHint') : undefined}
        />
        <FormTextField
          {...wonFieldProps}
          name="subscriptionFee"
          label={t('sale.subscriptionFee')}
          placeholder="0"
          hint={t('sale.subscriptionFeeHint')}
        />
      </FieldPair>
    </>
  );
}
