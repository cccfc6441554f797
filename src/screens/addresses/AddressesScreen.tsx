import { ScreenLayout } from '../../components/layout';

export function AddressesScreen() {
  return <ScreenLayout testID="addresses-screen" />;
}
