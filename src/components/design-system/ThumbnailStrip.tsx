import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { ImageTile } from './ImageTile';
import { Text } from './Text';

const COLUMN_COUNT = 5;

/** One row of thumbnails. If there are more than fit, the last tile counts the rest. */
export function ThumbnailStrip({
  imageUrls,
}: {
  imageUrls: readonly string[];
}) {
  const { t } = useTranslation();
  const visibleUrls =
    imageUrls.length > COLUMN_COUNT
      ? imageUrls.slice(0, COLUMN_COUNT - 1)
      : imageUrls;
  const hiddenCount = imageUrls.length - visibleUrls.length;

  return (
    <View aria-hidden style={styles.strip}>
      {visibleUrls.map((url, index) => (
        <View key={index} style={styles.cell}>
          <ImageTile
            source={url}
            height={sizes.thumbnail.height}
            radius="control"
            padding="xxs"
          />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.cell}>
          <View style={styles.countTile}>
            <Text
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={1.5}
            >
              {t('common.hiddenCount', { count: hiddenCount })}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: spacing.xs },
  countTile: {
    height: sizes.thumbnail.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
});
