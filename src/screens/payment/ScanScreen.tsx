import { ScreenLayout } from '../../components/layout';

export function ScanScreen() {
  return <ScreenLayout testID="scan-screen" />;
}
