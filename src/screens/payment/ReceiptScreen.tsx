import { ScreenLayout } from '../../components/layout';

export function ReceiptScreen() {
  return <ScreenLayout testID="receipt-screen" />;
}
