import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { spacing, type SpacingName } from '../../theme';

type OptionGridProps = {
  /** The group's name for screen readers. */
  label: string;
  /** At the default text size; larger text gets fewer columns. */
  columnCount: number;
  gap?: SpacingName;
  children: ReactNode;
};

/** A radio group of `OptionTile`s in columns of equal width. */
export function OptionGrid({
  label,
  columnCount,
  gap = 'sm',
  children,
}: OptionGridProps) {
  const scaledColumnCount = Math.ceil(columnCount / useFontScale());
  // Rounded down, because a sum slightly above 100% would wrap the last column.
  const widthPercent = Math.floor(10_000 / scaledColumnCount) / 100;
  const halfGap = spacing[gap] / 2;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.grid,
        { marginHorizontal: -halfGap, rowGap: spacing[gap] },
      ]}
    >
      {Children.map(
        children,
        child =>
          child && (
            <View
              style={{ width: `${widthPercent}%`, paddingHorizontal: halfGap }}
            >
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
