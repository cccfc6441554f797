import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { Banner } from './Banner';

interface OfflineBannerProps {
  title?: string;
  detail?: string;
  /** Adds the margins of a banner between the header and the scrolling content. */
  isPinned?: boolean;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({ title, detail, isPinned }: OfflineBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View style={isPinned && styles.pinned}>
      <Banner
        tone="warning"
        icon={WifiOff}
        title={title ?? t('errors.offline.title')}
        detail={detail}
        testID="offline-banner"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
