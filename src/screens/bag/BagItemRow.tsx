import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import {
  Bold,
  Button,
  IconButton,
  PieceRow,
  Row,
  ScalingPressable,
} from '../../components/design-system';
import { useAddToBag } from '../../hooks/useAddToBag';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { BagItemResponse } from '../../store/api';
import { removeFromBag } from '../../store/bag';
import { useAppDispatch } from '../../store/hooks';
import { formatPaise } from '../../utils/money';
import { joinDetails } from '../../utils/text';

interface BagItemRowProps {
  item: BagItemResponse;
}

/** The API cache reuses an array element only at the same index, so a removal replaces the later items. */
function hasEqualItem(a: BagItemRowProps, b: BagItemRowProps): boolean {
  return shallowEqual(a.item, b.item);
}

export const BagItemRow = memo(function BagItemRow({ item }: BagItemRowProps) {
  const { name, size_code: size, is_sold_out: isSoldOut } = item;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const showSnackbar = useSnackbar();
  const addToBag = useAddToBag();
  const isLargeText = useIsLargeText();
  const removeLabel = t('bag.item.removeLabel', { name, size });

  function openLook() {
    navigation.navigate('Look', {
      lookId: item.look_id,
      childId: item.child_id,
      title: item.look_title,
      image: item.look_image,
    });
  }

  function removeItem() {
    dispatch(removeFromBag([item]));
    showSnackbar({
      title: t('bag.item.removed'),
      message: joinDetails(name, size),
      // The server would refuse to add a sold-out piece again.
      action: isSoldOut
        ? undefined
        : { label: t('bag.item.undo'), onPress: () => addToBag([item]) },
    });
  }

  return (
    <Row gap="sm" testID="bag-item">
      <ScalingPressable onPress={openLook} style={styles.piece}>
        <PieceRow
          imageUrl={getMediaUrl(item.image)}
          title={name}
          subtitle={
            isSoldOut ? (
              <Bold color="danger">{t('bag.item.soldOut', { size })}</Bold>
            ) : (
              joinDetails(size, formatPaise(item.price_paise))
            )
          }
          isDimmed={isSoldOut}
        />
      </ScalingPressable>
      {isSoldOut && !isLargeText ? (
        <Button
          label={t('common.remove')}
          aria-label={removeLabel}
          variant="subtle"
          isCompact
          onPress={removeItem}
        />
      ) : (
        <IconButton
          icon={Trash2}
          label={removeLabel}
          variant="plain"
          onPress={removeItem}
        />
      )}
    </Row>
  );
}, hasEqualItem);

const styles = StyleSheet.create({
  piece: { flex: 1 },
});
