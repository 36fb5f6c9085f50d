import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Paragraph } from '@/components/ui/Paragraph';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useStores';
import { requestAlertPermission, requestCapturePermission } from '@/services/permissions';
import type { OnboardingStep } from './OnboardingHero';
import { OnboardingPage } from './OnboardingPage';

const PERMISSIONS = {
  capture: { stateField: 'capturePermission', requestPermission: requestCapturePermission },
  alerts: { stateField: 'alertPermission', requestPermission: requestAlertPermission },
} as const;

interface Props {
  step: keyof typeof PERMISSIONS;
  steps: OnboardingStep[];
  onContinue: () => void;
}

export function PermissionStep({ step, steps, onContinue }: Props): ReactNode {
  const { t } = useTranslation();
  const isGranted = useDeviceState((state) => state[PERMISSIONS[step].stateField] === 'granted');
  const requestPermission = useAction(PERMISSIONS[step].requestPermission);

  const footer = isGranted ? (
    <Button label={t('actions.continue')} onPress={onContinue} />
  ) : (
    <>
      <Button label={t(`onboarding.${step}.allow`)} onPress={requestPermission} />
      <Button isCompact variant="secondary" label={t('onboarding.skip')} onPress={onContinue} />
    </>
  );

  return (
    <OnboardingPage step={step} steps={steps} footer={footer}>
      <Card>
        <Paragraph
          icon={Lock}
          title={t(`onboarding.${step}.privacyTitle`)}
          text={t(`onboarding.${step}.privacyText`)}
        />
      </Card>
      {isGranted && <Banner icon={CircleCheck} color="success" message={t(`onboarding.${step}.granted`)} />}
    </OnboardingPage>
  );
}
