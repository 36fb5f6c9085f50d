import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { previewRestore, type Backup, type BackupParseResult } from '@/domain/backup';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { usePersonalData } from '@/hooks/useStores';
import { useToast } from '@/hooks/useToast';
import { pickBackup, restoreBackup } from '@/services/backup';

function RestorePreviewSheet({ backup, onClose }: { backup: Backup; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const showToast = useToast();
  const previewRows = previewRestore(
    usePersonalData((data) => data),
    backup,
  );

  const confirmRestore = useAction(async (context) => {
    onClose();
    await restoreBackup(context, backup);
    showToast({ tone: 'success', message: t('backup.restored') });
  });

  return (
    <ConfirmSheet
      title={t('backup.previewTitle')}
      description={t('backup.previewDescription', { date: formatInstant(backup.exportedAt, 'full') })}
      confirmLabel={t('backup.confirmRestore')}
      onConfirm={confirmRestore}
      onCancel={onClose}
    >
      <RowCard>
        {previewRows.map(({ collection, restoredCount, lostCount }) => (
          <ListRow
            key={collection}
            title={t(`backup.collections.${collection}`)}
            badges={lostCount > 0 && <Badge color="danger" label={t('backup.lostCount', { lostCount })} />}
            trailing={<Text color="secondary">{t('backup.restoredCount', { restoredCount })}</Text>}
          />
        ))}
      </RowCard>
    </ConfirmSheet>
  );
}

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const [pickResult, setPickResult] = useState<BackupParseResult | null>(null);
  const handlePress = useAction(async (context) => setPickResult(await pickBackup(context)));

  function closeSheet(): void {
    setPickResult(null);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Upload} />}
        title={t('backup.restore')}
        caption={t('backup.restoreCaption')}
        hasChevron
        onPress={handlePress}
      />
      {pickResult?.status === 'valid' && (
        <RestorePreviewSheet backup={pickResult.backup} onClose={closeSheet} />
      )}
      {pickResult && pickResult.status !== 'valid' && (
        <BottomSheet
          title={t('backup.errorTitle')}
          description={t(`backup.errors.${pickResult.status}`)}
          onClose={closeSheet}
        >
          <Button label={t('actions.ok')} onPress={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
