import { i18n } from '../i18n';
import type {
  BookingResponse,
  BookingStatus,
  BookingSummaryResponse,
  CloseReason,
  SlotTimeResponse,
} from '../store/api/generated';
import { formatDate, formatSlot, formatTimeRange } from './dates';
import { joinNames } from './text';

/** Longer lists of names are replaced by the number of children. */
const MAX_NAME_LIST_LENGTH = 24;

/** The status, with `closed` replaced by its reason. */
export type BookingStage = Exclude<BookingStatus, 'closed'> | CloseReason;

export interface TrialDescription {
  overline: string;
  title: string;
  detail: string;
}

export function getBookingStage(
  booking: Pick<BookingSummaryResponse, 'close_reason' | 'status'>,
): BookingStage {
  return booking.status === 'closed'
    ? (booking.close_reason ?? 'completed')
    : booking.status;
}

/**
 * Returns when the booking reached `status`. A changed mark moves it from `awaiting_payment`
 * back to `arrived`, which undoes the former and is not a second arrival.
 */
export function findStatusTime(
  { timeline }: Pick<BookingResponse, 'timeline'>,
  status: BookingStatus,
): string | undefined {
  const statuses = timeline.map(transition => transition.status);
  const startIndex =
    status === 'awaiting_payment' ? statuses.lastIndexOf('arrived') + 1 : 0;
  return timeline[statuses.indexOf(status, startIndex)]?.occurred_at;
}

/** "No. 10482" */
export function formatBookingNumber(bookingNumber: number): string {
  return i18n.t('orders.bookingNumber', { bookingNumber });
}

/** `formatSlot` for a title that may wrap: no-break spaces and a word joiner keep the time on one line. */
export function formatSlotTitle({
  date,
  start,
  end,
}: SlotTimeResponse): string {
  const timeRange = formatTimeRange(start, end)
    .replace(/ /g, '\u00A0')
    .replace('–', '–\u2060');
  return `${formatDate(date)}, ${timeRange}`;
}

/** "5 pieces for Anaya and Kabir", "15 pieces for 6 children" or, without names, "5 pieces". */
export function describePieces(
  pieceCount: number,
  childNames: readonly string[],
): string {
  const pieces = i18n.t('common.pieceCount', { count: pieceCount });
  if (childNames.length === 0) {
    return pieces;
  }
  const names = joinNames(childNames);
  return childNames.length > 1 && names.length > MAX_NAME_LIST_LENGTH
    ? i18n.t('orders.piecesForChildren', {
        pieces,
        childCount: childNames.length,
      })
    : i18n.t('orders.piecesForNames', { pieces, names });
}

/** The text of the parent's TrialCard. */
export function describeTrial(
  booking: BookingSummaryResponse,
): TrialDescription {
  const key = `orders.trial.${getDescriptionKey(booking)}` as const;
  const values = {
    date: formatDate(booking.slot.date),
    slot: formatSlot(booking.slot),
    slotTitle: formatSlotTitle(booking.slot),
    rider: booking.rider_name || i18n.t('orders.unnamedRider'),
    keptCount: booking.kept_count,
    itemCount: booking.item_count,
  };
  return {
    overline: i18n.t(`${key}.overline`, values),
    title: i18n.t(`${key}.title`, values),
    detail: i18n.t(`${key}.detail`, values),
  };
}

function getDescriptionKey(booking: BookingSummaryResponse) {
  if (!booking.is_overdue) {
    return getBookingStage(booking);
  }
  return booking.status === 'booked' || booking.status === 'dispatched'
    ? (`overdue.${booking.status}` as const)
    : 'overdue.arrived';
}
