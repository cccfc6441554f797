import { i18n } from '../i18n';

/** A "YYYY-MM-DD" date, an ISO 8601 timestamp with an offset, or epoch milliseconds. */
type DateInput = string | number;

export const MS_PER_SECOND = 1000;
const MS_PER_MINUTE = 60 * MS_PER_SECOND;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
/** India has no daylight saving time, and Hermes's time zone data varies by phone. */
const INDIA_OFFSET_MS = 330 * MS_PER_MINUTE;

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/**
 * Returns a Date whose UTC fields are the time in India. A date without a time
 * parses as midnight UTC, so the offset leaves it on the same day.
 */
function shiftToIndia(input: DateInput): Date {
  return new Date(new Date(input).getTime() + INDIA_OFFSET_MS);
}

/** "2027-01-12" */
export function formatIsoDate(input: DateInput): string {
  return shiftToIndia(input).toISOString().slice(0, 10);
}

/** Returns today's date in India as "YYYY-MM-DD". */
export function getToday(): string {
  return formatIsoDate(Date.now());
}

export function addDays(date: string, dayCount: number): string {
  return formatIsoDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** "Tue" */
export function formatWeekday(input: DateInput): string {
  return WEEKDAYS[shiftToIndia(input).getUTCDay()] ?? '';
}

/** "12" */
export function formatDayOfMonth(input: DateInput): string {
  return String(shiftToIndia(input).getUTCDate());
}

/** "January" */
export function formatMonth(input: DateInput): string {
  return MONTHS[shiftToIndia(input).getUTCMonth()] ?? '';
}

/** "6 Jan" */
export function formatShortDate(input: DateInput): string {
  return `${formatDayOfMonth(input)} ${formatMonth(input).slice(0, 3)}`;
}

/** "Tue 12 Jan" */
export function formatDate(input: DateInput): string {
  return `${formatWeekday(input)} ${formatShortDate(input)}`;
}

/** "Today", "Tomorrow" or "Tue 12 Jan" */
export function formatRelativeDate(input: DateInput): string {
  const today = getToday();
  switch (formatIsoDate(input)) {
    case today:
      return i18n.t('common.today');
    case addDays(today, 1):
      return i18n.t('common.tomorrow');
    default:
      return formatDate(input);
  }
}

/** "4:12 pm" */
export function formatTime(input: DateInput): string {
  const { clock, period } = convertTo12Hour(
    shiftToIndia(input).toISOString().slice(11),
  );
  return `${clock} ${period}`;
}

/** "12 Jan 2027, 4:41 pm" */
export function formatDateTime(input: DateInput): string {
  return `${formatShortDate(input)} ${shiftToIndia(input).getUTCFullYear()}, ${formatTime(input)}`;
}

/** "Today, 9:41 am" or "Tue 12 Jan, 9:41 am" */
export function formatRelativeDateTime(input: DateInput): string {
  return `${formatRelativeDate(input)}, ${formatTime(input)}`;
}

/** Formats two "HH:MM:SS" times as "4–6 pm" or "10:30 am–12 pm". */
export function formatTimeRange(startTime: string, endTime: string): string {
  const start = convertTo12Hour(startTime);
  const end = convertTo12Hour(endTime);
  const startText =
    start.period === end.period
      ? start.clock
      : `${start.clock} ${start.period}`;
  return `${startText}–${end.clock} ${end.period}`.replace(/:00/g, '');
}

/** "Tue 12 Jan, 4–6 pm" */
export function formatSlot(slot: {
  date: string;
  start: string;
  end: string;
}): string {
  return `${formatDate(slot.date)}, ${formatTimeRange(slot.start, slot.end)}`;
}

/** Formats whole seconds as "29:42" or "0:24". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `time` starts with "HH:MM". */
function convertTo12Hour(time: string): { clock: string; period: string } {
  const hour = Number(time.slice(0, 2));
  return {
    clock: `${hour % 12 || 12}:${time.slice(3, 5)}`,
    period: hour < 12 ? 'am' : 'pm',
  };
}
