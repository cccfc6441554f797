import { ScreenLayout } from '../../components/layout';

export function LookScreen() {
  return <ScreenLayout testID="look-screen" />;
}
