import { ScreenLayout } from '../../components/layout';

export function HomeScreen() {
  return <ScreenLayout variant="tab" testID="home-screen" />;
}
