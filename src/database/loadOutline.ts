import {
  createOutline,
  filterEntryRecords,
  updateOutline,
} from '../outline/outline';
import type { Outline } from '../outline/types';
import type { RunQuery } from '../platform/services';
import type { Entry } from '../records/types';
import { selectEntryRecords } from './entryRecords';
import type { LocalDatabase } from './localDatabase';
import { selectRecordsById } from './recordSql';

/** The entry as last edited, even while its write is failing. Null for an unknown `entryId`. */
export async function loadEntry(
  database: LocalDatabase,
  runQuery: RunQuery,
  entryId: string,
): Promise<Entry | null> {
  const [storedEntry] = await selectRecordsById(runQuery, 'entries', [entryId]);
  const { entries } = database.listUnsavedRecords();
  return entries.find(({ id }) => id === entryId) ?? storedEntry ?? null;
}

/** Like `loadEntry`, with the entry's bullets and photos. */
export async function loadOutline(
  database: LocalDatabase,
  runQuery: RunQuery,
  entryId: string,
): Promise<Outline | null> {
  const stored = await selectEntryRecords(runQuery, [entryId]);
  const unsaved = database.listUnsavedRecords();
  const entry =
    stored.entries[0] ?? unsaved.entries.find(({ id }) => id === entryId);
  if (!entry) {
    return null;
  }
  const outline = createOutline(entry, stored.bullets, stored.photos);
  updateOutline(outline, filterEntryRecords(outline, unsaved));
  return outline;
}
