import { ScreenLayout } from '../../components/layout';

export function FitFeedbackScreen() {
  return <ScreenLayout testID="fit-feedback-screen" />;
}
