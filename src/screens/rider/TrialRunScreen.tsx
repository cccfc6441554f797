import { ScreenLayout } from '../../components/layout';

export function TrialRunScreen() {
  return <ScreenLayout testID="trial-run-screen" />;
}
