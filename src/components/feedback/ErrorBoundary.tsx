import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { PropsWithChildren } from 'react';
import {
  ErrorBoundary as ReactErrorBoundary,
  type FallbackProps,
} from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { images } from '../../assets/images';
import { colors } from '../../theme';
import { EmptyState } from './EmptyState';

/** A restart mounts `children` again. The store is outside, so queued edits are kept. */
export function ErrorBoundary({ children }: PropsWithChildren) {
  return (
    <ReactErrorBoundary FallbackComponent={CrashScreen}>
      {children}
    </ReactErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        image={images.error}
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{
          label: t('errors.crash.restart'),
          icon: RefreshCw,
          onPress: resetErrorBoundary,
        }}
        testID="crash-screen"
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
