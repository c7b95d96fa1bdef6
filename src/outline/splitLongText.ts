import { MAX_BULLET_TEXT_LENGTH } from '../../protocol/limits';

/** How far before the limit a split may move to reach a word or character boundary. */
const MAX_BACKTRACK_LENGTH = 40;

// Hermes has no Intl.Segmenter. This matches a flag, or a code point with its combining
// marks, skin tone, tag characters and zero-width-joined continuations.
const GRAPHEME =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^])*/gu;

/** The length of the longest prefix of `text` within `maxLength` that ends on a boundary. */
export function findSplitOffset(text: string, maxLength: number): number {
  if (text.length <= maxLength) {
    return text.length;
  }
  const minOffset = maxLength - MAX_BACKTRACK_LENGTH;
  const wordOffset = text.lastIndexOf(' ', maxLength - 1) + 1;
  if (wordOffset > minOffset) {
    return wordOffset;
  }
  const graphemes = text.slice(0, maxLength + 4).match(GRAPHEME) ?? [];
  let offset = Math.min(text.length, maxLength + 4);
  while (offset > maxLength) {
    offset -= graphemes.pop()?.length ?? offset;
  }
  if (offset > minOffset) {
    return offset;
  }
  const splitsSurrogatePair = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return splitsSurrogatePair ? maxLength - 1 : maxLength;
}

/** Splits `text` into at least one part that fits a bullet. The parts join to `text`. */
export function splitLongText(text: string): string[] {
  const parts: string[] = [];
  let remainder = text;
  do {
    const offset = findSplitOffset(remainder, MAX_BULLET_TEXT_LENGTH);
    parts.push(remainder.slice(0, offset));
    remainder = remainder.slice(offset);
  } while (remainder !== '');
  return parts;
}
