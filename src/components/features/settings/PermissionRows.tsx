import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useDeviceState, usePersonalData } from '@/hooks/useStores';
import { requestAlertPermission, requestCapturePermission } from '@/services/permissions';

interface Props {
  title: string;
  isGranted: boolean;
  action?: { label: string; onPress: () => unknown };
}

function PermissionRow({ title, isGranted, action }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <IconTile icon={isGranted ? ShieldCheck : ShieldAlert} color={isGranted ? 'success' : 'danger'} />
      }
      title={title}
      caption={t(isGranted ? 'permissions.granted' : 'permissions.denied')}
      trailing={
        action && (
          <Text color="accent" className="max-w-[40%] text-right font-semibold text-sm">
            {action.label}
          </Text>
        )
      }
      onPress={action?.onPress}
    />
  );
}

export function CapturePermissionRow(): ReactNode {
  const { t } = useTranslation();
  const isGranted = useDeviceState(({ capturePermission }) => capturePermission === 'granted');
  const onPress = useAction(requestCapturePermission);
  return (
    <PermissionRow
      title={t('permissions.capture')}
      isGranted={isGranted}
      action={{ label: t('permissions.openSettings'), onPress }}
    />
  );
}

export function AlertPermissionRow(): ReactNode {
  const { t } = useTranslation();
  const isGranted = useDeviceState(({ alertPermission }) => alertPermission === 'granted');
  const onPress = useAction(requestAlertPermission);
  return (
    <PermissionRow
      title={t('permissions.alerts')}
      isGranted={isGranted}
      action={isGranted ? undefined : { label: t('permissions.allow'), onPress }}
    />
  );
}

export function AutoCaptureRow(): ReactNode {
  const { t } = useTranslation();
  const isOn = usePersonalData(({ settings }) => settings.autoCapture);
  const changeSettings = useChangeSettings();
  return (
    <SwitchRow
      leading={<IconTile icon={Zap} />}
      title={t('settings.autoCapture')}
      caption={t('settings.autoCaptureCaption')}
      isOn={isOn}
      onChange={(autoCapture) => changeSettings({ autoCapture })}
    />
  );
}
