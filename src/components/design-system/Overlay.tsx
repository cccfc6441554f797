import type { ReactNode } from 'react';
import {
  Modal,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { colors, spacing } from '../../theme';

type OverlayProps = {
  label: string;
  progress: SharedValue<number>;
  isClosing: boolean;
  /** Called for the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Positions the children in the area above the keyboard. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The Modal and scrim behind `BottomSheet` and `Dialog`. */
export function Overlay({
  label,
  progress,
  isClosing,
  onClose,
  style,
  children,
}: OverlayProps) {
  const bottomPadding = useBottomPadding();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={() => onClose()}
        style={styles.fill}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={spacing.md - bottomPadding}
          style={[styles.fill, style]}
        >
          {/* A responder rather than a Pressable, so that the scrim cannot take the focus. */}
          <Animated.View
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
            testID="overlay-scrim"
            style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
          />
          {children}
        </KeyboardAvoidingView>
        {/* Absorbs presses during the exit, so a double tap cannot repeat an action. */}
        {isClosing && (
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
});
