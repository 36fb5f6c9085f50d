import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { isUnmatched } from '@/domain/capture/capturedMessage';
import { getVisibleNotices, type Notice } from '@/domain/capture/notice';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeviceState, usePersonalData } from '@/hooks/useStores';
import { dismissNotice } from '@/services/capture/dismissals';
import { requestAlertPermission } from '@/services/permissions';
import { reconcileAlerts } from '@/services/reconcileAlerts';
import { openPasteForm } from './PasteSheet';

function AlertBanner(): ReactNode {
  const { t } = useTranslation();
  const permission = useDeviceState((state) => state.alertPermission);
  const hasFailed = useDeviceState((state) => state.alertReconciliation === 'failed');
  const requestPermission = useAction(requestAlertPermission);
  const retryScheduling = useAction(reconcileAlerts);

  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Banner icon={BellOff} color="danger" message={t('myIpos.alertsDenied')} onPress={requestPermission} />
    );
  }
  return (
    hasFailed && (
      <Banner icon={BellOff} color="danger" message={t('myIpos.alertsFailed')} onPress={retryScheduling} />
    )
  );
}

function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const handleDismiss = useAction((context) => dismissNotice(context, notice.id));

  if (notice.kind === 'zeroAllocation') {
    const message = t('notices.zeroAllocation', { name: notice.stockName, brokerage: notice.brokerage });
    return <Banner icon={CircleSlash} message={message} onDismiss={handleDismiss} />;
  }
  return (
    <Banner
      icon={EyeOff}
      message={t('notices.hiddenContent', { time: formatInstant(notice.receivedAt) })}
      onDismiss={handleDismiss}
    >
      <Button
        isCompact
        variant="secondary"
        label={t('notices.help')}
        onPress={() => router.navigate('/diagnostics')}
        className="shrink grow"
      />
      <Button
        isCompact
        variant="tinted"
        label={t('paste.title')}
        onPress={openPasteForm}
        className="shrink grow"
      />
    </Banner>
  );
}

export function AttentionBanners(): ReactNode {
  const { t } = useTranslation();
  const inboxCount = usePersonalData(({ captures }) => captures.filter(isUnmatched).length);
  const notices = usePersonalData((data) => data.notices);

  return (
    <>
      <AlertBanner />
      {inboxCount > 0 && (
        <Banner
          icon={Inbox}
          color="warning"
          message={t('myIpos.inboxBanner', { count: inboxCount })}
          onPress={() => router.navigate('/inbox')}
        />
      )}
      {getVisibleNotices(notices).map((notice) => (
        <NoticeBanner key={notice.id} notice={notice} />
      ))}
    </>
  );
}
