/** Converts any error to the user's words. The server's `message` is technical and is never shown. */
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { i18n } from '../i18n';
import type { ErrorCode, FieldError } from '../store/api/generated';
import type { en } from '../translations';
import type { ApiError, ResponseError } from '../types/apiError';

export interface ErrorDescription {
  title: string;
  message?: string;
}

type FieldTextKey = keyof typeof en.errors.fields;

export const OFFLINE_ERROR: ApiError = { kind: 'offline' };

/** Refusals that concern one request field. */
const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  code_expired: 'code',
  code_incorrect: 'code',
  offer_expired: 'offer_code',
  offer_requires_party_look: 'offer_code',
  offer_unknown: 'offer_code',
  referral_after_rejoining: 'referral_code',
  referral_code_own: 'referral_code',
  referral_code_unknown: 'referral_code',
};

/** Fields with a fixed format, which have one text for every validation error. */
const TEXT_KEY_BY_FIELD: Record<string, FieldTextKey> = {
  code: 'invalidCode',
  phone: 'invalidPhone',
  pincode: 'invalidPincode',
};

const TEXT_KEY_BY_VALIDATION_CODE: Record<string, FieldTextKey> = {
  date_from_datetime_parsing: 'invalidDate',
  dob_in_future: 'dobInFuture',
  dob_too_old: 'dobTooOld',
  missing: 'required',
  string_too_long: 'tooLong',
  string_too_short: 'required',
};

function getErrorKind(error: unknown): ApiError['kind'] | undefined {
  return (error as Partial<ApiError> | null | undefined)?.kind;
}

function isResponseError(error: unknown): error is ResponseError {
  return getErrorKind(error) === 'response';
}

export function isOfflineError(error: unknown): boolean {
  return getErrorKind(error) === 'offline';
}

export function isAbortError(error: unknown): boolean {
  return (error as Partial<Error> | null | undefined)?.name === 'AbortError';
}

export function isServerError(error: unknown): boolean {
  return isResponseError(error) && error.status >= 500;
}

/** True if the server refused the request, so that repeating it unchanged cannot succeed. */
export function isRefusal(error: unknown): boolean {
  return (
    isResponseError(error) &&
    error.body !== null &&
    error.status < 500 &&
    error.status !== 429
  );
}

/** True if the resource is gone or no longer belongs to this account. */
export function isUnavailableError(error: unknown): boolean {
  return isResponseError(error) && [403, 404, 410].includes(error.status);
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isResponseError(error) ? error.body?.code : undefined;
}

export function isOfferError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code !== undefined && FIELD_BY_ERROR_CODE[code] === 'offer_code';
}

function formatRetryAfter(seconds: number): string {
  if (seconds < 60) {
    return i18n.t('errors.retryAfter.seconds', { count: seconds });
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? i18n.t('errors.retryAfter.minutes', { count: minutes })
    : i18n.t('errors.retryAfter.hours', { count: Math.ceil(minutes / 60) });
}

export function describeErrorCode(code: ErrorCode): ErrorDescription {
  // The annotation fails to compile when an ErrorCode has no translation.
  const descriptions: Record<ErrorCode, ErrorDescription> = i18n.t(
    'errors.codes',
    { returnObjects: true },
  );
  // A newer server can send a code that this version of the app lacks.
  return (
    descriptions[code] ?? i18n.t('errors.unknown', { returnObjects: true })
  );
}

export function describeError(error: unknown): ErrorDescription {
  const kind = getErrorKind(error);
  if (kind === 'offline' || kind === 'timeout') {
    return i18n.t(`errors.${kind}`, { returnObjects: true });
  }
  if (!isResponseError(error) || !error.body) {
    return i18n.t('errors.unknown', { returnObjects: true });
  }
  const description = describeErrorCode(error.body.code);
  return error.retryAfterSeconds
    ? { ...description, message: formatRetryAfter(error.retryAfterSeconds) }
    : description;
}

/** The description as one string, for a component without a separate title. */
export function getErrorText(error: unknown): string {
  const { title, message } = describeError(error);
  return message ? i18n.t('errors.sentences', { title, message }) : title;
}

function getFieldErrorText({ field, code }: FieldError): string {
  const key =
    TEXT_KEY_BY_FIELD[field] ?? TEXT_KEY_BY_VALIDATION_CODE[code] ?? 'invalid';
  return i18n.t(`errors.fields.${key}`);
}

export function listFieldMessages(
  error: unknown,
): { field: string; message: string }[] {
  if (!isResponseError(error) || !error.body) {
    return [];
  }
  const field = FIELD_BY_ERROR_CODE[error.body.code];
  if (field) {
    return [{ field, message: getErrorText(error) }];
  }
  return (error.body.field_errors ?? []).map(fieldError => ({
    field: fieldError.field,
    message: getFieldErrorText(fieldError),
  }));
}

/**
 * Sets `error` on the form fields that are named like the request's fields, and focuses the first.
 * Returns false if it concerns none of them; the caller then shows it in an ErrorBanner.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const fieldMessages = listFieldMessages(error).filter(
    ({ field }) => field in form.getValues(),
  );
  fieldMessages.forEach(({ field, message }, index) => {
    form.setError(
      field as Path<Values>,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    );
  });
  return fieldMessages.length > 0;
}
