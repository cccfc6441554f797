/** Formats an Indian E.164 number as "+91 98765 43210". Other text is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
