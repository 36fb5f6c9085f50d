import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SummaryCaption, SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import {
  findNextListing,
  sumHoldings,
  type AllocationGroup,
  type NextListing,
} from '@/domain/allocationGroups';
import { toKstDate } from '@/domain/kst';
import { useAmountMask } from '@/hooks/useAmountMask';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeviceState } from '@/hooks/useStores';
import { formatDDay } from '@/lib/formatDDay';

function NextListingHeadline({
  listing: { group, listsAt },
  now,
}: {
  listing: NextListing;
  now: Date;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const alertIds = group.holdings.flatMap(({ allocation }) => allocation.scheduledAlertIds);
  const nextAlert = useDeviceState(({ scheduledAlerts }) =>
    scheduledAlerts.find(({ id, fireAt }) => fireAt > now && alertIds.includes(id)),
  );
  const today = toKstDate(now);
  const isToday = group.listingDate === today;

  function formatCountdown(): string {
    if (!isToday) return t('status.listingIn', { dDay: formatDDay(group.listingDate, today, t) });
    const minuteCount = differenceInMinutes(listsAt, now);
    if (minuteCount <= 0) return t('myIpos.listedToday');
    if (minuteCount < 60) return t('myIpos.minutesLeft', { minutes: minuteCount });
    return t('myIpos.hoursLeft', { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 });
  }

  return (
    <>
      <SummaryCaption
        caption={
          isToday
            ? t('myIpos.listsTodayAt', { time: formatInstant(listsAt, 'time') })
            : t('myIpos.listsAt', { time: formatInstant(listsAt) })
        }
        badge={
          nextAlert && {
            icon: Bell,
            label: t('myIpos.nextAlert', { time: formatInstant(nextAlert.fireAt, 'time') }),
          }
        }
      />
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Text color="onPrimary" className="max-w-full font-bold text-2xl">
          {group.name}
        </Text>
        <Text color="onPrimaryMuted" className="font-semibold text-lg">
          {formatCountdown()}
        </Text>
      </View>
    </>
  );
}

export function NextListingCard({ groups }: { groups: AllocationGroup[] }): ReactNode {
  const { t } = useTranslation();
  const { formatShares, formatWon } = useFormatter();
  const maskAmount = useAmountMask();
  const now = useCurrentMinute();
  // A free-text stock never gets a listing date, so it is not waiting for one.
  const pendingGroups = groups.filter(
    ({ offering, stage }) => offering && (stage === 'upcoming' || stage === 'unscheduled'),
  );
  const { quantity, cost } = sumHoldings(pendingGroups.flatMap(({ holdings }) => holdings));
  const nextListing = findNextListing(pendingGroups, now);

  const statistics = [
    { label: t('myIpos.pendingStocks'), value: t('units.stocks', { count: pendingGroups.length }) },
    { label: t('myIpos.allottedQuantity'), value: formatShares(quantity) },
    { label: t('myIpos.allottedAmount'), value: cost === null ? '–' : maskAmount(formatWon(cost)) },
  ];

  return (
    <SummaryCard statistics={pendingGroups.length > 0 ? statistics : undefined}>
      {nextListing ? (
        <NextListingHeadline listing={nextListing} now={now} />
      ) : (
        <>
          <SummaryCaption caption={t('myIpos.nextListing')} />
          <Text color="onPrimary" className="font-bold text-xl">
            {t(pendingGroups.length > 0 ? 'myIpos.awaitingDate' : 'myIpos.noNextListing')}
          </Text>
        </>
      )}
    </SummaryCard>
  );
}
