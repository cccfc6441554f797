import { buildBooking } from '../../../../test/builders/bookings';
import type { BookingResponse, BookingStatus } from '../../../store/api';
import { buildTimelineSteps } from '../timelineSteps';

const UNTIL_QR: BookingStatus[] = [
  'booked',
  'dispatched',
  'arrived',
  'awaiting_payment',
];

/** The transitions are one minute apart, from 4:00 pm on the day of the trial. */
function buildSteps(
  statuses: BookingStatus[],
  fields: Partial<BookingResponse> = {},
) {
  const timeline = statuses.map((status, index) => ({
    status,
    occurred_at: `2027-01-12T16:0${index}:00+05:30`,
  }));
  return buildTimelineSteps(
    buildBooking({ timeline, status: statuses.at(-1), ...fields }),
  );
}

it('undoes "Ready to pay" when the booking returns to arrived', () => {
  expect(buildSteps([...UNTIL_QR, 'arrived'])[3]).toEqual({
    label: 'Ready to pay',
    status: 'pending',
  });
});

it('keeps the time of the first arrival', () => {
  expect(buildSteps([...UNTIL_QR, 'arrived'])[2]?.time).toBe('4:02 pm');
});

it('shows the time of the newest payment request', () => {
  expect(
    buildSteps([...UNTIL_QR, 'arrived', 'awaiting_payment'])[3]?.time,
  ).toBe('4:05 pm');
});

it('replaces the remaining steps with the close reason', () => {
  const steps = buildSteps(['booked', 'dispatched', 'closed'], {
    is_open: false,
    close_reason: 'no_show',
  });

  expect(steps.slice(2)).toEqual([
    { label: 'Nobody home', status: 'stopped', time: '4:02 pm' },
  ]);
});

it('ends a completed trial with the payment', () => {
  const steps = buildSteps([...UNTIL_QR, 'paid', 'closed'], {
    is_open: false,
    close_reason: 'completed',
  });

  expect(steps.at(-1)).toEqual({
    label: 'Paid',
    status: 'complete',
    time: '4:04 pm',
  });
});

it.each([
  ['2027-01-10T23:59:00+05:30', 'Today, 9:41 am'],
  ['2027-01-11T00:01:00+05:30', 'Sun 10 Jan'],
])(
  'at %s, formats a step before the day of the trial as "%s"',
  (now, expected) => {
    jest.setSystemTime(new Date(now));

    expect(buildTimelineSteps(buildBooking())[0]?.time).toBe(expected);
  },
);
