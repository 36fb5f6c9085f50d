import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Paragraph } from '@/components/ui/Paragraph';
import { mergeClassNames } from '@/lib/mergeClassNames';
import type { OnboardingStep } from './OnboardingHero';
import { OnboardingPage } from './OnboardingPage';

export function DisclaimerStep({
  steps,
  onContinue,
}: {
  steps: OnboardingStep[];
  onContinue: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isAccepted, setIsAccepted] = useState(false);

  const footer = (
    <>
      <ListRow
        role="checkbox"
        aria-checked={isAccepted}
        leading={
          <Icon icon={isAccepted ? CircleCheck : Circle} color={isAccepted ? 'accent' : 'muted'} size={22} />
        }
        title={t('onboarding.accept')}
        onPress={() => setIsAccepted(!isAccepted)}
        className={mergeClassNames(
          'min-h-[52px] rounded-control border bg-surface',
          isAccepted ? 'border-accent' : 'border-outline',
        )}
      />
      <Button label={t('actions.continue')} isDisabled={!isAccepted} onPress={onContinue} />
    </>
  );

  return (
    <OnboardingPage step="disclaimer" steps={steps} footer={footer}>
      <Card>
        <Paragraph icon={ShieldAlert} title={t('disclaimer.title')} text={t('disclaimer.text')} />
      </Card>
    </OnboardingPage>
  );
}
