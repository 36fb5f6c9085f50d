import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotFoundScreen } from '@/components/features/errors/NotFoundScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Offering } from '@/domain/offering';
import { getExpectedPrice } from '@/domain/offeringPrices';
import { getOfferingStage } from '@/domain/offeringStage';
import { useAction } from '@/hooks/useAction';
import { useSyncStatus } from '@/hooks/useCatalogueSync';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useOfferingIndex } from '@/hooks/useStores';
import { joinParts } from '@/lib/joinParts';
import { AnalysisSection } from './AnalysisSection';
import { CatalogueUnavailable, StaleCatalogueBanner } from './CatalogueStatus';
import { DateTimeline } from './DateTimeline';
import { FavoriteButton } from './FavoriteButton';
import { FinancialsSection } from './FinancialsSection';
import { PriceSummary } from './PriceSummary';
import { SubscriptionCalculator } from './SubscriptionCalculator';
import { SubscriptionFacts } from './SubscriptionFacts';

const DART_VIEWER_URL = 'https://dart.fss.or.kr/dsaf001/main.do';
const TITLE_SCROLL_OFFSET = 48;

function FilingLink({ receiptNumber }: { receiptNumber: string }): ReactNode {
  const { t } = useTranslation();
  const openFiling = useAction(() =>
    openURL(`${DART_VIEWER_URL}?rcpNo=${encodeURIComponent(receiptNumber)}`),
  );
  return (
    <Card>
      <ListRow
        role="link"
        title={t('offering.openFiling')}
        titleColor="accent"
        trailing={<Icon icon={ExternalLink} color="accent" size={18} />}
        onPress={openFiling}
      />
    </Card>
  );
}

function OfferingDetail({ offering }: { offering: Offering }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [isScrolled, setIsScrolled] = useState(false);
  const stage = getOfferingStage(offering, today);
  const price = getExpectedPrice(offering);

  const footer = stage !== 'withdrawn' && (
    <Button
      icon={Plus}
      label={t('offering.addAllocation')}
      onPress={() => router.navigate({ pathname: '/allocation', params: { offeringId: offering.id } })}
    />
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader
        title={isScrolled ? offering.name : undefined}
        action={<FavoriteButton offering={offering} />}
      />
      <ScrollContent
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
      >
        <View className="flex-row items-center gap-3 px-1">
          <InitialsTile name={offering.name} size="large" />
          <View className="flex-1">
            <Text role="heading" className="font-bold text-2xl">
              {offering.name}
            </Text>
            <Text color="muted" className="text-sm">
              {joinParts([t(`markets.${offering.market}`), offering.industry])}
            </Text>
          </View>
        </View>
        <StaleCatalogueBanner />
        {stage === 'withdrawn' && (
          <Banner icon={Ban} color="danger" message={t('offering.withdrawnNotice')} />
        )}
        <PriceSummary offering={offering} today={today} />
        <SectionHeader title={t('offering.schedule')} detail={formatDate(offering.subStart, 'year')} />
        <DateTimeline offering={offering} today={today} />
        <SectionHeader title={t('offering.facts')} />
        <SubscriptionFacts offering={offering} />
        <FinancialsSection offeringId={offering.id} />
        <AnalysisSection offering={offering} />
        {offering.filingReceiptNumber !== null && <FilingLink receiptNumber={offering.filingReceiptNumber} />}
        {price && stage !== 'withdrawn' && (
          <SubscriptionCalculator unitPrice={price.high} isFinalPrice={offering.finalPrice !== null} />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function OfferingDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const offering = useOfferingIndex().get(id);
  const { syncedAt, hasFailed } = useSyncStatus();

  if (offering) return <OfferingDetail key={id} offering={offering} />;
  if (syncedAt !== null) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>{hasFailed ? <CatalogueUnavailable /> : <RowsSkeleton rowCount={4} />}</ScrollContent>
    </Screen>
  );
}
