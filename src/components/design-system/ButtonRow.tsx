import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing, type SpacingName } from '../../theme';

type ButtonRowProps = {
  gap?: SpacingName;
  /** `content` shares the width in proportion to the labels. */
  sizing?: 'equal' | 'content';
  children: ReactNode;
};

/** Buttons or chips side by side. They wrap when a label does not fit its share of the row. */
export function ButtonRow({
  gap = 'md',
  sizing = 'equal',
  children,
}: ButtonRowProps) {
  const isNarrowWindow = useIsNarrowWindow();
  const halfGap = spacing[gap] / 2;
  // In a narrow window, two typical labels fit one line only at unequal widths.
  const minWidthPercent =
    sizing === 'equal' && !isNarrowWindow
      ? Math.floor(100 / Children.toArray(children).length)
      : 0;

  return (
    <View
      style={[styles.row, { marginHorizontal: -halfGap, rowGap: spacing[gap] }]}
    >
      {Children.map(
        children,
        child =>
          child && (
            <View
              style={[
                styles.cell,
                { minWidth: `${minWidthPercent}%`, paddingHorizontal: halfGap },
              ]}
            >
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
