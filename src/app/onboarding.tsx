export { OnboardingScreen as default } from '@/components/features/onboarding/OnboardingScreen';
