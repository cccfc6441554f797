import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { BookingItemResponse } from '../../store/api';
import { PieceRow, type PieceRowProps, Stack } from '../design-system';

interface BookingItemListProps {
  items: BookingItemResponse[];
  /** Returns what a row shows besides the item's image and name. */
  getRowProps: (
    item: BookingItemResponse,
  ) => Omit<PieceRowProps, 'imageUrl' | 'title'>;
}

export function BookingItemList({ items, getRowProps }: BookingItemListProps) {
  const getMediaUrl = useMediaUrl();
  return (
    <Stack>
      {items.map(item => (
        <PieceRow
          key={item.id}
          imageUrl={getMediaUrl(item.image)}
          title={item.name}
          {...getRowProps(item)}
        />
      ))}
    </Stack>
  );
}
