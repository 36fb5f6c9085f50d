import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAllRow } from '@/components/features/settings/DeleteAllRow';
import { RestoreRow } from '@/components/features/settings/RestoreRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';

/** Replaces the app while the stored personal data cannot be read. Only the user's choice overwrites it. */
export function RecoveryScreen({ cause }: { cause: 'unreadable' | 'newerVersion' }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();

  const retryLoading = useAction(async ({ personalStore }) => {
    await personalStore.hydrate();
    if (personalStore.state.getState().status !== 'ready') {
      showToast({ tone: 'danger', message: t('recovery.retryFailed') });
    }
  });

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={DatabaseBackup}
          color="warning"
          title={t(`recovery.${cause}.title`)}
          description={t(`recovery.${cause}.description`)}
          action={{ label: t('actions.retry'), onPress: retryLoading }}
        />
        <Card>
          <RestoreRow />
        </Card>
        <DeleteAllRow />
      </ScrollContent>
    </Screen>
  );
}
