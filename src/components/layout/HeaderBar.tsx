import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { Row } from '../design-system';

/** The row that holds a header's content. Use it for the `header` of a `ScreenLayout`. */
export function HeaderBar({ children }: { children: ReactNode }) {
  return (
    <Row
      gap="sm"
      justify="space-between"
      paddingHorizontal="gutter"
      paddingVertical="xs"
      style={styles.bar}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // zIndex keeps the buttons' shadows above the content that follows.
  bar: { minHeight: sizes.header, zIndex: 1 },
});
