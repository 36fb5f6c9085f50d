import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LeadTimeChips } from '@/components/features/allocations/LeadTimeChips';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabScreen } from '@/components/layout/TabScreen';
import { Card, RowCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Paragraph } from '@/components/ui/Paragraph';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useAppContext } from '@/hooks/useAppContext';
import { usePersonalData } from '@/hooks/useStores';
import { DeleteAllRow } from './DeleteAllRow';
import { LanguageRow } from './LanguageRow';
import { AutoCaptureRow, CapturePermissionRow } from './PermissionRows';

const THEME_OPTIONS = [
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
  { value: 'system', icon: Smartphone },
] as const;

function LinkRow({ icon, title, route }: { icon: LucideIcon; title: string; route: string }): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} color="secondary" />}
      title={title}
      hasChevron
      onPress={() => router.navigate(route)}
    />
  );
}

export const SettingsScreen = memo(function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { captureSource } = useAppContext();
  const settings = usePersonalData((data) => data.settings);
  const changeSettings = useChangeSettings();

  return (
    <TabScreen title={t('settings.title')}>
      <ScrollContent contentContainerClassName="gap-5">
        <Field label={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            options={THEME_OPTIONS.map((option) => ({
              ...option,
              label: t(`settings.themes.${option.value}`),
            }))}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
        </Field>

        <Field label={t('settings.alerts')}>
          <RowCard>
            <View className="gap-2 p-4">
              <ListRow
                title={t('settings.defaultLeadTimes')}
                caption={t('settings.defaultLeadTimesCaption')}
                className="min-h-0 p-0"
              />
              <LeadTimeChips
                value={settings.defaultLeadMinutes}
                onChange={(defaultLeadMinutes) => changeSettings({ defaultLeadMinutes })}
              />
            </View>
            <SwitchRow
              leading={<IconTile icon={Star} color="warning" />}
              title={t('settings.reminders')}
              caption={t('settings.remindersCaption')}
              isOn={settings.subscriptionReminders}
              onChange={(subscriptionReminders) => changeSettings({ subscriptionReminders })}
            />
            <LinkRow icon={Activity} title={t('diagnostics.title')} route="/diagnostics" />
          </RowCard>
        </Field>

        {captureSource && (
          <Field label={t('settings.capture')}>
            <RowCard>
              <AutoCaptureRow />
              <CapturePermissionRow />
            </RowCard>
          </Field>
        )}

        <Field label={t('settings.general')}>
          <RowCard>
            <LanguageRow />
            <LinkRow icon={Users} title={t('holders.title')} route="/holders" />
            <LinkRow icon={Download} title={t('backup.title')} route="/backup" />
            <LinkRow icon={Lock} title={t('privacy.title')} route="/privacy" />
          </RowCard>
        </Field>

        <View className="gap-3">
          <Card>
            <Paragraph icon={ShieldAlert} title={t('disclaimer.title')} text={t('disclaimer.text')} />
          </Card>
          <DeleteAllRow />
        </View>
        <Text color="muted" className="text-center text-sm">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </TabScreen>
  );
});
