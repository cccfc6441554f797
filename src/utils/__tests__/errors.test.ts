import type { ErrorCode, ErrorResponse } from '../../store/api';
import type { ResponseError } from '../../types/apiError';
import {
  applyFieldErrors,
  describeError,
  getErrorText,
  isRefusal,
} from '../errors';

function buildError(
  code: ErrorCode,
  fieldErrors?: ErrorResponse['field_errors'],
): ResponseError {
  return {
    kind: 'response',
    status: 422,
    body: { code, message: 'Technical text.', field_errors: fieldErrors },
    retryAfterSeconds: null,
  };
}

function buildValidationError(field: string, code: string) {
  return buildError('validation_failed', [
    { field, code, message: 'Technical text.' },
  ]);
}

function createForm(field: string) {
  return {
    getValues: jest.fn().mockReturnValue({ [field]: '' }),
    setError: jest.fn(),
  };
}

describe('describeError', () => {
  it.each([
    ['a connection failure', { kind: 'offline' }, "You're offline"],
    ['a timeout', { kind: 'timeout' }, 'That took too long'],
    ['a known code', buildError('slot_full'), 'Slot just filled, pick another'],
    [
      'an unknown code',
      buildError('new_code' as ErrorCode),
      'Something went wrong',
    ],
    ['an exception', new TypeError('Technical text.'), 'Something went wrong'],
  ])('gives the title for %s', (_name, error, expectedTitle) => {
    expect(describeError(error).title).toBe(expectedTitle);
  });

  it.each([
    [1, 'Try again in 1 second.'],
    [59, 'Try again in 59 seconds.'],
    [61, 'Try again in 2 minutes.'],
    [3_599, 'Try again in 1 hour.'],
    [86_400, 'Try again in 24 hours.'],
  ])(
    'rounds up a retry delay of %i s',
    (retryAfterSeconds, expectedMessage) => {
      const error = { ...buildError('rate_limited'), retryAfterSeconds };

      expect(describeError(error).message).toBe(expectedMessage);
    },
  );
});

describe('getErrorText', () => {
  it('joins the title and the message', () => {
    expect(getErrorText(buildError('code_incorrect'))).toBe(
      "That code isn't right. Check it and try again.",
    );
  });
});

describe('isRefusal', () => {
  it.each([
    [409, true],
    [429, false],
    [503, false],
  ])('for status %i is %s', (status, expected) => {
    expect(isRefusal({ ...buildError('bad_request'), status })).toBe(expected);
  });
});

describe('applyFieldErrors', () => {
  it.each([
    [
      'dob',
      buildValidationError('dob', 'dob_in_future'),
      "The date of birth can't be in the future.",
    ],
    [
      'phone',
      buildValidationError('phone', 'value_error'),
      'Enter a 10-digit Indian mobile number.',
    ],
    ['offer_code', buildError('offer_expired'), 'That offer has ended'],
  ])('sets the error of the field %s', (field, error, message) => {
    const form = createForm(field);

    applyFieldErrors(error, form);

    expect(form.setError).toHaveBeenCalledWith(
      field,
      { type: 'server', message },
      { shouldFocus: true },
    );
  });

  it('returns false when the form lacks the field', () => {
    const error = buildValidationError('dob', 'dob_in_future');

    expect(applyFieldErrors(error, createForm('name'))).toBe(false);
  });
});
