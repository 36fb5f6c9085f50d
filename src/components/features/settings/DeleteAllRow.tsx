import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/hooks/useAction';
import { deleteAllData } from '@/services/deleteAllData';

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDeletion = useAction((context) => {
    setIsConfirming(false);
    return deleteAllData(context);
  });

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Trash} color="danger" />}
        title={t('deleteAll.action')}
        titleColor="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deleteAll.title')}
          description={t('deleteAll.description')}
          confirmLabel={t('deleteAll.confirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
