import { MAX_BULLET_TEXT_LENGTH } from '../../protocol/limits';
import { findGraphemeBoundary } from '../utils/findGraphemeBoundary';

/** A longer word is divided at the limit. */
const MAX_MOVED_WORD_LENGTH = 40;

/** The end of the longest part from `start` within `maxLength` that ends on a word or character boundary. */
export function findSplitOffset(
  text: string,
  maxLength: number,
  start = 0,
): number {
  const maxOffset = start + maxLength;
  if (text.length <= maxOffset) {
    return text.length;
  }
  const minOffset = Math.max(maxOffset - MAX_MOVED_WORD_LENGTH, start);
  const spaceIndex = text.slice(minOffset, maxOffset).lastIndexOf(' ');
  return spaceIndex === -1
    ? start +
        findGraphemeBoundary(text.slice(start, maxOffset + 2), maxLength, -1)
    : minOffset + spaceIndex + 1;
}

/** Splits `text` into at least one part that fits a bullet. The parts join to `text`. */
export function splitLongText(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  do {
    const end = findSplitOffset(text, MAX_BULLET_TEXT_LENGTH, start);
    parts.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return parts;
}
