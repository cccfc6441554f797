import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from './Stack';

type RowProps = StackProps & { canWrap?: boolean };

/** A horizontal `Stack` that centres its children vertically by default. */
export function Row({
  align = 'center',
  canWrap,
  style,
  ...stackProps
}: RowProps) {
  return (
    <Stack
      {...stackProps}
      align={align}
      style={[styles.row, canWrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
