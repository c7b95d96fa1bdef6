import type { TFunction } from 'i18next';
import type { EntrySummary } from '../../database/entrySummaries';
import { isolateText } from '../../utils/textDirection';

const PREVIEW_BULLET_COUNT = 3;

/** The title, or the first bullet, or "Untitled". */
export function getEntryHeading(
  { title, previewTexts }: EntrySummary,
  t: TFunction,
): string {
  return title.trim() || previewTexts[0]?.trim() || t('common.untitled');
}

/** The first bullets that the heading does not already show. */
export function getEntryPreview({ title, previewTexts }: EntrySummary): string {
  const startIndex = title.trim() === '' ? 1 : 0;
  return previewTexts
    .slice(startIndex, startIndex + PREVIEW_BULLET_COUNT)
    .map(text => isolateText(text.trim()))
    .join(' · ');
}
