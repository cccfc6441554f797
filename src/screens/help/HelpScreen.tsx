import { ScreenLayout } from '../../components/layout';

export function HelpScreen() {
  return <ScreenLayout testID="help-screen" />;
}
