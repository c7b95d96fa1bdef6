import type { RunQuery, SqlValue } from '../platform/services';

/** What a list shows of an entry. */
export interface EntrySummary {
  id: string;
  title: string;
  pinned: boolean;
  updatedAt: string;
  /** Counts the bullets that have text or a photo. */
  bulletCount: number;
  /** The start of the first few top-level bullets. */
  previewTexts: string[];
  homeSortKey: string;
}

interface SummaryRow extends Omit<EntrySummary, 'pinned' | 'previewTexts'> {
  pinned: number;
  previewTexts: string;
}

const TEXT_BULLETS = 'FROM bullets WHERE entryId = entries.id AND hasText = 1';

const PHOTO_ONLY_BULLETS = `FROM bullets WHERE entryId = entries.id AND hasText = 0
  AND EXISTS (SELECT 1 FROM photos WHERE bulletId = bullets.id AND NOT photos.deleted)`;

/** An SQL condition on `entries`. An empty entry is never listed. */
export const ENTRY_HAS_CONTENT = `(trim(title) <> ''
  OR EXISTS (SELECT 1 ${TEXT_BULLETS}) OR EXISTS (SELECT 1 ${PHOTO_ONLY_BULLETS}))`;

/** The expression of the index `entriesInHomeOrder`. Home lists entries by it, descending. */
export const HOME_SORT_KEY =
  'concat(pinned, iif(pinned, pinnedAt, updatedAt), id)';

// NULL sorts first, so the previewed parent is the root unless no top-level bullet has text.
const SUMMARY_COLUMNS = `id, title, pinned, updatedAt, ${HOME_SORT_KEY} AS homeSortKey,
  (SELECT count(*) ${TEXT_BULLETS}) + (SELECT count(*) ${PHOTO_ONLY_BULLETS}) AS bulletCount,
  (SELECT json_group_array(substr(text, 1, 200)) FROM (
    SELECT text ${TEXT_BULLETS}
    AND parentId IS (SELECT parentId ${TEXT_BULLETS} ORDER BY parentId LIMIT 1)
    ORDER BY sortKey, id LIMIT 4
  )) AS previewTexts`;

/** `clauses` is the SQL after `FROM entries`. Values belong in `parameters`. */
export async function selectEntrySummaries(
  runQuery: RunQuery,
  clauses: string,
  parameters: SqlValue[],
): Promise<EntrySummary[]> {
  const rows = await runQuery<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM entries ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    pinned: row.pinned === 1,
    previewTexts: JSON.parse(row.previewTexts) as string[],
  }));
}

export interface PageRange<Item> {
  /** The last item of the previous page. Unlike an offset, it needs no scan of the earlier pages. */
  after?: Item;
  limit: number;
}

/** Pinned entries by `pinnedAt`, then the rest by `updatedAt`, both descending. */
export function selectHomePage(
  runQuery: RunQuery,
  { after, limit }: PageRange<EntrySummary>,
): Promise<EntrySummary[]> {
  return selectEntrySummaries(
    runQuery,
    `WHERE deleted = 0 AND homeSortKey < ? AND ${ENTRY_HAS_CONTENT}
     ORDER BY homeSortKey DESC LIMIT ?`,
    // '~' sorts after every key.
    [after?.homeSortKey ?? '~', limit],
  );
}

export function selectRecentEntries(
  runQuery: RunQuery,
  limit: number,
): Promise<EntrySummary[]> {
  return selectEntrySummaries(
    runQuery,
    `WHERE id IN (
       SELECT id FROM entries WHERE deleted = 0 AND ${ENTRY_HAS_CONTENT}
       ORDER BY updatedAt DESC LIMIT ?
     ) ORDER BY updatedAt DESC`,
    [limit],
  );
}

/** The number of entries that Home lists. */
export async function selectEntryCount(runQuery: RunQuery): Promise<number> {
  const [row] = await runQuery<{ entryCount: number }>(
    `SELECT count(*) AS entryCount FROM entries WHERE deleted = 0 AND ${ENTRY_HAS_CONTENT}`,
  );
  return row!.entryCount;
}
