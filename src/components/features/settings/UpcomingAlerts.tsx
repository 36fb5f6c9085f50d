import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeviceState } from '@/hooks/useStores';
import { joinParts } from '@/lib/joinParts';

const COLLAPSED_ALERT_COUNT = 4;

export function UpcomingAlerts(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const now = useCurrentMinute();
  const [isExpanded, setIsExpanded] = useState(false);
  const alerts = useDeviceState(({ scheduledAlerts }) => scheduledAlerts).filter(
    ({ fireAt }) => fireAt > now,
  );
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, COLLAPSED_ALERT_COUNT);

  return (
    <>
      <SectionHeader
        title={t('diagnostics.upcomingAlerts')}
        detail={t('diagnostics.alertCount', { count: alerts.length })}
      />
      <RowCard>
        {alerts.length === 0 && (
          <ListRow title={t('diagnostics.noAlerts')} caption={t('diagnostics.noAlertsCaption')} />
        )}
        {visibleAlerts.map(({ id, fireAt, title, body }) => (
          <ListRow key={id} title={title} caption={joinParts([formatInstant(fireAt), body])} />
        ))}
        {visibleAlerts.length < alerts.length && (
          <ListRow title={t('actions.showAll')} titleColor="accent" onPress={() => setIsExpanded(true)} />
        )}
      </RowCard>
    </>
  );
}
