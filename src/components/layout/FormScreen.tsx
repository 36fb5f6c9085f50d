import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  title: string;
  canSave: boolean;
  onSave: () => void;
  leaveGuard: LeaveGuard;
  /** Present in edit mode. */
  deletion?: { title: string; description: string; onConfirm: () => unknown };
  children: ReactNode;
}

/** The frame of a form: Save, Delete with its confirmation, and the question about unsaved changes. */
export function FormScreen({ title, canSave, onSave, leaveGuard, deletion, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const footer = (
    <View className="flex-row gap-2">
      {deletion && (
        <Button
          variant="danger"
          label={t('actions.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
          className="flex-1"
        />
      )}
      <Button label={t('actions.save')} isDisabled={!canSave} onPress={onSave} className="flex-[2]" />
    </View>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title={title} leaveAction="close" />
      <ScrollContent contentContainerClassName="gap-5 pt-1">{children}</ScrollContent>
      {deletion && isConfirmingDeletion && (
        <ConfirmSheet
          title={deletion.title}
          description={deletion.description}
          confirmLabel={t('actions.confirmDelete')}
          onConfirm={() => {
            setIsConfirmingDeletion(false);
            deletion.onConfirm();
          }}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      {leaveGuard.isPromptVisible && (
        <ConfirmSheet
          title={t('leavePrompt.title')}
          description={t('leavePrompt.description')}
          confirmLabel={t('leavePrompt.leave')}
          cancelLabel={t('leavePrompt.stay')}
          onConfirm={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </Screen>
  );
}
