export type Direction = 'ltr' | 'rtl';

const STRONG_CHARACTER = /[\p{L}\u200e\u200f]/u;
const RTL_CHARACTER =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufeff\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** The direction of the first strong character of `text`, or null when it has none. */
export function getTextDirection(text: string): Direction | null {
  const character = STRONG_CHARACTER.exec(text)?.[0];
  if (character === undefined) {
    return null;
  }
  return RTL_CHARACTER.test(character) ? 'rtl' : 'ltr';
}

/** Keeps the direction of a user's `text` from reordering the sentence around it. */
export function isolateText(text: string): string {
  return RTL_CHARACTER.test(text) ? `\u2068${text}\u2069` : text;
}
