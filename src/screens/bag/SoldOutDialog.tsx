import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/design-system';
import type { BagItemResponse } from '../../store/api';
import { removeFromBag } from '../../store/bag';
import { useAppDispatch } from '../../store/hooks';
import { joinNames } from '../../utils/text';
import { useChildName } from './useChildName';

interface SoldOutDialogProps {
  isVisible: boolean;
  /** Every item in the bag. */
  items: BagItemResponse[];
  onClose: () => void;
  /** Called after the removal, if any item is left to book. */
  onContinue: () => void;
}

export function SoldOutDialog({
  isVisible,
  items,
  onClose,
  onContinue,
}: SoldOutDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getChildName = useChildName();

  const soldOutItems = items.filter(item => item.is_sold_out);
  const count = soldOutItems.length;
  const remainingCount = items.length - count;
  const canContinue = remainingCount > 0;
  const pieces = joinNames(
    soldOutItems.map(item =>
      t('bag.soldOutDialog.piece', {
        childName: getChildName(item.child_id),
        name: item.name,
        size: item.size_code,
      }),
    ),
  );
  const rest = t('bag.soldOutDialog.rest', { count: remainingCount });

  function removeSoldOutItems() {
    dispatch(removeFromBag(soldOutItems));
    onClose();
    if (canContinue) {
      onContinue();
    }
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={t('bag.soldOutDialog.title', { count })}
      message={
        canContinue
          ? t('bag.soldOutDialog.message', { count, pieces, rest })
          : t('bag.soldOutDialog.nothingLeftMessage', { count, pieces })
      }
      cancelLabel={t('common.notNow')}
      onCancel={onClose}
      confirmLabel={t(canContinue ? 'common.continue' : 'common.remove')}
      onConfirm={removeSoldOutItems}
      testID="bag-sold-out-dialog"
    />
  );
}
