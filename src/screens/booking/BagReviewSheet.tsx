import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  IconButton,
  PieceRow,
  Stack,
} from '../../components/design-system';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useListChildrenQuery, type BagItemResponse } from '../../store/api';
import { removeFromBag } from '../../store/bag';
import { useAppDispatch } from '../../store/hooks';
import { formatPaise } from '../../utils/money';
import { joinDetails } from '../../utils/text';

interface BagReviewSheetProps {
  items: BagItemResponse[];
  isVisible: boolean;
  onClose: () => void;
}

/** Shows the bag in place, because going back to the Bag tab would discard the parent's choices. */
export function BagReviewSheet({
  items,
  isVisible,
  onClose,
}: BagReviewSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getMediaUrl = useMediaUrl();
  const children = useListChildrenQuery().data?.items;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('booking.review.title')}
      subtitle={t('common.pieceCount', { count: items.length })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      testID="booking-bag-sheet"
    >
      <Stack>
        {items.map(item => (
          <PieceRow
            key={`${item.child_id}:${item.piece_id}`}
            imageUrl={getMediaUrl(item.image)}
            title={item.name}
            subtitle={joinDetails(
              children?.find(({ id }) => id === item.child_id)?.name,
              item.size_code,
              formatPaise(item.price_paise),
            )}
            trailing={
              <IconButton
                icon={Trash2}
                variant="plain"
                label={t('booking.review.removeLabel', {
                  name: item.name,
                  size: item.size_code,
                })}
                onPress={() => dispatch(removeFromBag([item]))}
              />
            }
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}
