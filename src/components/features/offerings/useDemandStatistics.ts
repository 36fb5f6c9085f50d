import { useTranslation } from 'react-i18next';
import type { Statistic } from '@/components/ui/StatisticsRow';
import type { Offering } from '@/domain/offering';
import { useFormatter } from '@/hooks/useFormatter';

export function useDemandStatistics({ status, finalPrice, competitionRate, lockupRate }: Offering): {
  competition: Statistic;
  lockup: Statistic;
} {
  const { t } = useTranslation();
  const { formatNumber, formatRatio } = useFormatter();
  // Both rates are published with the final price. After that, a missing one is unknown, not pending.
  const missingValue = finalPrice === null && status === 'active' ? t('offering.notAnnounced') : '–';
  return {
    competition: {
      label: t('offering.competitionRate'),
      value: competitionRate === null ? missingValue : formatRatio(competitionRate),
    },
    lockup: {
      label: t('offering.lockupRate'),
      value: lockupRate === null ? missingValue : `${formatNumber(lockupRate)}%`,
    },
  };
}
