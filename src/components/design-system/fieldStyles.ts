import type { TextStyle, ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';

type FieldState = { isFocused?: boolean; isInvalid: boolean };

/** The field's border shows focus, so the input inside it draws no outline. */
export const noOutlineStyle: TextStyle = {
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export function getFieldBorderStyle({ isFocused, isInvalid }: FieldState) {
  const validColor = isFocused ? colors.text : colors.borderStrong;
  return {
    borderRadius: radius.control,
    borderWidth: isFocused || isInvalid ? sizes.borderThick : sizes.border,
    borderColor: isInvalid ? colors.danger : validColor,
  };
}

export function getFieldFrameStyle(state: FieldState): ViewStyle {
  const borderStyle = getFieldBorderStyle(state);
  return {
    ...borderStyle,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // The padding offsets the border's width, so the content does not move on focus.
    paddingHorizontal: spacing.lg - borderStyle.borderWidth,
    paddingVertical: sizes.borderThick - borderStyle.borderWidth,
    backgroundColor: colors.background,
  };
}
