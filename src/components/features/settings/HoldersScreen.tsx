import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Holder } from '@/domain/personalData';
import { useAction } from '@/hooks/useAction';
import { usePersonalData } from '@/hooks/useStores';
import { useToast } from '@/hooks/useToast';
import { deleteHolder } from '@/services/holders';
import { HolderSheet } from './HolderSheet';

function HolderRow({ holder }: { holder: Holder }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const allocationCount = usePersonalData(
    ({ allocations }) => allocations.filter(({ holderId }) => holderId === holder.id).length,
  );
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);

  function reportInUse(): void {
    showToast({ tone: 'danger', message: t('holders.inUse') });
  }

  const confirmDeletion = useAction(async (context) => {
    setOpenSheet(null);
    if ((await deleteHolder(context, holder.id)) === 'inUse') reportInUse();
  });

  return (
    <View className="flex-row items-center pr-1.5">
      <ListRow
        leading={<InitialsTile name={holder.name} />}
        title={holder.name}
        caption={t('myIpos.allocationCount', { count: allocationCount })}
        onPress={() => setOpenSheet('rename')}
        className="flex-1"
      />
      <IconButton
        icon={Trash}
        color="muted"
        label={t('holders.delete', { name: holder.name })}
        onPress={allocationCount > 0 ? reportInUse : () => setOpenSheet('delete')}
      />
      {openSheet === 'rename' && <HolderSheet holder={holder} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('holders.delete', { name: holder.name })}
          description={t('holders.deleteDescription')}
          confirmLabel={t('actions.confirmDelete')}
          onConfirm={confirmDeletion}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

export function HoldersScreen(): ReactNode {
  const { t } = useTranslation();
  const holders = usePersonalData((data) => data.holders);
  const [isAddingHolder, setIsAddingHolder] = useState(false);

  return (
    <Screen footer={<Button icon={Plus} label={t('holders.add')} onPress={() => setIsAddingHolder(true)} />}>
      <ScreenHeader title={t('holders.title')} />
      <ScrollContent>
        {holders.length === 0 ? (
          <EmptyState icon={Users} title={t('holders.emptyTitle')} description={t('holders.description')} />
        ) : (
          <>
            <Text color="muted" className="px-1 text-sm">
              {t('holders.description')}
            </Text>
            <RowCard>
              {holders.map((holder) => (
                <HolderRow key={holder.id} holder={holder} />
              ))}
            </RowCard>
          </>
        )}
      </ScrollContent>
      {isAddingHolder && <HolderSheet onClose={() => setIsAddingHolder(false)} />}
    </Screen>
  );
}
