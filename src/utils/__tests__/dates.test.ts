import {
  addDays,
  formatCountdown,
  formatDate,
  formatDateTime,
  formatMonth,
  formatRelativeDate,
  formatRelativeDateTime,
  formatShortDate,
  formatSlot,
  formatTime,
  formatTimeRange,
  getToday,
} from '../dates';

it.each([
  ['2027-01-10T18:29:59Z', '2027-01-10'],
  ['2027-01-10T18:30:00Z', '2027-01-11'],
])('at %s the date in India is %s', (now, expected) => {
  jest.setSystemTime(new Date(now));

  expect(getToday()).toBe(expected);
});

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('offsets %s by %d days', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('formats a date with its weekday', () => {
  expect(formatDate('2027-01-12')).toBe('Tue 12 Jan');
});

it('formats a timestamp as its date in India', () => {
  expect(formatShortDate('2027-01-05T19:00:00.123456Z')).toBe('6 Jan');
});

it('formats the full month name', () => {
  expect(formatMonth('2027-01-31')).toBe('January');
});

it.each([
  ['2027-01-12T10:42:00Z', '4:12 pm'],
  ['2027-01-12T00:05:00+05:30', '12:05 am'],
  ['2027-01-12T12:00:00+05:30', '12:00 pm'],
])('formats the time of %s as %s', (timestamp, expected) => {
  expect(formatTime(timestamp)).toBe(expected);
});

it('formats a timestamp with the year in India', () => {
  expect(formatDateTime('2026-12-31T19:11:00Z')).toBe('1 Jan 2027, 12:41 am');
});

it.each([
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-12', 'Tue 12 Jan'],
])('formats %s relative to 10 January as %s', (date, expected) => {
  jest.setSystemTime(new Date('2027-01-10T06:00:00Z'));

  expect(formatRelativeDate(date)).toBe(expected);
});

it('formats a relative date with its time', () => {
  jest.setSystemTime(new Date('2027-01-10T06:00:00Z'));

  expect(formatRelativeDateTime('2027-01-10T04:11:00Z')).toBe('Today, 9:41 am');
});

it.each([
  ['16:00:00', '18:00:00', '4–6 pm'],
  ['10:00:00', '12:00:00', '10 am–12 pm'],
  ['12:00:00', '14:00:00', '12–2 pm'],
  ['09:30:00', '11:00:00', '9:30–11 am'],
])('formats the range %s to %s as %s', (start, end, expected) => {
  expect(formatTimeRange(start, end)).toBe(expected);
});

it('formats a slot with its date', () => {
  expect(
    formatSlot({ date: '2027-01-12', start: '16:00:00', end: '18:00:00' }),
  ).toBe('Tue 12 Jan, 4–6 pm');
});

it.each([
  [1782, '29:42'],
  [24, '0:24'],
  [60, '1:00'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
