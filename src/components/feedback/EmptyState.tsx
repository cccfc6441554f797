import {
  type ImageRequireSource,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Artwork } from '../design-system';
import { StateMessage, type StateMessageProps } from './StateMessage';

/** Below this window height the artwork shrinks, so that the action stays visible. */
const SHORT_WINDOW_HEIGHT = 700;

type EmptyStateProps = Omit<StateMessageProps, 'illustration'> & {
  image: ImageRequireSource;
};

export function EmptyState({ image, ...messageProps }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  return (
    <StateMessage
      {...messageProps}
      illustration={
        <View style={styles.circle}>
          <Artwork
            image={image}
            size={height < SHORT_WINDOW_HEIGHT ? 96 : 160}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    padding: spacing.xxl,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
});
