import { ScreenLayout } from '../../components/layout';

export function PhoneScreen() {
  return <ScreenLayout testID="phone-screen" />;
}
