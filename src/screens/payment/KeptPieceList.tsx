import { PieceRow, Stack } from '../../components/design-system';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type { BookingItemResponse } from '../../store/api';
import { formatPaise } from '../../utils/money';
import { getFirstName, joinDetails } from '../../utils/text';

export function KeptPieceList({ items }: { items: BookingItemResponse[] }) {
  const getMediaUrl = useMediaUrl();
  return (
    <Stack>
      {items.map(item => (
        <PieceRow
          key={item.id}
          imageUrl={getMediaUrl(item.image)}
          title={item.name}
          subtitle={joinDetails(
            getFirstName(item.child_name ?? ''),
            item.size_code,
          )}
          value={formatPaise(item.price_paise)}
          testID="payment-piece"
        />
      ))}
    </Stack>
  );
}
