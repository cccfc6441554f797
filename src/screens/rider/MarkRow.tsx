import { useTranslation } from 'react-i18next';

import {
  Bold,
  PieceRow,
  SegmentedControl,
  Stack,
} from '../../components/design-system';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import type {
  BookingItemResponse,
  RiderBookingResponse,
} from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { markQueued, type Mark } from '../../store/markQueue';
import { formatPaise } from '../../utils/money';
import { DETAIL_SEPARATOR } from '../../utils/text';

interface MarkRowProps {
  booking: RiderBookingResponse;
  item: BookingItemResponse;
  isDisabled: boolean;
}

export function MarkRow({ booking, item, isDisabled }: MarkRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getMediaUrl = useMediaUrl();
  const { id, name, size_code } = item;

  function handleChange(outcome: Mark['outcome']) {
    if (outcome !== item.outcome) {
      dispatch(
        markQueued({
          bookingId: booking.id,
          bookingNumber: booking.booking_number,
          item: { id, name, size_code },
          outcome,
        }),
      );
    }
  }

  return (
    <Stack paddingVertical="tight">
      <PieceRow
        imageUrl={getMediaUrl(item.image)}
        title={name}
        subtitle={
          <>
            <Bold>{size_code}</Bold>
            {DETAIL_SEPARATOR + formatPaise(item.price_paise)}
          </>
        }
        isDimmed={item.outcome === 'returned'}
        trailing={
          <SegmentedControl
            label={t('rider.marking.pieceLabel', { name, size: size_code })}
            options={[
              {
                value: 'kept',
                label: t('orders.outcome.kept'),
                variant: 'success',
              },
              {
                value: 'returned',
                label: t('orders.outcome.returned'),
                variant: 'outline',
              },
            ]}
            value={item.outcome === 'pending' ? null : item.outcome}
            onChange={handleChange}
            isDisabled={isDisabled}
          />
        }
        testID={`rider-mark-${id}`}
      />
    </Stack>
  );
}
