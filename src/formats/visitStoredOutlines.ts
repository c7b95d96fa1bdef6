import { selectEntryRecords } from '../database/entryRecords';
import { selectEntrySizes } from '../database/entrySizes';
import type { LocalDatabase } from '../database/localDatabase';
import { createOutlines } from '../outline/createOutlines';
import type { Outline } from '../outline/types';
import { splitIntoBatches } from './batches';

/**
 * Calls `visit` with batches of the entries that Home lists, in Home's order. All batches
 * share one read, so a bullet that a sync moves between entries is seen exactly once.
 */
export async function visitStoredOutlines(
  database: LocalDatabase,
  visit: (outlines: Outline[], visitedFraction: number) => void,
  includesTitle: (title: string) => boolean = () => true,
): Promise<void> {
  await database.flushChanges();
  await database.runRead(async runQuery => {
    const sizes = await selectEntrySizes(runQuery);
    const batches = splitIntoBatches(
      sizes.filter(({ title }) => includesTitle(title)),
      ({ recordCount }) => recordCount,
    );
    for (const [index, batch] of batches.entries()) {
      const ids = batch.map(({ id }) => id);
      const records = await selectEntryRecords(runQuery, ids);
      const entriesById = new Map(
        records.entries.map(entry => [entry.id, entry]),
      );
      const entries = ids.flatMap(id => entriesById.get(id) ?? []);
      visit(
        createOutlines({ ...records, entries }),
        (index + 1) / batches.length,
      );
    }
  });
}
