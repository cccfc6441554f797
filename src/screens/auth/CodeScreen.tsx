import { ScreenLayout } from '../../components/layout';

export function CodeScreen() {
  return <ScreenLayout testID="code-screen" />;
}
