import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { createHolderNameSchema } from '@/domain/holderName';
import type { Holder } from '@/domain/personalData';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { usePersonalData } from '@/hooks/useStores';
import { translateError } from '@/lib/forms';
import { saveHolder } from '@/services/holders';

interface Props {
  /** The holder to rename. Without it, the sheet adds one. */
  holder?: Holder;
  onSaved?: (holderId: string) => void;
  onClose: () => void;
}

export function HolderSheet({ holder, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { cryptoProvider } = useAppContext();
  const holders = usePersonalData((data) => data.holders);
  const [holderId] = useState(() => holder?.id ?? cryptoProvider.generateId());
  const [nameText, setNameText] = useState(holder?.name ?? '');
  const otherNames = holders.filter(({ id }) => id !== holderId).map(({ name }) => name);
  const { data: name, error } = createHolderNameSchema([t('holders.self'), ...otherNames]).safeParse(
    nameText,
  );

  const handleSave = useAction(async (context) => {
    if (name === undefined) return;
    await saveHolder(context, { id: holderId, name });
    onSaved?.(holderId);
    onClose();
  });

  return (
    <BottomSheet title={t(holder ? 'holders.rename' : 'holders.add')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('holders.name')}
        placeholder={t('holders.namePlaceholder')}
        value={nameText}
        onChangeText={setNameText}
        onSubmitEditing={handleSave}
        returnKeyType="done"
        error={nameText === '' ? undefined : translateError(t, error?.issues[0])}
      />
      <Button label={t('actions.done')} isDisabled={name === undefined} onPress={handleSave} />
    </BottomSheet>
  );
}
