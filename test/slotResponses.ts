import { addDays } from '../src/utils/dates';
import { buildSlot } from './builders/bookings';
import type { FakeServer } from './FakeServer';

const BOOKABLE_DATES = Array.from({ length: 7 }, (_, index) =>
  addDays('2027-01-10', index),
);

interface SlotOptions {
  /** The day of a request without a date. */
  defaultDate?: string;
  closedDate?: string;
  fullSlotId?: string;
}

/** Offers 4–6 pm and 6–8 pm from 10 to 16 January 2027. A slot's id is its start: "2027-01-12T16". */
export function setSlotResponses(
  server: FakeServer,
  { defaultDate = '2027-01-12', closedDate, fullSlotId }: SlotOptions = {},
) {
  server.setHandler('GET /slots', ({ params }) => {
    const date = String(params.date ?? defaultDate);
    const slots = [16, 18].map(hour => {
      const id = `${date}T${hour}`;
      return buildSlot({
        id,
        date,
        start: `${hour}:00:00`,
        end: `${hour + 2}:00:00`,
        is_full: id === fullSlotId,
      });
    });
    return {
      data: {
        date,
        bookable_dates: BOOKABLE_DATES,
        items: date === closedDate ? [] : slots,
      },
    };
  });
}
