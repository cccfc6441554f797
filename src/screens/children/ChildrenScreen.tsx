import { ScreenLayout } from '../../components/layout';

export function ChildrenScreen() {
  return <ScreenLayout testID="children-screen" />;
}
