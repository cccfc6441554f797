/** A date as people type or paste it: day first, with or without separators. */

const SEPARATOR = ' / ';
/** Matches a date at any stage of typing. The groups are day, separator, month, separator and year. */
const PARTIAL_DATE_PATTERN =
  /^\s*(\d{1,2})([\s/.,-]*)(\d{0,2})([\s/.,-]*)(\d{0,4})\s*$/;
const COMPLETE_DATE_PATTERN = /^\d{2} \/ \d{2} \/ \d{4}$/;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TRAILING_SEPARATOR_PATTERN = /[\s/.,-]+$/;

/** Formats "2023-07-14" as "14 / 07 / 2023". */
export function convertToDateText(isoDate: string): string {
  return isoDate.split('-').reverse().join(SEPARATOR);
}

/** A day or month is finished once anything follows it. */
function formatSegment(digits: string, isFinished: boolean): string {
  return isFinished ? digits.padStart(2, '0') + SEPARATOR : digits;
}

/** Returns undefined if `text` is not the start of a date. */
function formatDateText(text: string): string | undefined {
  if (ISO_DATE_PATTERN.test(text.trim())) {
    return convertToDateText(text.trim());
  }
  const match = PARTIAL_DATE_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, day = '', afterDay, month = '', afterMonth, year = ''] = match;
  return (
    formatSegment(day, Boolean(afterDay || month)) +
    formatSegment(month, Boolean(afterMonth || year)) +
    year
  );
}

/** Returns the field's text after an edit changed `previousText` to `text`. */
export function applyDateEdit(previousText: string, text: string): string {
  // A separator goes with the digit after it, so each backspace deletes one digit.
  if (previousText.startsWith(text)) {
    return text.replace(TRAILING_SEPARATOR_PATTERN, '');
  }
  if (text.startsWith(previousText)) {
    return COMPLETE_DATE_PATTERN.test(previousText)
      ? previousText
      : (formatDateText(text) ?? text);
  }
  // Formatting an edit in the middle would move the caret and shift the later digits.
  return text;
}

/** Returns "YYYY-MM-DD", or undefined if `text` lacks a day, month or 4-digit year. The date may not exist. */
export function parseDateText(text: string): string | undefined {
  const formattedText = formatDateText(text) ?? '';
  return COMPLETE_DATE_PATTERN.test(formattedText)
    ? formattedText.split(SEPARATOR).reverse().join('-')
    : undefined;
}

export function isExistingDate(isoDate: string): boolean {
  // `Date` rolls 30 February over to March, and `toJSON` gives null for month 13.
  return new Date(isoDate).toJSON()?.startsWith(isoDate) ?? false;
}
