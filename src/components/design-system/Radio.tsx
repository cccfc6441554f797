import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes } from '../../theme';

/** Only the indicator. The enclosing row has the role and handles the press. */
export function Radio({ isSelected }: { isSelected: boolean }) {
  return <View style={[styles.radio, isSelected && styles.selected]} />;
}

const styles = StyleSheet.create({
  radio: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    borderWidth: sizes.borderMedium,
    borderColor: colors.borderStrong,
  },
  selected: { borderWidth: 7, borderColor: colors.text },
});
