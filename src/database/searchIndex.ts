import type { RunQuery, SqlStatement } from '../platform/services';
import { normalizeLines } from '../search/normalizeText';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { selectEntrySummaries, type EntrySummary } from './entrySummaries';
import type { LocalDatabase } from './localDatabase';

/** A batch ends at either limit, so that edits and touches never wait long for it. */
const MAX_BATCH_ENTRY_COUNT = 40;
const MAX_BATCH_TEXT_LENGTH = 100_000;

const MAX_ASCII_CODE = 0x7f;

export interface SearchMatch {
  summary: EntrySummary;
  /** The first matching bullet in display order, or null when only the title matches. */
  bullet: { id: string; text: string } | null;
}

// Sorting by path gives the display order. '~' sorts after every sortKey, so bullets that
// no root leads to come next, and the title last: a matching bullet is found first.
const ENTRY_LINES_SQL = `
  WITH RECURSIVE tree (id, bulletRowId, path, text) AS (
    SELECT NULL, NULL, '', NULL
    UNION ALL
    SELECT bullets.id, bullets.rowid, path || sortKey || ' ' || bullets.id,
      iif(hasText, bullets.text, NULL)
    FROM tree CROSS JOIN bullets
    ON entryId = ?1 AND hasText IN (0, 1) AND parentId IS tree.id
  )
  SELECT group_concat(replace(text, char(10), ' '), char(10) ORDER BY path) AS lines,
    json_group_array(bulletRowId ORDER BY path) AS bulletRowIds
  FROM (
    SELECT bulletRowId, path, text FROM tree WHERE text NOTNULL
    UNION ALL
    SELECT rowid, '~' || id, text FROM bullets WHERE entryId = ?1 AND hasText = 1
      AND rowid NOT IN (SELECT bulletRowId FROM tree WHERE id NOTNULL)
    UNION ALL
    SELECT NULL, '~~', title FROM entries WHERE id = ?1
  )`;

interface IndexBatch {
  statements: SqlStatement[];
  /** True when the batch ended at a limit, so more entries may lack a row. */
  hasMore: boolean;
}

async function prepareIndexBatch(runQuery: RunQuery): Promise<IndexBatch> {
  const entries = await runQuery<{ id: string }>(
    `SELECT id FROM entries
     WHERE deleted = 0 AND id NOT IN (SELECT entryId FROM searchIndex) LIMIT ?`,
    [MAX_BATCH_ENTRY_COUNT],
  );
  const statements: SqlStatement[] = [];
  let textLength = 0;
  for (const { id } of entries) {
    const rows = await runQuery<{ lines: string; bulletRowIds: string }>(
      ENTRY_LINES_SQL,
      [id],
    );
    const { lines, bulletRowIds } = rows[0]!;
    statements.push({
      sql: 'INSERT INTO searchIndex (entryId, lines, bulletRowIds) VALUES (?, ?, ?)',
      parameters: [id, normalizeLines(lines), bulletRowIds],
    });
    textLength += lines.length;
    if (textLength >= MAX_BATCH_TEXT_LENGTH) {
      return { statements, hasMore: true };
    }
  }
  return { statements, hasMore: entries.length === MAX_BATCH_ENTRY_COUNT };
}

/** Indexes the entries that were written since the last search, in batches. */
export async function updateSearchIndex(
  database: LocalDatabase,
): Promise<void> {
  let hasMore = false;
  await database.runTransaction('user', async runQuery => {
    const batch = await prepareIndexBatch(runQuery);
    hasMore = batch.hasMore;
    return batch;
  });
  if (hasMore) {
    await yieldToEventLoop();
    await updateSearchIndex(database);
  }
}

/** The ids of the entries that contain `normalizedQuery`, most recently updated first. */
export async function selectMatchingEntryIds(
  runQuery: RunQuery,
  normalizedQuery: string,
): Promise<string[]> {
  // instr stops at each copy of the query's first byte, which most letters of a non-Latin
  // script share. Filtering by the bytes after it first halves the time of such a scan.
  const prefilter =
    normalizedQuery.charCodeAt(0) > MAX_ASCII_CODE
      ? 'instr(CAST(lines AS BLOB), substr(CAST(?1 AS BLOB), 2))'
      : 'true';
  const [row] = await runQuery<{ entryIds: string }>(
    `SELECT json_group_array(id ORDER BY updatedAt DESC) AS entryIds
     FROM searchIndex CROSS JOIN entries ON entries.id = entryId
     WHERE ${prefilter} AND instr(lines, ?1) AND NOT deleted`,
    [normalizedQuery],
  );
  return JSON.parse(row?.entryIds ?? '[]') as string[];
}

/** One match for each of `entryIds`, in the same order. */
export async function selectSearchMatches(
  runQuery: RunQuery,
  normalizedQuery: string,
  entryIds: string[],
): Promise<SearchMatch[]> {
  const entryIdsJson = JSON.stringify(entryIds);
  // The number of line feeds before the match is its index in bulletRowIds.
  const bullets = await runQuery<{ id: string; entryId: string; text: string }>(
    `WITH matches AS MATERIALIZED (
       SELECT bulletRowIds, substr(lines, 1, instr(lines, ?)) AS prefix FROM searchIndex
       WHERE entryId IN (SELECT value FROM json_each(?))
     )
     SELECT id, entryId, text FROM matches CROSS JOIN bullets
     ON bullets.rowid = bulletRowIds ->> (length(prefix) - length(replace(prefix, char(10), '')))`,
    [normalizedQuery, entryIdsJson],
  );
  const summaries = await selectEntrySummaries(
    runQuery,
    'WHERE id IN (SELECT value FROM json_each(?1)) ORDER BY instr(?1, id)',
    [entryIdsJson],
  );
  const bulletsByEntryId = new Map(bullets.map(row => [row.entryId, row]));
  return summaries.map(summary => ({
    summary,
    bullet: bulletsByEntryId.get(summary.id) ?? null,
  }));
}
