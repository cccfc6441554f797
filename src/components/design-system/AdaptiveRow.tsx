import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useFontScale';
import { spacing } from '../../theme';
import { Row } from './Row';
import type { StackProps } from './Stack';

/**
 * Text beside a value or a control. With large text, the row wraps instead of narrowing the text.
 * A child with `flex` has a basis of 0 and never wraps, so use `flexShrink`.
 */
export function AdaptiveRow({ gap = 'md', style, ...stackProps }: StackProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row
      justify="space-between"
      {...stackProps}
      canWrap={isLargeText}
      style={[styles.row, { columnGap: spacing[gap] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs },
});
