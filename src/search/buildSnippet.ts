import { findPartitionIndex } from '../utils/findPartitionIndex';
import { normalizeText } from './normalizeText';

const MAX_LEADING_LENGTH = 24;
const MAX_TRAILING_LENGTH = 120;

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** The length of the longest prefix of `text` that normalizes to at most `normalizedLength`. */
function findOriginalOffset(text: string, normalizedLength: number): number {
  return findPartitionIndex(
    text.length,
    index => normalizeText(text.slice(0, index + 1)).length <= normalizedLength,
  );
}

function shortenLeadingText(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_LEADING_LENGTH) {
    return text;
  }
  const tail = characters.slice(-MAX_LEADING_LENGTH).join('');
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

function shortenTrailingText(text: string): string {
  const characters = Array.from(text);
  return characters.length <= MAX_TRAILING_LENGTH
    ? text
    : `${characters.slice(0, MAX_TRAILING_LENGTH).join('')}…`;
}

/** Cuts the original `text` around the first match of `normalizedQuery`. Null without a match. */
export function buildSnippet(
  text: string,
  normalizedQuery: string,
): Snippet | null {
  const matchIndex = normalizeText(text).indexOf(normalizedQuery);
  if (matchIndex === -1 || normalizedQuery === '') {
    return null;
  }
  const matchEnd = matchIndex + normalizedQuery.length;
  const start = findOriginalOffset(text, matchIndex);
  // A match that ends inside one character, as `s` does in `ß`, covers that character.
  const end = Math.max(
    findOriginalOffset(text, matchEnd),
    findOriginalOffset(text, matchEnd - 1) + 1,
  );
  return {
    before: shortenLeadingText(text.slice(0, start)),
    match: text.slice(start, end),
    after: shortenTrailingText(text.slice(end)),
  };
}
