import { createOutlines } from '../outline/createOutlines';
import { listSubtrees } from '../outline/traversal';
import type { Outline } from '../outline/types';
import type { RunQuery, SqlStatement } from '../platform/services';
import { normalizeText } from '../search/normalizeText';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { selectEntryRecords } from './entryRecords';
import { selectEntrySummaries, type EntrySummary } from './entrySummaries';
import type { LocalDatabase } from './localDatabase';

const INDEX_BATCH_ENTRY_COUNT = 20;
const ID_LENGTH = 36;

export interface SearchMatch {
  summary: EntrySummary;
  /** The first matching bullet in display order, or null when only the title matches. */
  bullet: { id: string; text: string } | null;
}

function buildIndexStatement({ entry, rootNodes }: Outline): SqlStatement {
  // The title comes last, so that a matching bullet is found first.
  const fields = [
    ...listSubtrees(rootNodes).map(node => node.bullet),
    { id: entry.id, text: entry.title },
  ];
  return {
    sql: 'INSERT INTO searchIndex (entryId, lines, fieldIds) VALUES (?, ?, ?)',
    parameters: [
      entry.id,
      fields.map(({ text }) => normalizeText(text)).join('\n'),
      fields.map(({ id }) => id).join(''),
    ],
  };
}

/** Indexes the entries that were written since the last search, in batches. */
export async function updateSearchIndex(
  database: LocalDatabase,
): Promise<void> {
  let batchSize = 0;
  await database.runTransaction('user', async runQuery => {
    const rows = await runQuery<{ id: string }>(
      `SELECT id FROM entries
       WHERE deleted = 0 AND id NOT IN (SELECT entryId FROM searchIndex) LIMIT ?`,
      [INDEX_BATCH_ENTRY_COUNT],
    );
    batchSize = rows.length;
    if (batchSize === 0) {
      return { statements: [] };
    }
    const entryIds = rows.map(({ id }) => id);
    const outlines = createOutlines(
      await selectEntryRecords(runQuery, entryIds),
    );
    return { statements: outlines.map(buildIndexStatement) };
  });
  if (batchSize === INDEX_BATCH_ENTRY_COUNT) {
    await yieldToEventLoop();
    await updateSearchIndex(database);
  }
}

/** The ids of the entries that contain `normalizedQuery`, most recently updated first. */
export async function selectMatchingEntryIds(
  runQuery: RunQuery,
  normalizedQuery: string,
): Promise<string[]> {
  const [row] = await runQuery<{ entryIds: string }>(
    `SELECT json_group_array(id ORDER BY updatedAt DESC) AS entryIds
     FROM searchIndex CROSS JOIN entries ON entries.id = entryId
     WHERE instr(lines, ?) AND NOT deleted`,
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
  // The number of line feeds before the match is the index of its id in fieldIds.
  const bullets = await runQuery<{ id: string; entryId: string; text: string }>(
    `WITH matches AS MATERIALIZED (
       SELECT fieldIds, substr(lines, 1, instr(lines, ?)) AS prefix FROM searchIndex
       WHERE entryId IN (SELECT value FROM json_each(?))
     )
     SELECT id, entryId, text FROM matches CROSS JOIN bullets ON id = substr(
       fieldIds,
       1 + ${ID_LENGTH} * (length(prefix) - length(replace(prefix, char(10), ''))),
       ${ID_LENGTH}
     )`,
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
