import { ScreenLayout } from '../../components/layout';

export function YouScreen() {
  return <ScreenLayout variant="tab" testID="you-screen" />;
}
