import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../theme';

export type StackProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  paddingHorizontal?: SpacingName;
  paddingVertical?: SpacingName;
  paddingTop?: SpacingName;
  paddingBottom?: SpacingName;
};

/** A column whose gap and padding are spacing tokens. */
export function Stack({
  gap,
  align,
  justify,
  flex,
  paddingHorizontal,
  paddingVertical,
  paddingTop = paddingVertical,
  paddingBottom = paddingVertical,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        {
          gap: gap && spacing[gap],
          alignItems: align,
          justifyContent: justify,
          flex,
          paddingHorizontal: paddingHorizontal && spacing[paddingHorizontal],
          paddingTop: paddingTop && spacing[paddingTop],
          paddingBottom: paddingBottom && spacing[paddingBottom],
        },
        style,
      ]}
    />
  );
}
