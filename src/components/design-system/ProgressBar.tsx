import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius } from '../../theme';
import { Row } from './Row';
import { useAnimatedBackground } from './useAnimatedBackground';

type ProgressBarProps = {
  /** The name for screen readers. */
  label: string;
  value: number;
  /** The number of segments. */
  total: number;
};

export function ProgressBar({ label, value, total }: ProgressBarProps) {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      gap="xs"
    >
      {Array.from({ length: total }, (_, index) => (
        <Segment key={index} isFilled={index < value} />
      ))}
    </Row>
  );
}

function Segment({ isFilled }: { isFilled: boolean }) {
  const backgroundStyle = useAnimatedBackground(
    isFilled ? 'accent' : 'surfaceStrong',
  );
  return <Animated.View style={[styles.segment, backgroundStyle]} />;
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: radius.full },
});
