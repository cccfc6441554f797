/** Each control selects only its own state, so a bag edit renders no other row. */
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Chip,
  Collapsible,
  Stack,
} from '../../components/design-system';
import { useAddToBag, useOpenBag } from '../../hooks/useAddToBag';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { BagItemResponse } from '../../store/api';
import { removeFromBag, selectIsInBag } from '../../store/bag';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface ItemProps {
  item: BagItemResponse;
}

function useBagToggle(item: BagItemResponse) {
  const dispatch = useAppDispatch();
  const addToBag = useAddToBag();
  const isInBag = useAppSelector(state => selectIsInBag(state, item));

  function toggleBagItem() {
    if (isInBag) {
      dispatch(removeFromBag([item]));
    } else {
      addToBag([item]);
    }
  }

  return { isInBag, toggleBagItem };
}

export function AddPieceButton({ item }: ItemProps) {
  const { t } = useTranslation();
  const { isInBag, toggleBagItem } = useBagToggle(item);
  const textKey = isInBag ? 'catalog.piece.inBag' : 'catalog.piece.add';
  return (
    <Button
      label={t(textKey)}
      aria-label={t(`${textKey}Label`, { name: item.name })}
      icon={isInBag ? Check : undefined}
      variant={isInBag ? 'confirmed' : 'outline'}
      isCompact
      onPress={toggleBagItem}
      testID="look-add-piece"
    />
  );
}

export function AdjacentSizeChips({
  item,
  adjacentItems,
}: ItemProps & { adjacentItems: BagItemResponse[] }) {
  const hasSizeInBag = useAppSelector(state =>
    [item, ...adjacentItems].some(sizeItem => selectIsInBag(state, sizeItem)),
  );
  return (
    <Collapsible isExpanded={hasSizeInBag && adjacentItems.length > 0}>
      <Stack paddingTop="md">
        <ButtonRow gap="sm">
          {adjacentItems.map(adjacentItem => (
            <AdjacentSizeChip key={adjacentItem.piece_id} item={adjacentItem} />
          ))}
        </ButtonRow>
      </Stack>
    </Collapsible>
  );
}

function AdjacentSizeChip({ item }: ItemProps) {
  const { name, size_code: size } = item;
  const { t } = useTranslation();
  const { isInBag, toggleBagItem } = useBagToggle(item);
  const isNarrowWindow = useIsNarrowWindow();
  const icon = isInBag ? Check : Plus;
  return (
    <Chip
      role="checkbox"
      label={t(isInBag ? 'catalog.piece.alsoInBag' : 'catalog.piece.alsoTry', {
        size,
      })}
      aria-label={t('catalog.piece.alsoTryLabel', { name, size })}
      icon={isNarrowWindow ? undefined : icon}
      isSelected={isInBag}
      onPress={toggleBagItem}
    />
  );
}

/** `items` are the look's available pieces. Once all are in the bag, the button opens it. */
export function AddLookButton({ items }: { items: BagItemResponse[] }) {
  const { t } = useTranslation();
  const addToBag = useAddToBag();
  const openBag = useOpenBag();
  const isComplete = useAppSelector(
    state =>
      items.length > 0 && items.every(item => selectIsInBag(state, item)),
  );
  return (
    <Button
      label={t(isComplete ? 'catalog.look.viewBag' : 'catalog.look.addAll')}
      icon={isComplete ? Check : ShoppingBag}
      variant={isComplete ? 'outline' : 'primary'}
      isDisabled={items.length === 0}
      onPress={isComplete ? openBag : () => addToBag(items)}
      testID="look-add-all"
    />
  );
}
