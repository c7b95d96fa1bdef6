import { loadEntry, loadOutline } from '../database/loadOutline';
import { formatEntryAsText } from '../outline/formatText';
import type { RunQuery } from '../platform/services';
import { formatTimestamp } from '../records/timestamps';
import type { Entry } from '../records/types';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import type { StoreDependencies } from './storeDependencies';

/** Actions on an entry that is not open in the Editor. */
export interface EntryActions {
  setPinned: (entryId: string, pinned: boolean) => Promise<void>;
  /** Marks only the entry, so that Recently deleted can restore it whole. */
  deleteEntry: (entryId: string) => Promise<void>;
  copyEntry: (entryId: string) => Promise<void>;
}

export function copyText(
  { services, showToast, t }: StoreDependencies,
  text: string,
): void {
  services.copyToClipboard(text);
  showToast(t('common.copied'));
}

export function createEntryActions(
  dependencies: StoreDependencies,
): EntryActions {
  const { database, services, showToast, t } = dependencies;

  function runAction(
    action: (runQuery: RunQuery) => Promise<void>,
  ): Promise<void> {
    return database
      .runRead(action)
      .catch(() => showToast(t('common.actionFailed')));
  }

  function updateEntry(entryId: string, fields: Partial<Entry>): Promise<void> {
    return runAction(async runQuery => {
      const before = await loadEntry(database, runQuery, entryId);
      if (before) {
        const after = { ...before, ...fields };
        database.saveChanges({ entries: [{ before, after }] });
      }
    });
  }

  return {
    setPinned: (entryId, pinned) =>
      updateEntry(entryId, {
        pinned,
        pinnedAt: pinned ? formatTimestamp(services.getCurrentTime()) : null,
      }),
    deleteEntry: entryId => updateEntry(entryId, { deleted: true }),
    copyEntry: entryId =>
      runAction(async runQuery => {
        const outline = await loadOutline(database, runQuery, entryId);
        // Building and formatting a long outline each take more than a frame.
        await yieldToEventLoop();
        if (outline) {
          copyText(dependencies, formatEntryAsText(outline));
        }
      }),
  };
}
