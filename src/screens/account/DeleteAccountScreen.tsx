import { ScreenLayout } from '../../components/layout';

export function DeleteAccountScreen() {
  return <ScreenLayout testID="delete-account-screen" />;
}
