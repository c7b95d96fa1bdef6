import type { RunQuery } from '../platform/services';
import { ENTRY_HAS_CONTENT, HOME_SORT_KEY } from './entrySummaries';

export interface EntrySize {
  id: string;
  title: string;
  /** The entry and its bullets, tombstones included. */
  recordCount: number;
}

/** Every entry that Home lists, in Home's order. */
export function selectEntrySizes(runQuery: RunQuery): Promise<EntrySize[]> {
  return runQuery<EntrySize>(
    `SELECT id, title,
       1 + (SELECT count(*) FROM bullets WHERE entryId = entries.id) AS recordCount
     FROM entries WHERE deleted = 0 AND ${ENTRY_HAS_CONTENT}
     ORDER BY ${HOME_SORT_KEY} DESC`,
  );
}
