import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, TextVariant } from '../../theme';
import { Text } from './Text';

export type TextBlockProps = {
  title: string;
  /** A string, or inline content such as `RichText` and `Bold`. */
  subtitle?: ReactNode;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
};

/** A title over secondary text. It takes the free width of its row. */
export function TextBlock({
  title,
  subtitle,
  titleVariant = 'label',
  titleColor,
}: TextBlockProps) {
  return (
    <View style={styles.block}>
      <Text variant={titleVariant} color={titleColor}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, flexShrink: 1 },
});
