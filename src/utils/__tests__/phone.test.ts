import { formatPhone } from '../phone';

it('splits an Indian number into two groups of five', () => {
  expect(formatPhone('+919876543210')).toBe('+91 98765 43210');
});

it('returns a number in another format unchanged', () => {
  expect(formatPhone('+442079460000')).toBe('+442079460000');
});
