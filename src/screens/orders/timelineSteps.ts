import type { TimelineStep } from '../../components/design-system';
import { i18n } from '../../i18n';
import type { BookingResponse, BookingStatus } from '../../store/api';
import { findStatusTime, getBookingStage } from '../../utils/bookings';
import {
  formatDate,
  formatIsoDate,
  formatRelativeDateTime,
  formatTime,
  getToday,
} from '../../utils/dates';

const STEP_STATUSES = [
  'booked',
  'dispatched',
  'arrived',
  'awaiting_payment',
  'paid',
] as const;

export function buildTimelineSteps(booking: BookingResponse): TimelineStep[] {
  const steps = STEP_STATUSES.map((status): TimelineStep => {
    const time = formatStepTime(booking, status);
    return {
      label: i18n.t(`orders.status.${status}`),
      status: time ? 'complete' : 'pending',
      time,
    };
  });

  const stage = getBookingStage(booking);
  if (booking.is_open || stage === 'paid' || stage === 'completed') {
    return steps;
  }
  return [
    ...steps.filter(step => step.status === 'complete'),
    {
      label: i18n.t(`orders.status.${stage}`),
      status: stage === 'nothing_kept' ? 'complete' : 'stopped',
      time: formatStepTime(booking, booking.status),
    },
  ];
}

/** "4:12 pm" on the day of the trial, and otherwise "Today, 9:41 am" or "Sun 10 Jan". */
function formatStepTime(
  booking: BookingResponse,
  status: BookingStatus,
): string | undefined {
  const time = findStatusTime(booking, status);
  if (!time) {
    return undefined;
  }
  switch (formatIsoDate(time)) {
    case booking.slot.date:
      return formatTime(time);
    case getToday():
      return formatRelativeDateTime(time);
    default:
      return formatDate(time);
  }
}
