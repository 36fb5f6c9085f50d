import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { mergeClassNames } from '@/lib/mergeClassNames';
import { OnboardingHero, type OnboardingStep } from './OnboardingHero';

interface Props {
  step: OnboardingStep;
  steps: OnboardingStep[];
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({ step, steps, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const progressLabel = t('onboarding.progress', {
    stepNumber: steps.indexOf(step) + 1,
    stepCount: steps.length,
  });
  return (
    <Screen footer={footer}>
      <View accessible role="img" aria-label={progressLabel} className="flex-row justify-center gap-1.5 py-4">
        {steps.map((otherStep) => (
          <View
            key={otherStep}
            className={mergeClassNames(
              'h-1.5 rounded-full',
              otherStep === step ? 'w-5 bg-primary' : 'w-1.5 bg-muted/30',
            )}
          />
        ))}
      </View>
      <ScrollContent>
        <OnboardingHero step={step} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
