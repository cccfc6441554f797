import { i18n } from '../i18n';
import type { ChildRequest, ChildResponse } from '../store/api/generated';
import { joinDetails } from './text';

const MONTHS_PER_YEAR = 12;
/** Parents and clothing sizes count in months until the second birthday. */
const MIN_MONTHS_SHOWN_AS_YEARS = 24;

/** Formats completed months as "Newborn", "18 months" or "3 years". */
export function formatAge(ageMonths: number): string {
  if (ageMonths === 0) {
    return i18n.t('catalog.age.newborn');
  }
  return ageMonths < MIN_MONTHS_SHOWN_AS_YEARS
    ? i18n.t('catalog.age.months', { count: ageMonths })
    : i18n.t('catalog.age.years', {
        count: Math.floor(ageMonths / MONTHS_PER_YEAR),
      });
}

/** Formats the age and sizes as "3 years · 3-4Y · EU26". */
export function formatChildDetails(child: ChildResponse): string {
  return joinDetails(
    formatAge(child.age_months),
    child.size_code,
    child.shoe_size,
  );
}

/** `PUT /children/:id` replaces every field, so a partial change repeats the others. */
export function buildChildRequest(
  { name, dob, gender, size_code, shoe_size }: ChildResponse,
  changes: Partial<ChildRequest> = {},
): ChildRequest {
  return { name, dob, gender, size_code, shoe_size, ...changes };
}
