import type { TFunction } from 'i18next';
import type { EntrySummary } from '../../database/entrySummaries';
import { isolateText } from '../../utils/textDirection';
import { truncateText } from '../../utils/truncateText';

const PREVIEW_BULLET_COUNT = 3;
const MAX_QUOTED_HEADING_LENGTH = 40;

/** The title, or the first bullet, or "Untitled". */
export function getEntryHeading(
  { title, previewTexts }: EntrySummary,
  t: TFunction,
): string {
  return title.trim() || previewTexts[0]?.trim() || t('common.untitled');
}

/** The heading as part of a dialog's or a toast's sentence. */
export function getQuotedHeading(summary: EntrySummary, t: TFunction): string {
  return isolateText(
    truncateText(getEntryHeading(summary, t), MAX_QUOTED_HEADING_LENGTH),
  );
}

/** The first bullets that the heading does not already show. */
export function getEntryPreview({ title, previewTexts }: EntrySummary): string {
  const startIndex = title.trim() === '' ? 1 : 0;
  return previewTexts
    .slice(startIndex, startIndex + PREVIEW_BULLET_COUNT)
    .map(text => isolateText(text.trim()))
    .join(' · ');
}
