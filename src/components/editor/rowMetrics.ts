import { Dimensions } from 'react-native';
import { getFieldText, getPhotos } from '../../outline/traversal';
import type { Outline } from '../../outline/types';
import type { Row } from '../../outline/visibleRows';
import { THUMBNAIL_HEIGHT } from '../../photos/photoSizes';
import { COLUMN_STYLE, SPACE, TEXT_STYLES } from '../../theme/tokens';

export const INDENT_WIDTH = 20;
export const GLYPH_SIZE = 44;
/** The space between the content column's edge and a row's indent. */
export const ROW_MARGIN = SPACE.xs;
/** Makes a row of one line as tall as its glyph. */
export const TEXT_PADDING = (GLYPH_SIZE - TEXT_STYLES.bullet.lineHeight) / 2;
/** Shorter than the long press that starts the system's text selection. */
export const LONG_PRESS_DELAY_MS = 300;

const AVERAGE_CHARACTER_WIDTH = 8.4;
const AVERAGE_THUMBNAIL_WIDTH = 96;

/** The height of a row's first line, beside which its glyph and badge are centred. */
export function getFirstLineHeight(fontScale: number): number {
  const lineHeight = TEXT_STYLES.bullet.lineHeight * Math.max(fontScale, 1);
  return lineHeight + 2 * TEXT_PADDING;
}

/** The distance from the list's leading edge to the glyph of a row at `depth`. */
export function getGlyphOffset(listWidth: number, depth: number): number {
  const columnMargin = Math.max(listWidth - COLUMN_STYLE.maxWidth, 0) / 2;
  return columnMargin + ROW_MARGIN + depth * INDENT_WIDTH;
}

/** Returns a function that estimates the height of a row that has not been rendered yet. */
export function createRowHeightEstimator(
  outline: Outline,
): (row: Row) => number {
  const { width, fontScale } = Dimensions.get('window');
  const columnWidth = Math.min(width, COLUMN_STYLE.maxWidth);
  return ({ bulletId, depth }) => {
    const textWidth =
      columnWidth - depth * INDENT_WIDTH - GLYPH_SIZE - SPACE.xl;
    const lineLength = textWidth / (AVERAGE_CHARACTER_WIDTH * fontScale);
    const lineCount =
      Math.ceil(getFieldText(outline, bulletId).length / lineLength) || 1;
    const photosPerLine = Math.max(
      Math.floor(textWidth / AVERAGE_THUMBNAIL_WIDTH),
      1,
    );
    const photoLineCount = Math.ceil(
      getPhotos(outline, bulletId).length / photosPerLine,
    );
    return (
      lineCount * TEXT_STYLES.bullet.lineHeight * fontScale +
      2 * TEXT_PADDING +
      photoLineCount * (THUMBNAIL_HEIGHT + SPACE.sm)
    );
  };
}
