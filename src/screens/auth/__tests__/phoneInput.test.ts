import { formatPhoneInput, isMobileNumber } from '../phoneInput';

const NUMBER_FORMATS = [
  '9876543210',
  '098765 43210',
  '+91-98765-43210',
  '91 9876543210',
  '0091 (98765) 43210',
  '\u202A+91 98765\u00A043210\u202C',
];

it.each(NUMBER_FORMATS)('formats %j when pasted', text => {
  expect(formatPhoneInput(text)).toBe('98765 43210');
});

it.each(NUMBER_FORMATS)(
  'formats %j when typed one character at a time',
  text => {
    const fieldText = [...text].reduce(
      (typedText, character) => formatPhoneInput(typedText + character),
      '',
    );

    expect(fieldText).toBe('98765 43210');
  },
);

it('keeps a leading 91 that is part of the number', () => {
  expect(formatPhoneInput('9198765432')).toBe('91987 65432');
});

it.each([
  '',
  '98765 4321',
  '98765 432100',
  '98765x43210',
  '+1 987 654 3210',
  '+65 9876 5432',
  '022 2345 6789',
])('refuses %j', text => {
  expect(isMobileNumber(text)).toBe(false);
});
