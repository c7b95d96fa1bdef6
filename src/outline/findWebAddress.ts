const WEB_ADDRESS = /\b(?:https?:\/\/|www\.)[^\s<>"“”«»。、，）\u200e\u200f]+/i;
const SENTENCE_PUNCTUATION = ".,;:!?'’*]،؟";

function countCharacter(text: string, character: string): number {
  return text.split(character).length - 1;
}

/** The first `http`, `https` or `www.` address in `text`, without the punctuation after it. */
export function findWebAddress(text: string): string | null {
  const match = WEB_ADDRESS.exec(text)?.[0];
  if (!match) {
    return null;
  }
  let unopenedCount = countCharacter(match, ')') - countCharacter(match, '(');
  let length = match.length;
  for (; ; length -= 1) {
    const lastCharacter = match.charAt(length - 1);
    if (lastCharacter === ')' && unopenedCount > 0) {
      unopenedCount -= 1;
    } else if (!SENTENCE_PUNCTUATION.includes(lastCharacter)) {
      break;
    }
  }
  const address = match.slice(0, length);
  if (!WEB_ADDRESS.test(address)) {
    return null;
  }
  // Android matches only a lower-case scheme, and keyboards capitalize a bullet's first letter.
  return address
    .replace(/^www\./i, 'https://www.')
    .replace(/^https?/i, scheme => scheme.toLowerCase());
}
