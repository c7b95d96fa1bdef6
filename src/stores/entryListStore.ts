import { selectHomePage, type EntrySummary } from '../database/entrySummaries';
import { createPagedListStore, type PagedListStore } from './pagedListStore';
import type { StoreDependencies } from './storeDependencies';

/** The entries in Home's order. */
export function createEntryListStore({
  database,
}: StoreDependencies): PagedListStore<EntrySummary> {
  return createPagedListStore(range =>
    database.runRead(runQuery => selectHomePage(runQuery, range)),
  );
}
