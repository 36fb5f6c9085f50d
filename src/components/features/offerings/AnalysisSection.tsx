import { useQuery } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card, RowCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Paragraph } from '@/components/ui/Paragraph';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Offering } from '@/domain/offering';
import { isAnalysisOutdated, type Analysis } from '@/domain/offeringDetails';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter, useLanguage } from '@/hooks/useFormatter';
import { getAnalysisQueryOptions } from '@/services/offeringDetails';

const SECTIONS = [
  { field: 'overview', icon: Building },
  { field: 'financials', icon: ChartColumn },
  { field: 'demand', icon: Users },
] as const;

function AnalysisSkeleton(): ReactNode {
  return (
    <Skeleton>
      <RowCard>
        {SECTIONS.map(({ field }) => (
          <View key={field} className="gap-2.5 p-4">
            <SkeletonBlock className="h-5 w-28" />
            <SkeletonBlock className="w-full" />
            <SkeletonBlock className="w-3/5" />
          </View>
        ))}
      </RowCard>
    </Skeleton>
  );
}

interface AnalysisCardProps {
  analysis: Analysis;
  isOutdated: boolean;
  isOfflineCopy: boolean;
}

function AnalysisCard({ analysis, isOutdated, isOfflineCopy }: AnalysisCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard>
      <View className="flex-row flex-wrap items-center gap-1.5 px-4 py-3">
        <Badge icon={Sparkles} color="accent" label={t('analysis.aiLabel')} />
        {isOutdated && <Badge icon={Clock} color="warning" label={t('analysis.outdated')} />}
        {isOfflineCopy && <Badge icon={CloudOff} label={t('analysis.offlineCopy')} />}
        <Text color="muted" className="shrink grow text-right text-xs">
          {analysis.modelVersion}
        </Text>
      </View>
      {SECTIONS.map(({ field, icon }) => (
        <Paragraph key={field} icon={icon} title={t(`analysis.${field}`)} text={analysis[field]} />
      ))}
    </RowCard>
  );
}

export function AnalysisSection({ offering }: { offering: Offering }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const queryOptions = getAnalysisQueryOptions(useAppContext(), offering.id, useLanguage());
  const { data: analysis, isPending, isError, refetch } = useQuery(queryOptions);

  function renderContent(): ReactNode {
    if (analysis) {
      return (
        <AnalysisCard
          analysis={analysis}
          isOutdated={isAnalysisOutdated(analysis, offering)}
          isOfflineCopy={isError}
        />
      );
    }
    if (isPending) return <AnalysisSkeleton />;
    return (
      <Card>
        {isError ? (
          <EmptyState
            icon={CloudOff}
            title={t('analysis.failedTitle')}
            description={t('analysis.failedDescription')}
            action={{ label: t('actions.retry'), onPress: refetch }}
          />
        ) : (
          <EmptyState
            icon={Sparkles}
            title={t('analysis.missingTitle')}
            description={t('analysis.missingDescription')}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      <SectionHeader
        icon={Sparkles}
        title={t('analysis.title')}
        detail={
          analysis ? t('analysis.generatedAt', { time: formatInstant(analysis.generatedAt) }) : undefined
        }
      />
      <Banner icon={Info} message={t('analysis.notice')} />
      {renderContent()}
    </>
  );
}
