import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Divider, Stack } from '../../components/design-system';
import { Banner, ErrorBanner } from '../../components/feedback';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useRequestProgress,
  type RequestState,
} from '../../hooks/useRequestProgress';
import { isAbortError } from '../../utils/errors';
import { LookPieceRowSkeleton } from './LookPieceRow';

interface LookPiecesFallbackProps {
  query: RequestState & { error?: unknown; refetch(): unknown };
}

/** Uses banners, because a full-screen state below the carousel would be out of view. */
export function LookPiecesFallback({ query }: LookPiecesFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSlow, abortRequest } = useRequestProgress(query);

  async function restartRequest() {
    await abortRequest();
    query.refetch();
  }

  const retryAction = { label: t('common.tryAgain'), onPress: restartRequest };
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t('errors.offline.title')}
        message={t('catalog.look.offlineMessage')}
      />
    );
  }
  if (query.error && !query.isFetching && !isAbortError(query.error)) {
    return <ErrorBanner error={query.error} action={retryAction} />;
  }
  if (isSlow) {
    return (
      <Banner
        tone="neutral"
        title={t('common.slow.title')}
        action={retryAction}
      />
    );
  }
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      <Divider />
      <LookPieceRowSkeleton />
    </Stack>
  );
}
