import { useTranslation } from 'react-i18next';

import {
  Button,
  ImageTile,
  Stack,
  TextBlock,
} from '../../components/design-system';
import { Skeleton } from '../../components/feedback';
import { useFontScale } from '../../hooks/useFontScale';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { GiftResponse } from '../../store/api';
import { sizes } from '../../theme';

const CARD_WIDTH = 136;
const IMAGE_HEIGHT = 124;
const SKELETON_LINE_HEIGHT = 16;

interface GiftCardProps {
  gift: GiftResponse;
  gemBalance: number;
  onRedeem: () => void;
}

export function GiftCard({ gift, gemBalance, onRedeem }: GiftCardProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const getMediaUrl = useMediaUrl();
  const missingGems = gift.gem_cost - gemBalance;

  let label = t('rewards.gifts.redeem');
  if (gift.is_sold_out) {
    label = t('rewards.gifts.soldOut');
  } else if (missingGems > 0) {
    label = t('rewards.gifts.missingGems', { count: missingGems });
  }

  return (
    <Stack
      gap="sm"
      testID="gift-card"
      style={{ width: CARD_WIDTH * fontScale }}
    >
      <ImageTile
        source={getMediaUrl(gift.image)}
        height={IMAGE_HEIGHT}
        padding="md"
        isDimmed={gift.is_sold_out}
      />
      <TextBlock
        title={gift.title}
        subtitle={t('rewards.gemCount', { count: gift.gem_cost })}
      />
      <Button
        label={label}
        aria-label={t('rewards.gifts.buttonLabel', { gift: gift.title, label })}
        variant="outline"
        isCompact
        isDisabled={gift.is_sold_out || missingGems > 0}
        onPress={onRedeem}
      />
    </Stack>
  );
}

export function GiftCardSkeleton() {
  return (
    <Stack gap="sm">
      <Skeleton width={CARD_WIDTH} height={IMAGE_HEIGHT} />
      <Skeleton width="70%" height={SKELETON_LINE_HEIGHT} />
      <Skeleton width="45%" height={SKELETON_LINE_HEIGHT} />
      <Skeleton height={sizes.touchTarget} radius="control" />
    </Stack>
  );
}
