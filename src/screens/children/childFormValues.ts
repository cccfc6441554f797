import { i18n } from '../../i18n';
import { limits, type ChildResponse, type Gender } from '../../store/api';
import { convertToDateText, isExistingDate, parseDateText } from './dateText';

/** Named like the fields of `ChildRequest`, so that a refusal reaches its field. */
export interface ChildFormValues {
  name: string;
  /** As typed. */
  dob: string;
  gender: Gender | null;
  /** Null until the parent picks a size. Meanwhile the usual size for the age applies. */
  size_code: string | null;
  shoe_size: string | null;
}

export function buildFormValues(child?: ChildResponse): ChildFormValues {
  return {
    name: child?.name ?? '',
    dob: child ? convertToDateText(child.dob) : '',
    gender: child?.gender ?? null,
    size_code: child?.size_code ?? null,
    shoe_size: child?.shoe_size ?? null,
  };
}

export function validateName(name: string): string | undefined {
  const maxLength = limits.ChildRequest.name;
  // The server counts code points, not UTF-16 units.
  const { length } = [...name.trim()];
  if (length === 0) {
    return i18n.t('children.name.required');
  }
  return length > maxLength
    ? i18n.t('children.name.tooLong', { maxLength })
    : undefined;
}

/** The server checks the range, because it depends on today's date. */
export function validateDob(text: string): string | undefined {
  const dob = parseDateText(text);
  if (!dob) {
    return i18n.t('children.dob.incomplete');
  }
  return isExistingDate(dob) ? undefined : i18n.t('errors.fields.invalidDate');
}
