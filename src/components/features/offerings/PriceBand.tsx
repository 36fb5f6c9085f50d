import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { getBandPosition, type PriceRange } from '@/domain/offeringPrices';
import { useFormatter } from '@/hooks/useFormatter';

/** The track spans the band and the final price, which can lie outside the band. */
export function PriceBand({ band, finalPrice }: { band: PriceRange; finalPrice: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatWonRange } = useFormatter();
  const trackLow = Math.min(band.low, finalPrice ?? band.low);
  const trackHigh = Math.max(band.high, finalPrice ?? band.high);

  if (trackLow === trackHigh) {
    return (
      <Text color="onPrimaryMuted" className="text-sm">
        {t('offering.singlePrice')}
      </Text>
    );
  }

  function toPercentage(priceDifference: number): `${number}%` {
    return `${(priceDifference / (trackHigh - trackLow)) * 100}%`;
  }

  return (
    <View className="gap-2">
      <View aria-hidden className="h-4 justify-center">
        <View className="h-1.5 rounded-full bg-onPrimary/20">
          <View
            className="absolute h-1.5 min-w-1.5 rounded-full bg-onPrimary/70"
            style={{ left: toPercentage(band.low - trackLow), right: toPercentage(trackHigh - band.high) }}
          />
        </View>
        {finalPrice !== null && (
          <View className="absolute left-0 right-4 h-4">
            <View
              className="h-4 w-4 rounded-full bg-onPrimary"
              style={{ left: toPercentage(finalPrice - trackLow) }}
            />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text color="onPrimaryMuted" className="text-sm">
          {finalPrice === null
            ? t('offering.pricePending')
            : t('offering.bandRange', { range: formatWonRange(band) })}
        </Text>
        {finalPrice !== null && (
          <Text color="onPrimary" className="font-semibold text-sm">
            {t(`offering.bandPositions.${getBandPosition(finalPrice, band)}`)}
          </Text>
        )}
      </View>
    </View>
  );
}
