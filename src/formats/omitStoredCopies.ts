import type { LocalDatabase } from '../database/localDatabase';
import { createOutline } from '../outline/outline';
import type { Outline } from '../outline/types';
import { listEntryLines } from './entryLines';
import type { EntryRecords } from './types';
import { visitStoredOutlines } from './visitStoredOutlines';

/** Equal for two outlines with the same title, text, nesting and completion. */
function getContentKey(outline: Outline): string {
  const lines = listEntryLines(outline).map(
    ({ depth, completed, text }) => `${depth} ${completed} ${text.trim()}`,
  );
  return `${outline.entry.title.trim()}\n${lines.join('\n')}`;
}

/** For a file with no ids. Each stored entry cancels at most one of `entries` with its content. */
export async function omitStoredCopies(
  database: LocalDatabase,
  entries: EntryRecords[],
): Promise<EntryRecords[]> {
  const titles = new Set(entries.map(({ entry }) => entry.title.trim()));
  const storedCounts = new Map<string, number>();
  await visitStoredOutlines(
    database,
    outlines => {
      for (const key of outlines.map(getContentKey)) {
        storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
      }
    },
    title => titles.has(title.trim()),
  );
  if (storedCounts.size === 0) {
    return entries;
  }
  return entries.filter(({ entry, bullets }) => {
    const key = getContentKey(createOutline(entry, bullets, []));
    const storedCount = storedCounts.get(key) ?? 0;
    storedCounts.set(key, storedCount - 1);
    return storedCount <= 0;
  });
}
