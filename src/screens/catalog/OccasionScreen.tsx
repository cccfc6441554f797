import { ScreenLayout } from '../../components/layout';

export function OccasionScreen() {
  return <ScreenLayout testID="occasion-screen" />;
}
