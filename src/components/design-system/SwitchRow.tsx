import { type ImageRequireSource, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { colors, motion, radius, spacing } from '../../theme';
import { Card } from './Card';
import { Row } from './Row';
import { ScalingPressable } from './ScalingPressable';
import { SideArtwork } from './SideArtwork';
import { TextBlock } from './TextBlock';
import { useAnimatedBackground } from './useAnimatedBackground';

const TRACK_WIDTH = 52;
const KNOB_SIZE = 24;
const KNOB_MAX_OFFSET = TRACK_WIDTH - KNOB_SIZE - 2 * spacing.xs;

type SwitchRowProps = {
  title: string;
  subtitle: string;
  image: ImageRequireSource;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  testID?: string;
};

/** A cream card that is one switch. */
export function SwitchRow({
  title,
  subtitle,
  image,
  isChecked,
  onChange,
  isDisabled,
  testID,
}: SwitchRowProps) {
  const timing = motion.selection;
  const trackStyle = useAnimatedBackground(
    isChecked ? 'success' : 'borderStrong',
  );
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? KNOB_MAX_OFFSET : 0, timing) },
    ],
  }));

  return (
    <ScalingPressable
      role="switch"
      aria-checked={isChecked}
      aria-label={title}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      testID={testID}
    >
      <Card>
        <Row gap="md">
          <SideArtwork image={image} maxSize={48} />
          <TextBlock title={title} subtitle={subtitle} />
          <Animated.View
            style={[styles.track, isDisabled && styles.disabled, trackStyle]}
          >
            <Animated.View style={[styles.knob, knobStyle]} />
          </Animated.View>
        </Row>
      </Card>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: spacing.xs, borderRadius: radius.full },
  disabled: { opacity: 0.4 },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
});
