import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Banner } from './Banner';
import { Spinner } from './Spinner';
import { StateMessage } from './StateMessage';

export function SlowState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t('common.slow.title'));

  return (
    <StateMessage
      illustration={<Spinner />}
      title={t('common.slow.title')}
      message={t('common.slow.message')}
      action={{
        label: t('common.tryAgain'),
        icon: RefreshCw,
        variant: 'outline',
        onPress: onRetry,
      }}
      testID="slow-state"
    />
  );
}

export function SlowBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="neutral"
      title={t('common.slow.title')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
