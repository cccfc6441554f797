import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AdaptiveRow,
  Button,
  ImageTile,
  RichText,
  Row,
  Stack,
  StatusChip,
  Text,
} from '../../components/design-system';
import { Skeleton } from '../../components/feedback';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { LookPieceResponse, LookResponse } from '../../store/api';
import { sizes } from '../../theme';
import { formatPaise } from '../../utils/money';
import { AddPieceButton, AdjacentSizeChips } from './BagControls';
import { convertToBagItem, listAdjacentItems } from './lookItems';

const IMAGE_SIZE = { width: 88, height: 104 };
const NARROW_IMAGE_SIZE = { width: 64, height: 76 };

function useImageSize() {
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  return isNarrowWindow || isLargeText ? NARROW_IMAGE_SIZE : IMAGE_SIZE;
}

interface LookPieceRowProps {
  look: LookResponse;
  piece: LookPieceResponse;
  childId: string;
  onAddShoeSize: () => void;
}

export function LookPieceRow({
  look,
  piece,
  childId,
  onAddShoeSize,
}: LookPieceRowProps) {
  const { t } = useTranslation();
  const imageSize = useImageSize();
  const getMediaUrl = useMediaUrl();
  const item = convertToBagItem(look, piece, childId);
  const isSoldOut = piece.availability === 'sold_out';
  const titleColor = isSoldOut ? 'textSecondary' : 'text';

  return (
    <View testID="look-piece" style={styles.row}>
      <Row gap="md" align="stretch">
        <ImageTile
          {...imageSize}
          source={getMediaUrl(piece.image)}
          radius="control"
          isDimmed={isSoldOut}
        />
        <Stack flex={1} gap="sm" justify="space-between" paddingTop="xxs">
          <Stack gap="xxs">
            <AdaptiveRow gap="sm" align="flex-start">
              <Text variant="label" color={titleColor}>
                {piece.name}
              </Text>
              <Text variant="label" color={titleColor} style={styles.price}>
                {formatPaise(piece.price_paise)}
              </Text>
            </AdaptiveRow>
            <Text variant="small" color="textSecondary">
              {piece.fabric}
            </Text>
          </Stack>
          <Row canWrap gap="xs" justify="flex-end" style={styles.controls}>
            <Text variant="small" color="textSecondary" style={styles.size}>
              {piece.size_code === null ? (
                t('catalog.piece.noSize')
              ) : (
                <RichText
                  i18nKey="catalog.piece.size"
                  values={{ size: piece.size_code }}
                />
              )}
            </Text>
            {item && <AddPieceButton item={item} />}
            {piece.availability === 'shoe_size_required' && (
              <Button
                label={t('catalog.addShoeSize')}
                icon={Ruler}
                variant="subtle"
                isCompact
                onPress={onAddShoeSize}
              />
            )}
            {isSoldOut && (
              <StatusChip
                label={t('catalog.piece.soldOut')}
                tone="neutral"
                icon={null}
              />
            )}
          </Row>
        </Stack>
      </Row>
      {item && (
        <AdjacentSizeChips
          item={item}
          adjacentItems={listAdjacentItems(piece, item)}
        />
      )}
    </View>
  );
}

export function LookPieceRowSkeleton() {
  const { t } = useTranslation();
  const imageSize = useImageSize();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md"
      align="flex-start"
      style={styles.row}
    >
      <Skeleton {...imageSize} radius="control" />
      <Stack flex={1} gap="sm" paddingTop="xs">
        <Skeleton width="70%" height={14} />
        <Skeleton width="50%" height={12} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  price: { flexShrink: 0 },
  controls: { minHeight: sizes.touchTarget, alignContent: 'center' },
  size: { flexGrow: 1 },
});
