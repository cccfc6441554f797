import { type ImageRequireSource, StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { colors, radius, spacing } from '../../theme';
import { Artwork } from '../design-system';
import { StateMessage, type StateMessageProps } from './StateMessage';

type EmptyStateProps = Omit<StateMessageProps, 'illustration'> & {
  image: ImageRequireSource;
};

export function EmptyState({ image, ...messageProps }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <StateMessage
      {...messageProps}
      illustration={
        <View style={[styles.circle, isShortWindow && styles.compact]}>
          <Artwork image={image} size={isShortWindow ? 96 : 160} />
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
  compact: { padding: spacing.md },
});
