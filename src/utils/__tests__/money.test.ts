import * as fc from 'fast-check';

import { formatInteger, formatPaise } from '../money';

it.each([
  [0, '₹0'],
  [89_900, '₹899'],
  [209_900, '₹2,099'],
  [12_345_600, '₹1,23,456'],
  [150, '₹1.50'],
  [5, '₹0.05'],
  [-15_000, '−₹150'],
  [-0, '₹0'],
])('formats %d paise as %s', (paise, expected) => {
  expect(formatPaise(paise)).toBe(expected);
});

it('groups digits as the en-IN locale does', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), value => {
      expect(formatInteger(value)).toBe(value.toLocaleString('en-IN'));
    }),
  );
});

it('prefixes a negative integer with a minus sign', () => {
  expect(formatInteger(-1500)).toBe('−1,500');
});
