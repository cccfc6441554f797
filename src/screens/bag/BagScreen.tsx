import { ScreenLayout } from '../../components/layout';

export function BagScreen() {
  return <ScreenLayout variant="tab" testID="bag-screen" />;
}
