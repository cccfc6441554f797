import { ScreenLayout } from '../../components/layout';

export function OnboardingScreen() {
  return <ScreenLayout testID="onboarding-screen" />;
}
