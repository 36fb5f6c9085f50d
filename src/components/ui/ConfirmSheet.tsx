import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface Props {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} description={description} onClose={onCancel}>
      {children}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={cancelLabel ?? t('actions.cancel')}
          onPress={onCancel}
          className="flex-1"
        />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} className="flex-1" />
      </View>
    </BottomSheet>
  );
}
