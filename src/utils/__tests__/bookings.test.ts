import { buildBookingSummary } from '../../../test/builders/bookings';
import { describePieces, describeTrial } from '../bookings';

it.each([
  [1, ['Anaya'], '1 piece for Anaya'],
  [5, ['Anaya', 'Kabir'], '5 pieces for Anaya and Kabir'],
  [15, ['Anaya', 'Kabir', 'Mira', 'Vihaan'], '15 pieces for 4 children'],
  [2, [], '2 pieces'],
])('describes %i pieces for %j', (pieceCount, names, expected) => {
  expect(describePieces(pieceCount, names)).toBe(expected);
});

it('does not say that the rider is at the door of an overdue trial', () => {
  const booking = buildBookingSummary({ status: 'arrived', is_overdue: true });

  expect(describeTrial(booking)).toMatchObject({
    overline: 'Tue 12 Jan, 4–6 pm',
    title: 'Trial still open',
  });
});
