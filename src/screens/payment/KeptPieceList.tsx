import { BookingItemList } from '../../components/features/BookingItemList';
import type { BookingItemResponse } from '../../store/api';
import { formatPaise } from '../../utils/money';
import { getFirstName, joinDetails } from '../../utils/text';

export function KeptPieceList({ items }: { items: BookingItemResponse[] }) {
  return (
    <BookingItemList
      items={items}
      getRowProps={item => ({
        subtitle: joinDetails(
          getFirstName(item.child_name ?? ''),
          item.size_code,
        ),
        value: formatPaise(item.price_paise),
        testID: 'payment-piece',
      })}
    />
  );
}
