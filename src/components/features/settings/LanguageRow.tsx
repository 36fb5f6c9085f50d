import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { settingsSchema } from '@/domain/settings';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { usePersonalData } from '@/hooks/useStores';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const language = usePersonalData(({ settings }) => settings.language);
  const changeSettings = useChangeSettings();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon={Languages} color="secondary" />}
        title={t('settings.language')}
        trailing={
          <Text color="muted" className="text-sm">
            {t(`settings.languages.${language}`)}
          </Text>
        }
        hasChevron
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionSheet
          title={t('settings.language')}
          options={settingsSchema.shape.language.options.map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={language}
          onSelect={(value) => changeSettings({ language: value })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
