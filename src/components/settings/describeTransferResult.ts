import type { TFunction } from 'i18next';
import { MAX_BULLET_DEPTH } from '../../../protocol/limits';
import type { ImportSummary } from '../../formats/importEntries';
import {
  MAX_IMPORTED_LINE_COUNT,
  MAX_TEXT_FILE_MEGABYTES,
} from '../../formats/importError';
import type { TransferCounts } from '../../formats/types';
import type { TransferKind, TransferResult } from '../../stores/transferJobs';

/** A report with a title is a dialog, and one without is a toast. */
export interface TransferReport {
  title?: string;
  message: string;
}

/** Such as `2 entries, 14 bullets`. A count of zero is left out. */
function formatCounts(t: TFunction, counts: TransferCounts): string {
  return (
    [
      ['common.entryCount', counts.entryCount],
      ['common.bulletCount', counts.bulletCount],
      ['transfer.photoCount', counts.photoCount],
    ] as const
  )
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }))
    .join(t('transfer.countSeparator'));
}

function describeImport(t: TFunction, summary: ImportSummary): TransferReport {
  const counts = formatCounts(t, summary);
  const notices = (
    [
      ['transfer.updatedEntries', summary.updatedEntryCount],
      ['transfer.unchangedEntries', summary.unchangedEntryCount],
      ['transfer.deletedEntries', summary.deletedEntryCount],
      ['transfer.photosNotImported', summary.missingPhotoCount],
    ] as const
  ).map(([key, count]) => count > 0 && t(key, { count }));
  const paragraphs = [
    counts && t('transfer.import.done', { counts }),
    ...notices,
    summary.exceedsMaxDepth &&
      t('transfer.depthLimited', { depth: MAX_BULLET_DEPTH }),
  ];
  return {
    title:
      counts || summary.updatedEntryCount > 0
        ? t('transfer.importedTitle')
        : t('transfer.nothingImportedTitle'),
    message: paragraphs.filter(Boolean).join('\n\n'),
  };
}

/** Null when there is nothing to report. */
export function describeTransferResult(
  t: TFunction,
  kind: TransferKind,
  result: TransferResult,
): TransferReport | null {
  switch (result.status) {
    case 'cancelled':
      return null;
    case 'nothingToExport':
      return { message: t('transfer.nothingToExport') };
    case 'exported': {
      const counts = formatCounts(t, result.counts);
      const message = t(`transfer.${kind}.done`, { counts });
      const count = result.counts.missingPhotoCount;
      return count === 0
        ? { message }
        : {
            title: t('transfer.photosNotBackedUpTitle'),
            message: `${message}\n\n${t('transfer.photosNotBackedUp', { count })}`,
          };
    }
    case 'imported':
      return describeImport(t, result.summary);
    case 'refused': {
      const cause = t(`transfer.refusal.${result.error.code}`, {
        location: result.error.location,
        maxMegabytes: MAX_TEXT_FILE_MEGABYTES,
        maxLineCount: MAX_IMPORTED_LINE_COUNT,
      });
      return { title: t('transfer.refusedTitle'), message: cause };
    }
    case 'failed':
      return {
        title: t(`transfer.${kind}.failedTitle`),
        message: t(`transfer.${kind}.failed`),
      };
  }
}
