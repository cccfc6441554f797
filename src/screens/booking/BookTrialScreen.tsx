import { ScreenLayout } from '../../components/layout';

export function BookTrialScreen() {
  return <ScreenLayout testID="book-trial-screen" />;
}
