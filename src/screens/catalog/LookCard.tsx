import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Bold,
  ImageTile,
  ScalingPressable,
  Stack,
  Text,
} from '../../components/design-system';
import { Skeleton } from '../../components/feedback';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { LookCardResponse } from '../../store/api';
import { spacing } from '../../theme';
import { formatPaise } from '../../utils/money';
import { DETAIL_SEPARATOR } from '../../utils/text';

export const LOOK_ASPECT_RATIO = 3 / 4;
/** FlashList has no column gap, so each card has half of it on both sides. */
export const CARD_SIDE_PADDING = spacing.md / 2;

interface LookCardProps {
  look: LookCardResponse;
  childId: string;
}

export const LookCard = memo(function LookCard({
  look,
  childId,
}: LookCardProps) {
  const { id: lookId, title, image } = look;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();

  return (
    <ScalingPressable
      onPress={() =>
        navigation.navigate('Look', { lookId, childId, title, image })
      }
      testID="look-card"
      style={styles.card}
    >
      <ImageTile source={getMediaUrl(image)} aspectRatio={LOOK_ASPECT_RATIO} />
      <View>
        <Text variant="label" testID="look-card-title">
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          <Bold>{formatPaise(look.price_paise)}</Bold>
          {DETAIL_SEPARATOR}
          {t('common.pieceCount', { count: look.piece_count })}
        </Text>
      </View>
    </ScalingPressable>
  );
});

export function LookCardSkeleton() {
  return (
    <View style={[styles.card, styles.skeleton]}>
      <Skeleton aspectRatio={LOOK_ASPECT_RATIO} />
      <Stack gap="sm" paddingTop="xs" paddingBottom="xxs">
        <Skeleton width="72%" height={14} />
        <Skeleton width="48%" height={12} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: CARD_SIDE_PADDING,
    paddingBottom: spacing.xl,
  },
  skeleton: { width: '50%' },
});
