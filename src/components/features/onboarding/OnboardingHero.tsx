import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';

export type OnboardingStep = 'disclaimer' | 'capture' | 'alerts';
type Illustration = 'message' | 'registration' | 'reminder' | 'listing';

const ILLUSTRATION_ICONS: Record<Illustration, LucideIcon> = {
  message: MessageCircle,
  registration: Zap,
  reminder: Star,
  listing: BellRing,
};

const STEP_ILLUSTRATIONS: Record<OnboardingStep, Illustration[]> = {
  disclaimer: ['registration', 'listing'],
  capture: ['message', 'registration'],
  alerts: ['reminder', 'listing'],
};

export function OnboardingHero({ step }: { step: OnboardingStep }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View aria-hidden>
        <SummaryCard>
          {STEP_ILLUSTRATIONS[step].map((illustration) => (
            <View
              key={illustration}
              className="my-0.5 flex-row items-center gap-3 rounded-control border border-onPrimary/15 bg-onPrimary/10 px-3.5 py-3"
            >
              <Icon icon={ILLUSTRATION_ICONS[illustration]} color="onPrimary" size={22} />
              <View className="flex-1">
                <Text color="onPrimary" className="font-bold">
                  {t(`onboarding.illustrations.${illustration}.title`)}
                </Text>
                <Text color="onPrimary" className="text-sm">
                  {t(`onboarding.illustrations.${illustration}.caption`)}
                </Text>
              </View>
            </View>
          ))}
        </SummaryCard>
      </View>
      <View className="gap-2 px-1 py-2">
        <Text role="heading" className="font-bold text-2xl">
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text color="secondary">{t(`onboarding.${step}.description`)}</Text>
      </View>
    </>
  );
}
