import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { updateSettings } from '@/services/settings';
import { DisclaimerStep } from './DisclaimerStep';
import type { OnboardingStep } from './OnboardingHero';
import { PermissionStep } from './PermissionStep';

export function OnboardingScreen(): ReactNode {
  const { captureSource } = useAppContext();
  const steps: OnboardingStep[] = captureSource
    ? ['disclaimer', 'capture', 'alerts']
    : ['disclaimer', 'alerts'];
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex] ?? 'disclaimer';

  // Storing the acceptance makes RootLayout replace this route with Calendar.
  const finishOnboarding = useAction((context) =>
    updateSettings(context, { disclaimerAcceptedAt: new Date().toISOString() }),
  );

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function handleContinue(): void {
    if (stepIndex < steps.length - 1) setStepIndex(stepIndex + 1);
    else void finishOnboarding();
  }

  if (step === 'disclaimer') return <DisclaimerStep steps={steps} onContinue={handleContinue} />;
  return <PermissionStep key={step} step={step} steps={steps} onContinue={handleContinue} />;
}
