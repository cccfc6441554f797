import { buildSlot } from '../../../../test/builders/bookings';
import { buildRiderBooking } from '../../../../test/builders/rider';
import type { RiderBookingResponse } from '../../../store/api';
import { buildSchedule } from '../schedule';

function buildScheduleOf(...bookings: Partial<RiderBookingResponse>[]) {
  return buildSchedule({
    today: '2027-01-12',
    items: bookings.map(buildRiderBooking),
  });
}

it('prefers a trial in progress to an earlier one that is not started', () => {
  const schedule = buildScheduleOf(
    { id: 'earlier' },
    { id: 'started', status: 'paid' },
  );

  expect(schedule.nextBooking?.id).toBe('started');
});

it("does not offer tomorrow's trial as the next one", () => {
  const schedule = buildScheduleOf({ slot: buildSlot({ date: '2027-01-13' }) });

  expect(schedule).toMatchObject({ nextBooking: undefined, remainingCount: 0 });
});

it('puts each other trial in one section', () => {
  const { sections } = buildScheduleOf(
    { id: 'closed', status: 'closed' },
    { id: 'missed', is_overdue: true },
    { id: 'next', status: 'arrived' },
    { id: 'started', status: 'dispatched' },
    { id: 'evening' },
    { id: 'wednesday', slot: buildSlot({ date: '2027-01-13' }) },
    { id: 'friday', slot: buildSlot({ date: '2027-01-15' }) },
  );

  expect(sections).toMatchObject([
    { title: 'Overdue', bookings: [{ id: 'missed' }] },
    { title: 'In progress', bookings: [{ id: 'started' }] },
    { title: 'Later today', bookings: [{ id: 'evening' }] },
    { title: 'Tomorrow', bookings: [{ id: 'wednesday' }] },
    { title: 'Fri 15 Jan', bookings: [{ id: 'friday' }] },
    { title: 'Done today', bookings: [{ id: 'closed' }] },
  ]);
});

it('omits a cancelled trial', () => {
  const schedule = buildScheduleOf({ status: 'cancelled' });

  expect(schedule).toMatchObject({ nextBooking: undefined, sections: [] });
});
