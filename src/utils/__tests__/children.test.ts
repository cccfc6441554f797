import { buildChild } from '../../../test/builders/children';
import { formatAge, formatChildDetails } from '../children';

it.each([
  [0, 'Newborn'],
  [1, '1 month'],
  [23, '23 months'],
  [24, '2 years'],
  [47, '3 years'],
])('formats %i months as "%s"', (ageMonths, expected) => {
  expect(formatAge(ageMonths)).toBe(expected);
});

it.each([
  ['EU26', '3 years · 3-4Y · EU26'],
  [null, '3 years · 3-4Y'],
])('formats a child with shoe size %s as "%s"', (shoeSize, expected) => {
  expect(formatChildDetails(buildChild({ shoe_size: shoeSize }))).toBe(
    expected,
  );
});
