import { ScreenLayout } from '../../components/layout';

export function AddressFormScreen() {
  return <ScreenLayout testID="address-form-screen" />;
}
