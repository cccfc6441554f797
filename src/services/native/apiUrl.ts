const HTTP_URL_PATTERN = /^https?:\/\/[^\s/]\S*$/;

/** Validates the value of EXPO_PUBLIC_API_URL and removes trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  if (!value) {
    throw new Error(
      "EXPO_PUBLIC_API_URL is not set. Set it to the API's base URL and restart Metro. See docs/phone.md.",
    );
  }
  if (!HTTP_URL_PATTERN.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is '${value}'; expected an http:// or https:// URL.`,
    );
  }
  return value.replace(/\/+$/, '');
}
