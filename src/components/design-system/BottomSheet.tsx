import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { colors, motion, radius, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { usePresence } from './usePresence';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 500;

type SheetPanelProps = {
  title: string;
  subtitle?: string;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  testID?: string;
  children?: ReactNode;
};

export type BottomSheetProps = SheetPanelProps & {
  isVisible: boolean;
  /** Focus a field here. On Android, `autoFocus` runs before the Modal's window can show a keyboard. */
  onOpened?: () => void;
  /**
   * Called once the sheet has left the screen. Open the next sheet or dialog here:
   * iOS cannot present a Modal while another one is closing.
   */
  onClosed?: () => void;
};

export function BottomSheet({
  isVisible,
  onOpened,
  onClosed,
  ...panelProps
}: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = usePresence({
    isVisible,
    enter: motion.sheetOpen,
    exit: motion.sheetClose,
    onEntered: onOpened,
    onExited: onClosed,
  });

  if (!isMounted) {
    return null;
  }
  return (
    <Overlay
      label={panelProps.title}
      progress={progress}
      isClosing={!isVisible}
      onClose={panelProps.onClose}
      style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
    >
      <SheetPanel {...panelProps} progress={progress} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  footer,
  onClose,
  testID,
  children,
  progress,
}: SheetPanelProps & { progress: SharedValue<number> }) {
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const { dragGesture, dragOffset } = useDragToDismiss(onClose);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get(),
      },
    ],
  }));

  return (
    <Animated.View
      onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
      testID={testID}
      style={[styles.panel, { paddingBottom: bottomPadding }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <Row gap="sm" justify="space-between" paddingHorizontal="gutter">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('common.close')}
              variant="plain"
              onPress={onClose}
              testID="sheet-close"
            />
          </Row>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {subtitle ? (
          <Text color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
        {children ? (
          <Stack gap="lg" paddingTop="md">
            {children}
          </Stack>
        ) : null}
      </ScrollView>
      {footer ? (
        <Stack gap="md" paddingTop="lg" paddingHorizontal="gutter">
          {footer}
        </Stack>
      ) : null}
    </Animated.View>
  );
}

function useDragToDismiss(onDismiss: () => void) {
  const dragOffset = useSharedValue(0);
  const spring = motion.pressSpring;
  const closeDurationMs = motion.sheetClose.duration;

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(spacing.sm)
    .onUpdate(event => {
      dragOffset.set(Math.max(event.translationY, 0));
    })
    .onEnd(event => {
      const isDismissed =
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY;
      if (isDismissed) {
        scheduleOnRN(onDismiss);
      }
      // The offset also resets after a dismissal, because the owner may keep the sheet open.
      dragOffset.set(
        withDelay(isDismissed ? closeDurationMs : 0, withSpring(0, spring)),
      );
    });

  return { dragGesture, dragOffset };
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.overlay,
    borderTopRightRadius: radius.overlay,
    backgroundColor: colors.background,
  },
  header: { gap: spacing.sm, paddingTop: spacing.sm },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.gutter },
  subtitle: { paddingBottom: spacing.sm },
});
