import { ScreenLayout } from '../../components/layout';

export function RewardsScreen() {
  return <ScreenLayout testID="rewards-screen" />;
}
