import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AdaptiveRow } from './AdaptiveRow';
import { Icon, type IconComponent } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';
import { TextBlock, type TextBlockProps } from './TextBlock';

type ListRowProps = TextBlockProps & {
  icon?: IconComponent;
  /** An `Avatar` or an `IconTile`, in place of `icon`. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: ReactNode;
  trailing?: ReactNode;
  /** Removes the vertical padding and the minimum height. */
  isCompact?: boolean;
  /** Makes the row one button with a chevron, so `trailing` must not be a control. */
  onPress?: () => void;
  testID?: string;
};

export function ListRow({
  icon,
  leading,
  value,
  trailing,
  isCompact,
  onPress,
  testID,
  ...textProps
}: ListRowProps) {
  const rowStyle = [styles.row, !isCompact && styles.padded];
  const content = (
    <>
      {icon ? (
        <Icon icon={icon} color={textProps.titleColor} size={sizes.iconLarge} />
      ) : (
        leading
      )}
      <AdaptiveRow flex={1}>
        <TextBlock {...textProps} />
        {value ? (
          <Text variant="small" color="textSecondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing ? <View>{trailing}</View> : null}
      </AdaptiveRow>
    </>
  );

  if (!onPress) {
    return (
      <View testID={testID} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <ScalingPressable
      onPress={() => onPress()}
      testID={testID}
      style={rowStyle}
    >
      {content}
      <Icon icon={ChevronRight} color="textSecondary" />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { minHeight: sizes.row, paddingVertical: 14 },
  value: { flexShrink: 0 },
});
