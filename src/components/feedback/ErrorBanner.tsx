import WifiOff from 'lucide-react-native/icons/wifi-off';

import { describeError, isOfflineError } from '../../utils/errors';
import { Banner, type BannerProps } from './Banner';

interface ErrorBannerProps extends Pick<BannerProps, 'action' | 'testID'> {
  error: unknown;
}

/** Renders nothing without an `error`. */
export function ErrorBanner({
  error,
  action,
  testID = 'error-banner',
}: ErrorBannerProps) {
  if (!error) {
    return null;
  }
  const isOffline = isOfflineError(error);
  return (
    <Banner
      {...describeError(error)}
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? WifiOff : undefined}
      action={action}
      testID={testID}
    />
  );
}
