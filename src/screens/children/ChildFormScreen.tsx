import { ScreenLayout } from '../../components/layout';

export function ChildFormScreen() {
  return <ScreenLayout testID="child-form-screen" />;
}
