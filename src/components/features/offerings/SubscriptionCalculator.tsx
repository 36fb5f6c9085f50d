import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { ValueRow } from '@/components/ui/ValueRow';
import { quantityInputSchema } from '@/domain/allocationForm';
import { parseNumberInput } from '@/domain/numberInput';
import { calculateDeposit, calculateProportionalShares } from '@/domain/offeringPrices';
import { useFormatter } from '@/hooks/useFormatter';

export function SubscriptionCalculator({
  unitPrice,
  isFinalPrice,
}: {
  unitPrice: number;
  isFinalPrice: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatWon, formatShares } = useFormatter();
  const [quantityText, setQuantityText] = useState('');
  // Never prefilled: the catalogue's competitionRate is the institutional rate, a different figure.
  const [rateText, setRateText] = useState('');
  const quantity = quantityInputSchema.safeParse(quantityText).data;
  const proportionalRate = parseNumberInput(rateText.replace(/:\s*1\s*$/, ''));

  return (
    <>
      <SectionHeader title={t('calculator.title')} />
      <Card className="gap-4 p-4">
        <TextField
          label={t('calculator.quantity')}
          unit={t('units.shareSuffix')}
          keyboardType="number-pad"
          value={quantityText}
          onChangeText={setQuantityText}
          error={quantityText !== '' && !quantity ? t('validation.quantity') : undefined}
        />
        <TextField
          label={t('calculator.rate')}
          hint={t('calculator.rateHint')}
          unit=": 1"
          keyboardType="decimal-pad"
          value={rateText}
          onChangeText={setRateText}
          error={rateText !== '' && !proportionalRate ? t('validation.rate') : undefined}
        />
        <View className="rounded-control bg-inset py-2">
          <ValueRow
            isCompact
            label={t('calculator.deposit')}
            value={quantity ? formatWon(calculateDeposit(quantity, unitPrice)) : '–'}
          />
          <ValueRow
            isCompact
            label={t('calculator.proportionalShares')}
            value={
              quantity && proportionalRate
                ? formatShares(calculateProportionalShares(quantity, proportionalRate))
                : '–'
            }
          />
        </View>
        <Text color="muted" className="px-1 text-sm">
          {t(isFinalPrice ? 'calculator.finalPriceNote' : 'calculator.bandNote', {
            price: formatWon(unitPrice),
          })}
        </Text>
      </Card>
    </>
  );
}
