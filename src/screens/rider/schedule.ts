import { i18n } from '../../i18n';
import type {
  RiderBookingListResponse,
  RiderBookingSummaryResponse,
} from '../../store/api';
import { addDays, formatDate } from '../../utils/dates';

export interface ScheduleSection {
  title: string;
  /** The date that `title` implies. A booking on another date shows its own. */
  date: string;
  bookings: RiderBookingSummaryResponse[];
}

interface Schedule {
  /** The trial in progress, or else the earliest one that is due by today. */
  nextBooking: RiderBookingSummaryResponse | undefined;
  /** The trials that are in progress or due by today. */
  remainingCount: number;
  closedCount: number;
  /** Every other trial. */
  sections: ScheduleSection[];
}

function isStarted({ status }: RiderBookingSummaryResponse): boolean {
  return ['dispatched', 'arrived', 'awaiting_payment', 'paid'].includes(status);
}

function groupByDate(
  bookings: RiderBookingSummaryResponse[],
  today: string,
): ScheduleSection[] {
  const dates = [...new Set(bookings.map(({ slot }) => slot.date))];
  return dates.map(date => ({
    title:
      date === addDays(today, 1) ? i18n.t('common.tomorrow') : formatDate(date),
    date,
    bookings: bookings.filter(({ slot }) => slot.date === date),
  }));
}

/** `items` must be in slot order. */
export function buildSchedule({
  items,
  today,
}: RiderBookingListResponse): Schedule {
  const booked = items.filter(({ status }) => status === 'booked');
  const upcoming = booked.filter(({ slot }) => slot.date > today);
  const closed = items.filter(({ status }) => status === 'closed').reverse();
  const remaining = [
    ...items.filter(isStarted),
    ...booked.filter(({ slot }) => slot.date <= today),
  ];
  const [nextBooking, ...others] = remaining;
  const overdue = others.filter(({ is_overdue }) => is_overdue);
  const onTime = others.filter(({ is_overdue }) => !is_overdue);
  const later = onTime.filter(booking => !isStarted(booking));

  const buildSection = (
    name: 'done' | 'later' | 'overdue' | 'started',
    bookings: RiderBookingSummaryResponse[],
  ): ScheduleSection => ({
    title: i18n.t(`rider.today.sections.${name}`),
    date: today,
    bookings,
  });

  return {
    nextBooking,
    remainingCount: remaining.length,
    closedCount: closed.length,
    sections: [
      buildSection('overdue', overdue),
      buildSection('started', onTime.filter(isStarted)),
      buildSection('later', later),
      ...groupByDate(upcoming, today),
      buildSection('done', closed),
    ].filter(({ bookings }) => bookings.length > 0),
  };
}
