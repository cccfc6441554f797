/** Everything but letters, digits and "+". A number copied from Contacts has invisible direction marks. */
const SEPARATOR_PATTERN = /[^a-z\d+]/gi;
const MOBILE_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([6-9]\d{4})(\d{5})$/;

function matchMobileNumber(text: string): RegExpExecArray | null {
  return MOBILE_NUMBER_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''));
}

/** Checks the shape only. The server also refuses landlines and unassigned ranges. */
export function isMobileNumber(text: string): boolean {
  return matchMobileNumber(text) !== null;
}

/** Formats a complete number as "98765 43210", to follow the field's "+91". Other text is returned unchanged. */
export function formatPhoneInput(text: string): string {
  return matchMobileNumber(text)?.slice(1).join(' ') ?? text;
}
