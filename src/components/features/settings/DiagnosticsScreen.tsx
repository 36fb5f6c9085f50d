import { openSettings } from 'expo-linking';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BellRing from 'lucide-react-native/icons/bell-ring';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Paragraph } from '@/components/ui/Paragraph';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ValueRow } from '@/components/ui/ValueRow';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeviceState, usePersonalData } from '@/hooks/useStores';
import { useToast } from '@/hooks/useToast';
import { sendTestAlert } from '@/services/sendTestAlert';
import { AlertPermissionRow, AutoCaptureRow, CapturePermissionRow } from './PermissionRows';
import { UpcomingAlerts } from './UpcomingAlerts';

const ALERT_HELP_TOPICS = [{ topic: 'focus', icon: Moon }] as const;
const CAPTURE_HELP_TOPICS = [
  { topic: 'preview', icon: MessageCircle },
  { topic: 'restricted', icon: LockKeyhole },
  { topic: 'battery', icon: BatteryLow },
] as const;

function LastCaptureRow(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const receivedAt = usePersonalData(({ captures }) => captures.at(-1)?.receivedAt);
  return (
    <ValueRow
      label={t('diagnostics.lastCapture')}
      value={receivedAt ? formatInstant(receivedAt) : t('diagnostics.noCapture')}
    />
  );
}

export function DiagnosticsScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { captureSource } = useAppContext();
  const canAlert = useDeviceState(({ alertPermission }) => alertPermission === 'granted');
  const helpTopics = captureSource ? [...CAPTURE_HELP_TOPICS, ...ALERT_HELP_TOPICS] : ALERT_HELP_TOPICS;
  const openAppSettings = useAction(() => openSettings());

  const handleTestAlert = useAction(async (context) => {
    await sendTestAlert(context);
    showToast({ tone: 'success', message: t('diagnostics.testSent') });
  });

  return (
    <Screen>
      <ScreenHeader title={t('diagnostics.title')} />
      <ScrollContent>
        <RowCard>
          <AlertPermissionRow />
          {captureSource && <CapturePermissionRow />}
          {captureSource && <AutoCaptureRow />}
          {captureSource && <LastCaptureRow />}
        </RowCard>
        <Button
          variant="tinted"
          icon={BellRing}
          label={t('diagnostics.sendTest')}
          isDisabled={!canAlert}
          onPress={handleTestAlert}
        />
        <UpcomingAlerts />
        <SectionHeader title={t('diagnostics.helpTitle')} />
        <RowCard>
          {helpTopics.map(({ topic, icon }) => (
            <Paragraph
              key={topic}
              icon={icon}
              title={t(`diagnostics.help.${topic}.title`)}
              text={t(`diagnostics.help.${topic}.text`)}
            />
          ))}
          <ListRow
            title={t('diagnostics.openAppSettings')}
            titleColor="accent"
            hasChevron
            onPress={openAppSettings}
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
