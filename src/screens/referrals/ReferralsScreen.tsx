import { ScreenLayout } from '../../components/layout';

export function ReferralsScreen() {
  return <ScreenLayout testID="referrals-screen" />;
}
