/** A longer cluster is a sequence of combining marks, which may be divided. */
const MAX_GRAPHEME_LENGTH = 40;

const ZERO_WIDTH_JOINER = '\u200d';
/** A combining mark, skin tone, tag character or joiner extends the character before it. */
const EXTENDER = /^(?:\p{M}|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d)/u;

function isRegionalIndicator(text: string, offset: number): boolean {
  const codePoint = text.codePointAt(offset) ?? 0;
  return codePoint >= 0x1f1e6 && codePoint <= 0x1f1ff;
}

/** A flag is two regional indicators, each two code units long. */
function isInsideFlag(text: string, offset: number): boolean {
  let indicatorCount = 0;
  while (isRegionalIndicator(text, offset - 2 * indicatorCount)) {
    indicatorCount += 1;
  }
  return indicatorCount > 0 && indicatorCount % 2 === 0;
}

export function isInsideSurrogatePair(text: string, offset: number): boolean {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff;
}

function isInsideGrapheme(text: string, offset: number): boolean {
  return (
    offset > 0 &&
    offset < text.length &&
    (isInsideSurrogatePair(text, offset) ||
      text[offset - 1] === ZERO_WIDTH_JOINER ||
      EXTENDER.test(text.slice(offset, offset + 2)) ||
      isInsideFlag(text, offset))
  );
}

/**
 * The nearest offset at or before (`step` -1) or at or after (`step` 1) `offset` that
 * divides no visible character. Hermes has no Intl.Segmenter.
 */
export function findGraphemeBoundary(
  text: string,
  offset: number,
  step: 1 | -1,
): number {
  for (let distance = 0; distance < MAX_GRAPHEME_LENGTH; distance += 1) {
    if (!isInsideGrapheme(text, offset + distance * step)) {
      return offset + distance * step;
    }
  }
  return isInsideSurrogatePair(text, offset) ? offset + step : offset;
}
