import { ScreenLayout } from '../../components/layout';

export function EditProfileScreen() {
  return <ScreenLayout testID="edit-profile-screen" />;
}
