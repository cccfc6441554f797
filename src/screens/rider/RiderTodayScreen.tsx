import { ScreenLayout } from '../../components/layout';

export function RiderTodayScreen() {
  return <ScreenLayout variant="tab" testID="rider-today-screen" />;
}
