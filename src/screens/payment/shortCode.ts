export const SHORT_CODE_LENGTH = 8;

/** "7kq4-m2xd" gives "7KQ4M2XD". */
export function normalizeShortCode(text: string): string {
  return text.toUpperCase().replace(/[^0-9A-Z]/g, '');
}

/**
 * Groups a code like the rider's screen does: "7KQ4M" gives "7KQ4 M". The letter case is kept,
 * because changing it under an Android keyboard's composing text duplicates characters.
 */
export function formatShortCodeInput(text: string): string {
  return text.replace(/[\s-]/g, '').replace(/^(.{4})(?=.)/, '$1 ');
}
