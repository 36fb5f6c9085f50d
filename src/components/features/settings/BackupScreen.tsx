import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Banner } from '@/components/ui/Banner';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { usePersonalData } from '@/hooks/useStores';
import { exportBackup } from '@/services/backup';
import { exportCsv } from '@/services/exportCsv';
import { RestoreRow } from './RestoreRow';

const COUNTED_COLLECTIONS = ['allocations', 'sales', 'favorites'] as const;

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const personalData = usePersonalData((data) => data);
  const shareBackup = useAction(exportBackup);
  const shareCsv = useAction(exportCsv);
  const statistics = COUNTED_COLLECTIONS.map((collection) => ({
    label: t(`backup.collections.${collection}`),
    value: formatNumber(personalData[collection].length),
  }));

  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      <ScrollContent>
        <SummaryCard statistics={statistics}>
          <Text color="onPrimary" className="font-bold text-xl">
            {t('backup.headline')}
          </Text>
          <Text color="onPrimaryMuted">{t('backup.summary')}</Text>
        </SummaryCard>
        <RowCard>
          <ListRow
            leading={<IconTile icon={Download} />}
            title={t('backup.export')}
            caption={t('backup.exportCaption')}
            hasChevron
            onPress={shareBackup}
          />
          <RestoreRow />
          <ListRow
            leading={<IconTile icon={FileSpreadsheet} color="success" />}
            title={t('backup.exportCsv')}
            caption={t('backup.exportCsvCaption')}
            hasChevron
            onPress={shareCsv}
          />
        </RowCard>
        <Banner icon={Info} message={t('backup.notice')} />
      </ScrollContent>
    </Screen>
  );
}
