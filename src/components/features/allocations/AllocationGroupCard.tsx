import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import User from 'lucide-react-native/icons/user';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { openOffering } from '@/components/features/offerings/OfferingRow';
import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ValueRow } from '@/components/ui/ValueRow';
import {
  groupHoldingsByBrokerage,
  sumHoldings,
  type AllocationGroup,
  type Holding,
} from '@/domain/allocationGroups';
import type { KstDate } from '@/domain/kst';
import { findHolderName } from '@/domain/personalData';
import { useAmountMask } from '@/hooks/useAmountMask';
import { useFormatter } from '@/hooks/useFormatter';
import { usePersonalData } from '@/hooks/useStores';
import { formatDDay } from '@/lib/formatDDay';
import { joinParts } from '@/lib/joinParts';
import { mergeClassNames } from '@/lib/mergeClassNames';

interface Props {
  group: AllocationGroup;
  today: KstDate;
}

function DDayBadge({ group, today }: Props): ReactNode {
  const { t } = useTranslation();
  if (group.stage === 'withdrawn') return <Badge color="danger" label={t('status.withdrawn')} />;
  const isToday = group.listingDate === today;
  return (
    <View className={mergeClassNames('rounded-tile px-2.5 py-1.5', isToday ? 'bg-primary' : 'bg-inset')}>
      <Text color={isToday ? 'onPrimary' : 'foreground'} className="font-bold text-sm">
        {formatDDay(group.listingDate, today, t)}
      </Text>
    </View>
  );
}

function HoldingRow({ holding: { allocation, remainingQuantity } }: { holding: Holding }): ReactNode {
  const { t } = useTranslation();
  const { formatShares } = useFormatter();
  const holderName = usePersonalData(({ holders }) => findHolderName(holders, allocation.holderId));
  const remainder =
    remainingQuantity === 0
      ? t('myIpos.soldOut')
      : t('myIpos.remaining', { shares: formatShares(remainingQuantity) });

  return (
    <ListRow
      title={allocation.brokerage}
      badges={
        <>
          {allocation.source === 'auto' ? (
            <Badge icon={Zap} color="accent" label={t('source.auto')} />
          ) : (
            <Badge label={t('source.manual')} />
          )}
          {holderName !== undefined && <Badge icon={User} color="info" label={holderName} />}
        </>
      }
      caption={joinParts([remainingQuantity < allocation.quantity && remainder, allocation.memo])}
      captionLineCount={2}
      trailing={
        <Text isTabular className="font-bold">
          {formatShares(allocation.quantity)}
        </Text>
      }
      hasChevron
      onPress={() => router.navigate({ pathname: '/allocation', params: { allocationId: allocation.id } })}
    />
  );
}

/** Every save rebuilds all groups, so they are compared by what they show. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.today === next.today &&
    previous.group.offering === next.group.offering &&
    previous.group.holdings.length === next.group.holdings.length &&
    previous.group.holdings.every((holding, index) => shallow(holding, next.group.holdings[index]))
  );
}

export const AllocationGroupCard = memo(function AllocationGroupCard({ group, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatShares, formatWon, formatDate } = useFormatter();
  const maskAmount = useAmountMask();
  const { name, offering, listingDate, holdings } = group;
  const { quantity, cost } = sumHoldings(holdings);
  const sharedBrokerages = groupHoldingsByBrokerage(holdings).filter(
    (subtotal) => subtotal.holdings.length > 1,
  );
  const isTradable = !offering || (listingDate !== null && listingDate <= today);
  const unsoldAllocation = holdings.find(({ remainingQuantity }) => remainingQuantity > 0)?.allocation;

  return (
    <RowCard>
      <ListRow
        leading={<InitialsTile name={name} />}
        title={name}
        caption={joinParts([
          t('myIpos.total', { shares: formatShares(quantity) }),
          cost !== null && maskAmount(formatWon(cost)),
          listingDate !== null &&
            listingDate !== today &&
            t('offerings.listingOn', { date: formatDate(listingDate, 'short') }),
        ])}
        trailing={<DDayBadge group={group} today={today} />}
        onPress={offering && (() => openOffering(offering))}
      />
      {holdings.map((holding) => (
        <HoldingRow key={holding.allocation.id} holding={holding} />
      ))}
      {sharedBrokerages.map((subtotal) => (
        <ValueRow
          key={subtotal.brokerage}
          label={t('myIpos.subtotal', { brokerage: subtotal.brokerage })}
          value={formatShares(subtotal.quantity)}
        />
      ))}
      {isTradable && unsoldAllocation && (
        <Touchable
          onPress={() =>
            router.navigate({ pathname: '/sale', params: { allocationId: unsoldAllocation.id } })
          }
          className="flex-row items-center justify-center gap-1.5"
        >
          <Icon icon={HandCoins} color="accent" size={16} />
          <Text color="accent" className="font-semibold text-sm">
            {t('sale.record')}
          </Text>
        </Touchable>
      )}
    </RowCard>
  );
}, arePropsEqual);
