/** Every e-mail address and phone number is longer, or has other characters. */
const SHORT_CODE_PATTERN = /^[A-Z\d]{4,6}$/;

/** Accepts a code as people write it, such as "order #k7m 2p". Returns null for any other text. */
export function parseShortCode(text: string): string | null {
  const shortCode = text
    .toUpperCase()
    .replace(/[\s#:.-]/g, '')
    .replace(/^(ORDER|BOOKING)/, '');
  return SHORT_CODE_PATTERN.test(shortCode) ? shortCode : null;
}
