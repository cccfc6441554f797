import { i18n } from '../i18n';

export const DETAIL_SEPARATOR = ' · ';

/** Returns the first word that is not an initial or abbreviation: "K. Priya Nair" gives "Priya". */
export function getFirstName(fullName: string): string {
  const name = fullName.trim();
  return (
    name.split(/\s+/).find(word => word.length > 1 && !word.endsWith('.')) ??
    name
  );
}

/** Returns the first code point in upper case, or "" for a blank name. */
export function getInitial(name: string): string {
  const [initial = ''] = Array.from(name.trim());
  return initial.toUpperCase();
}

/** Joins names as "Anaya, Kabir and Mira". */
export function joinNames(names: readonly string[]): string {
  if (names.length < 2) {
    return names[0] ?? '';
  }
  return i18n.t('common.nameList', {
    leadingNames: names.slice(0, -1).join(', '),
    lastName: names[names.length - 1],
  });
}

/** Joins the non-empty details as "3 years · 3-4Y". */
export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
