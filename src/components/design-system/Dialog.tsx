import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { colors, motion, radius, shadows, spacing } from '../../theme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { usePresence } from './usePresence';

export type DialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  /** The safe choice. The scrim and Android's back button also call `onCancel`. */
  cancelLabel: string;
  onCancel: () => void;
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  /** The confirmed action is running; the dialog cannot be cancelled meanwhile. */
  isLoading?: boolean;
  /** Called once the dialog has left the screen; see `BottomSheetProps.onClosed`. */
  onClosed?: () => void;
  testID?: string;
  /** Shown below the message, for example the banner of a failed attempt. */
  children?: ReactNode;
};

export function Dialog({
  isVisible,
  title,
  message,
  cancelLabel,
  onCancel,
  confirmLabel,
  onConfirm,
  isDestructive,
  isLoading,
  onClosed,
  testID,
  children,
}: DialogProps) {
  const { isMounted, progress } = usePresence({
    isVisible,
    enter: motion.dialog,
    exit: motion.dialog,
    onExited: onClosed,
  });
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.92, 1]) }],
  }));

  function handleCancel() {
    if (!isLoading) {
      onCancel();
    }
  }

  if (!isMounted) {
    return null;
  }
  return (
    <Overlay
      label={title}
      progress={progress}
      isClosing={!isVisible}
      onClose={handleCancel}
      style={styles.container}
    >
      <Animated.View testID={testID} style={[styles.dialog, entranceStyle]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {children}
        </ScrollView>
        <ButtonRow>
          <Button
            label={cancelLabel}
            variant="subtle"
            isDisabled={isLoading}
            onPress={handleCancel}
            testID="dialog-cancel"
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
            testID="dialog-confirm"
          />
        </ButtonRow>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
  },
  dialog: {
    width: '100%',
    maxWidth: 326,
    maxHeight: '85%',
    gap: spacing.xxl,
    padding: spacing.xxl,
    borderRadius: radius.overlay,
    backgroundColor: colors.background,
    ...shadows.overlay,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm },
});
