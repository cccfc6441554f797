import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  describeError,
  isOfflineError,
  isServerError,
} from '../../utils/errors';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

export interface ErrorStateText {
  /** Names what failed to load. Used for a server error only; a refusal has its own title. */
  errorTitle?: string;
  /** Used for a server error only. */
  errorMessage?: string;
  offlineMessage?: string;
}

interface ErrorStateProps extends ErrorStateText {
  error: unknown;
  isInline?: boolean;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Fills a screen that has no data to show. */
export function ErrorState({
  error,
  errorTitle,
  errorMessage,
  offlineMessage,
  isInline,
  isRetrying,
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = isOfflineError(error);

  let { title, message } = describeError(error);
  if (isOffline) {
    message = offlineMessage ?? message;
  } else if (isServerError(error)) {
    title = errorTitle ?? t('errors.loadFailed.title');
    message = errorMessage ?? t('errors.loadFailed.message');
  }
  // A Banner announces itself.
  useAnnouncement(...(isInline ? [] : [title, message]));

  if (isInline) {
    return (
      <Banner
        tone={isOffline ? 'warning' : 'danger'}
        icon={isOffline ? WifiOff : undefined}
        title={title}
        message={message}
        action={{
          label: t('common.tryAgain'),
          isDisabled: isRetrying,
          onPress: onRetry,
        }}
      />
    );
  }
  return (
    <EmptyState
      image={isOffline ? images.offline : images.error}
      title={title}
      message={message}
      action={{
        label: t('common.tryAgain'),
        icon: RefreshCw,
        isLoading: isRetrying,
        onPress: () => onRetry(),
      }}
      testID={isOffline ? 'offline-state' : 'error-state'}
    />
  );
}
