import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { parsePastedMessage } from '@/domain/capture/parsePastedMessage';
import { useAction } from '@/hooks/useAction';
import { useOfferings } from '@/hooks/useStores';

export type PastedFields = Extract<ReturnType<typeof parsePastedMessage>, { status: 'parsed' }>;

export function openPasteForm(): void {
  router.navigate({ pathname: '/allocation', params: { paste: 'true' } });
}

export function PasteSheet({
  onFill,
  onClose,
}: {
  onFill: (fields: PastedFields) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const offerings = useOfferings();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function fillForm(): void {
    const result = parsePastedMessage(text, offerings, new Date());
    if (result.status === 'parsed') onFill(result);
    else setError(t(`paste.errors.${result.status}`));
  }

  const pasteClipboard = useAction(async () => changeText(await getStringAsync()));

  return (
    <BottomSheet title={t('paste.title')} description={t('paste.description')} onClose={onClose}>
      <TextField
        multiline
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        value={text}
        onChangeText={changeText}
        error={error}
      />
      {text === '' ? (
        <Button
          variant="tinted"
          icon={ClipboardPaste}
          label={t('paste.fromClipboard')}
          onPress={pasteClipboard}
        />
      ) : (
        <Button label={t('paste.fill')} onPress={fillForm} />
      )}
    </BottomSheet>
  );
}
