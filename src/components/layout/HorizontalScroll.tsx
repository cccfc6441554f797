import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '../../theme';

type HorizontalScrollProps = Omit<
  ScrollViewProps,
  'contentContainerStyle' | 'style'
> & { ref?: Ref<ScrollView> };

/** A row of cards or chips that extends through its parent's gutter to the screen's edges. */
export function HorizontalScroll(props: HorizontalScrollProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      {...props}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
