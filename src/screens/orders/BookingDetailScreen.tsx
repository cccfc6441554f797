import { ScreenLayout } from '../../components/layout';

export function BookingDetailScreen() {
  return <ScreenLayout testID="booking-detail-screen" />;
}
