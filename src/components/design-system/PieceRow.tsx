import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { sizes, spacing } from '../../theme';
import { ImageTile } from './ImageTile';
import { Row } from './Row';
import { Text } from './Text';
import { TextBlock } from './TextBlock';

/** If the text would be narrower than this, the trailing element wraps below it. */
const MIN_TEXT_WIDTH = 88;

export type PieceRowProps = {
  imageUrl: string | undefined;
  title: string;
  subtitle?: ReactNode;
  /** A price or size at the end of the row. */
  value?: string;
  /** A control or `StatusChip`, in place of `value`. */
  trailing?: ReactNode;
  isDimmed?: boolean;
  testID?: string;
};

export function PieceRow({
  imageUrl,
  title,
  subtitle,
  value,
  trailing,
  isDimmed,
  testID,
}: PieceRowProps) {
  const minWidth =
    sizes.thumbnail.width + spacing.md + MIN_TEXT_WIDTH * useFontScale();
  const trailingElement = value ? (
    <Text variant="label">{value}</Text>
  ) : (
    trailing
  );

  return (
    <Row
      canWrap
      justify="flex-end"
      paddingVertical="tight"
      testID={testID}
      style={styles.row}
    >
      <Row flex={1} gap="md" style={{ minWidth }}>
        <ImageTile
          {...sizes.thumbnail}
          source={imageUrl}
          radius="control"
          padding="xxs"
          isDimmed={isDimmed}
        />
        <TextBlock title={title} subtitle={subtitle} />
      </Row>
      {trailingElement ? <View>{trailingElement}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A wrapped value stays closer to its own piece than to the next one.
  row: { columnGap: spacing.md, rowGap: spacing.xxs },
});
