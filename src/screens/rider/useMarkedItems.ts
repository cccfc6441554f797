import type {
  BookingItemResponse,
  RiderBookingResponse,
} from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedMarks } from '../../store/markQueue';

/** The items of `booking` with the queued marks applied. */
export function useMarkedItems(
  booking: RiderBookingResponse,
): BookingItemResponse[] {
  const marks = useAppSelector(selectQueuedMarks);
  return booking.items.map(item => {
    const mark = marks.find(queued => queued.item.id === item.id);
    return mark ? { ...item, outcome: mark.outcome } : item;
  });
}
