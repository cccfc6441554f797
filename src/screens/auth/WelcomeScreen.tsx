import { ScreenLayout } from '../../components/layout';

export function WelcomeScreen() {
  return <ScreenLayout testID="welcome-screen" />;
}
