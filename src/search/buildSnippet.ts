import { findGraphemeBoundary } from '../utils/findGraphemeBoundary';
import { findPartitionIndex } from '../utils/findPartitionIndex';
import { truncateText } from '../utils/truncateText';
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

function getTextBefore(text: string, matchStart: number): string {
  if (matchStart <= MAX_LEADING_LENGTH) {
    return text.slice(0, matchStart);
  }
  const start = findGraphemeBoundary(text, matchStart - MAX_LEADING_LENGTH, 1);
  const tail = text.slice(start, matchStart);
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

/** Cuts the original `text` around the first match of `normalizedQuery`. Null without a match. */
export function buildSnippet(
  text: string,
  normalizedQuery: string,
): Snippet | null {
  const firstIndex =
    normalizedQuery === '' ? -1 : normalizeText(text).indexOf(normalizedQuery);
  if (firstIndex === -1) {
    return null;
  }
  const lastIndex = firstIndex + normalizedQuery.length - 1;
  const matchStart = findOriginalOffset(text, firstIndex);
  // A match that ends inside one character, as `s` does in `ß`, covers that character.
  const matchEnd = Math.max(
    findOriginalOffset(text, lastIndex + 1),
    findOriginalOffset(text, lastIndex) + 1,
  );
  const start = findGraphemeBoundary(text, matchStart, -1);
  const end = findGraphemeBoundary(text, matchEnd, 1);
  return {
    before: getTextBefore(text, start),
    match: text.slice(start, end),
    after: truncateText(text.slice(end), MAX_TRAILING_LENGTH),
  };
}
