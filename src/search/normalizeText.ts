/* eslint-disable no-misleading-character-class -- The classes list combining marks on purpose. */

/**
 * Latin, Greek and Cyrillic accents (but not the stroke of `≠`), Hebrew and Arabic vowel
 * marks, tatweel, direction marks and emoji variation selectors.
 */
const IGNORED_CHARACTERS =
  /[\u0300-\u0337\u0339-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u200e\u200f\ufe0e\ufe0f]/g;

/** Characters that Unicode does not decompose into the one that people type for them. */
const SUBSTITUTES: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '‚': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '\u00a0': ' ',
  '\u202f': ' ',
  '\0': '',
};

const SUBSTITUTED_CHARACTERS = new RegExp(
  `[${Object.keys(SUBSTITUTES).join('')}]`,
  'g',
);

/** The form in which search compares text. Recomposing keeps `か` from matching `が`. */
export function normalizeLines(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(SUBSTITUTED_CHARACTERS, character => SUBSTITUTES[character] ?? '')
    .normalize('NFC');
}

/** Like `normalizeLines`, as one line, so that a query never matches across two bullets. */
export function normalizeText(text: string): string {
  return normalizeLines(text).replaceAll('\n', ' ');
}
