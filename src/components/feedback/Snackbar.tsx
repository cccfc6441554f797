import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { colors, motion, radius, shadows, spacing } from '../../theme';
import {
  type Action,
  AdaptiveRow,
  Button,
  Stack,
  Text,
} from '../design-system';
import { useBottomBarHeight } from '../layout';

type SnackbarProps = {
  title: string;
  message?: string;
  action?: Action;
  /** Called `motion.snackbarVisibleMs` after mount, so each message needs its own `key`. */
  onDismiss: () => void;
};

/** Render it after the navigator. It positions itself above the focused screen's bottom bars. */
export function Snackbar({ title, message, action, onDismiss }: SnackbarProps) {
  const bottomPadding = useBottomPadding();
  const bottom = Math.max(useBottomBarHeight() + spacing.sm, bottomPadding);
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.9, 1]) }],
  }));
  const handleTimeout = useEffectEvent(onDismiss);
  useAnnouncement(title, message);

  useEffect(() => {
    progress.set(withTiming(1, motion.snackbar));
    const timer = setTimeout(() => handleTimeout(), motion.snackbarVisibleMs);
    return () => clearTimeout(timer);
  }, [progress]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottomPadding - spacing.md }}
      style={[styles.position, { bottom }]}
      testID="snackbar"
    >
      <Animated.View style={[styles.snackbar, entranceStyle]}>
        <AdaptiveRow justify="flex-end">
          <Stack accessible role="alert" style={styles.text}>
            <Text variant="label" color="textInverse">
              {title}
            </Text>
            {message ? (
              <Text variant="small" color="textInverseSecondary">
                {message}
              </Text>
            ) : null}
          </Stack>
          {action && <Button {...action} variant="light" isCompact />}
        </AdaptiveRow>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    right: spacing.gutter,
    left: spacing.gutter,
  },
  snackbar: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.text,
    ...shadows.overlay,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
