import { millisecondsInDay } from 'date-fns/constants';
import { TOMBSTONE_RETENTION_DAYS } from '../../protocol/limits';
import { selectDeletedPage } from '../database/deletedEntries';
import type { EntrySummary } from '../database/entrySummaries';
import { purgeEntry, restoreEntry } from '../sync/entryDeletion';
import { createPagedListStore, type PagedListStore } from './pagedListStore';
import type { StoreDependencies } from './storeDependencies';

export function createDeletedEntriesStore({
  database,
}: StoreDependencies): PagedListStore<EntrySummary> {
  return createPagedListStore(range =>
    database.runRead(runQuery => selectDeletedPage(runQuery, range)),
  );
}

/** At least 1, because an entry stays listed until the device that deleted it purges it. */
export function getRemainingDayCount(
  deletedAt: string,
  currentTimeMs: number,
): number {
  const elapsedMs = Math.max(currentTimeMs - Date.parse(deletedAt), 0);
  const elapsedDayCount = Math.floor(elapsedMs / millisecondsInDay);
  return Math.max(TOMBSTONE_RETENTION_DAYS - elapsedDayCount, 1);
}

export function restoreDeletedEntry(
  dependencies: StoreDependencies,
  entryId: string,
): Promise<void> {
  const { showToast, t } = dependencies;
  return restoreEntry(dependencies, entryId).then(
    () => showToast(t('account.deleted.restored')),
    () => showToast(t('common.actionFailed')),
  );
}

export function purgeDeletedEntry(
  dependencies: StoreDependencies,
  entryId: string,
): Promise<void> {
  const { showToast, t } = dependencies;
  return purgeEntry(dependencies, entryId).catch(() =>
    showToast(t('common.actionFailed')),
  );
}
