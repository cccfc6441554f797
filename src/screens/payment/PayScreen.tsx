import { ScreenLayout } from '../../components/layout';

export function PayScreen() {
  return <ScreenLayout testID="pay-screen" />;
}
