import { isInsideSurrogatePair } from '../utils/findGraphemeBoundary';

export interface TextRange {
  start: number;
  end: number;
}

/** `text` replaces the range. */
export interface Replacement extends TextRange {
  text: string;
}

export function applyReplacement(
  previousText: string,
  { start, end, text }: Replacement,
): string {
  return previousText.slice(0, start) + text + previousText.slice(end);
}

function countCommonPrefix(first: string, second: string): number {
  if (second.startsWith(first)) {
    return first.length;
  }
  let length = 0;
  while (first[length] === second[length]) {
    length += 1;
  }
  return length;
}

function countCommonSuffix(first: string, second: string): number {
  const maxLength = Math.min(first.length, second.length);
  let length = 0;
  while (
    length < maxLength &&
    first.at(-1 - length) === second.at(-1 - length)
  ) {
    length += 1;
  }
  return length;
}

/** The offset of the code point that ends at `offset`. */
export function getPreviousOffset(text: string, offset: number): number {
  return offset - (isInsideSurrogatePair(text, offset - 1) ? 2 : 1);
}

/**
 * The smallest replacement that turns `previousText` into `nextText`. `caretOffset`, the
 * caret in `nextText`, tells apart equal results such as typing `a` before or after an `a`.
 */
export function findReplacement(
  previousText: string,
  nextText: string,
  caretOffset?: number,
): Replacement {
  const textAfterCaret = nextText.slice(caretOffset ?? nextText.length);
  const unchangedLength = previousText.endsWith(textAfterCaret)
    ? textAfterCaret.length
    : 0;
  const previousHead = previousText.slice(
    0,
    previousText.length - unchangedLength,
  );
  const nextHead = nextText.slice(0, nextText.length - unchangedLength);
  let start = countCommonPrefix(previousHead, nextHead);
  if (isInsideSurrogatePair(nextText, start)) {
    start -= 1;
  }
  let suffixLength =
    unchangedLength +
    countCommonSuffix(previousHead.slice(start), nextHead.slice(start));
  if (isInsideSurrogatePair(nextText, nextText.length - suffixLength)) {
    suffixLength -= 1;
  }
  return {
    start,
    end: previousText.length - suffixLength,
    text: nextText.slice(start, nextText.length - suffixLength),
  };
}

/** The replacement of exactly `selection`, or null when `nextText` is not its result. */
export function findSelectionReplacement(
  previousText: string,
  nextText: string,
  { start, end }: TextRange,
): Replacement | null {
  const suffixLength = previousText.length - end;
  const text = nextText.slice(start, nextText.length - suffixLength);
  const replacement = { start, end, text };
  return start < end && applyReplacement(previousText, replacement) === nextText
    ? replacement
    : null;
}

/** Moves `replacement` so that it applies after `earlier`, which changed the same text. */
export function rebaseReplacement(
  replacement: Replacement,
  earlier: Replacement,
): Replacement {
  const { start, end, text } = replacement;
  if (start < earlier.start) {
    return { start, end: Math.min(end, earlier.start), text };
  }
  const mapOffset = (offset: number): number =>
    earlier.start + earlier.text.length + Math.max(offset - earlier.end, 0);
  return { start: mapOffset(start), end: mapOffset(end), text };
}
