import Download from 'lucide-react-native/icons/download';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RowCard } from '@/components/ui/Card';
import { Paragraph } from '@/components/ui/Paragraph';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';

const TOPICS = [
  { topic: 'storage', icon: Smartphone },
  { topic: 'capture', icon: MessageCircle },
  { topic: 'server', icon: Server },
  { topic: 'ai', icon: Sparkles },
  { topic: 'backup', icon: Download },
  { topic: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { captureSource } = useAppContext();
  const topics = TOPICS.filter(({ topic }) => captureSource !== null || topic !== 'capture');

  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <ScrollContent>
        <SummaryCard>
          <Text color="onPrimary" className="font-bold text-xl">
            {t('privacy.headline')}
          </Text>
          <Text color="onPrimaryMuted">{t('privacy.summary')}</Text>
        </SummaryCard>
        <RowCard>
          {topics.map(({ topic, icon }) => (
            <Paragraph
              key={topic}
              icon={icon}
              title={t(`privacy.${topic}.title`)}
              text={t(`privacy.${topic}.text`)}
            />
          ))}
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
