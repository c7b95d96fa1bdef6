/** Arabic-Indic, Persian and full-width digits. Each zero is at a multiple of 16. */
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** The digits of a typed or pasted sign-in code, in ASCII. */
export function normalizeCode(text: string): string {
  return text
    .replace(NON_ASCII_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '');
}
