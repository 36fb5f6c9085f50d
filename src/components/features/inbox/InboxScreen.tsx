import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { openPasteForm } from '@/components/features/allocations/PasteSheet';
import { Screen } from '@/components/layout/Screen';
import { CONTENT_CLASS_NAME } from '@/components/layout/ScrollContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { isUnmatched } from '@/domain/capture/capturedMessage';
import { usePersonalData } from '@/hooks/useStores';
import { CaptureCard } from './CaptureCard';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const unmatchedCaptures = usePersonalData(({ captures }) => captures)
    .filter(isUnmatched)
    .reverse();

  return (
    <Screen>
      <ScreenHeader
        title={t('inbox.title')}
        action={<IconButton icon={ClipboardPaste} label={t('paste.title')} onPress={openPasteForm} />}
      />
      <FlatList
        data={unmatchedCaptures}
        renderItem={({ item }) => <CaptureCard capture={item} />}
        ListHeaderComponent={
          unmatchedCaptures.length > 0 ? (
            <Text color="muted" className="px-1 text-sm">
              {t('inbox.description')}
            </Text>
          ) : undefined
        }
        ListEmptyComponent={
          <EmptyState
            icon={Inbox}
            title={t('inbox.emptyTitle')}
            description={t('inbox.emptyDescription')}
            action={{ label: t('paste.title'), onPress: openPasteForm }}
          />
        }
        initialNumToRender={4}
        contentContainerClassName={CONTENT_CLASS_NAME}
      />
    </Screen>
  );
}
