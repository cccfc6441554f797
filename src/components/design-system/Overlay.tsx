import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { colors } from '../../theme';

type OverlayProps = {
  label: string;
  progress: SharedValue<number>;
  isClosing: boolean;
  /** Called for the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
};

/** The Modal and scrim behind `BottomSheet` and `Dialog`. */
export function Overlay({
  label,
  progress,
  isClosing,
  onClose,
  children,
}: OverlayProps) {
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
        onAccessibilityEscape={onClose}
        style={styles.root}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            testID="overlay-scrim"
            style={styles.root}
          />
        </Animated.View>
        {children}
        {/* Absorbs presses during the exit, so a double tap cannot repeat an action. */}
        {isClosing && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
          />
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
});
