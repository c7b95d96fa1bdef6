import { selectHidesCompleted } from '../../database/entryPreferences';
import { selectBulletPhotos } from '../../database/entryRecords';
import { loadOutline } from '../../database/loadOutline';
import { buildChangeSet } from '../../outline/changes';
import { focusTrailingBullet } from '../../outline/insertCommands';
import { createOutline } from '../../outline/outline';
import { expandAncestors } from '../../outline/stateCommands';
import { isEntryEmpty } from '../../outline/traversal';
import type { Edit, Outline } from '../../outline/types';
import { isFieldVisible } from '../../outline/visibleRows';
import type { OpenOutlines } from '../../photos/startFileCleanUp';
import {
  createBulletTombstone,
  createEntry,
  createEntryTombstone,
  createRecordSet,
} from '../../records/factories';
import { formatTimestamp } from '../../records/timestamps';
import type { ChangeSet } from '../../records/types';
import type { StoreDependencies } from '../storeDependencies';
import { createEditorSession, type EditorSession } from './editorSession';
import { createInputTracker, type InputTracker } from './inputTracker';
import { createTypingActions, type TypingActions } from './typingActions';

export interface Editor extends EditorSession {
  inputs: InputTracker;
  typing: TypingActions;
  /** Also discards the entry if it was created or emptied in this visit and is empty. */
  close: () => void;
}

export interface OpenEditors extends OpenOutlines {
  /** Saves an entry with one empty bullet, and puts the caret in its title. */
  openNewEntry: (entryId: string) => Editor;
  /** Reveals `bulletId` when it is given. Null for an unknown or deleted entry. */
  openEntry: (entryId: string, bulletId?: string) => Promise<Editor | null>;
  findEditor: (entryId: string) => Editor | undefined;
  /** Defers closing the entry's editors, and so discarding it, until the returned function is called. */
  retainEntry: (entryId: string) => () => void;
}

interface Retention {
  retainCount: number;
  deferredEditors: Editor[];
}

function buildDiscardChanges({ entry, nodesById }: Outline): ChangeSet {
  return {
    entries: [{ before: entry, after: createEntryTombstone(entry) }],
    bullets: Array.from(nodesById.values(), ({ bullet }) => ({
      before: bullet,
      after: createBulletTombstone(bullet),
    })),
    photos: [],
  };
}

export function createOpenEditors(
  dependencies: StoreDependencies,
): OpenEditors {
  const { database, services } = dependencies;
  const editorsByEntryId = new Map<string, Editor>();
  const retentionsByEntryId = new Map<string, Retention>();
  const closeListeners = new Set<(outline: Outline) => void>();

  function saveWithoutUndo(outline: Outline, edit: Edit | null): void {
    if (edit) {
      database.saveChanges(buildChangeSet(outline, edit));
    }
  }

  /** A bullet that another device moved into the entry has photos that are already stored. */
  function loadPhotos(session: EditorSession, bulletIds: string[]): void {
    database
      .runRead(async runQuery => {
        const storedPhotos = await selectBulletPhotos(runQuery, bulletIds);
        const photos = [
          ...storedPhotos,
          ...database.listUnsavedRecords().photos,
        ];
        session.receiveRecords(createRecordSet({ photos }));
      })
      .catch(() => {
        // The photos show when the entry is next opened.
      });
  }

  function createEditor(outline: Outline, isNew: boolean): Editor {
    const entryId = outline.entry.id;
    // An entry that opens empty may have bullets that a sync has not delivered yet.
    const isDiscardable = isNew || !isEntryEmpty(outline);
    const session = createEditorSession(outline, dependencies);
    const inputs = createInputTracker(session, services.getCurrentTime);
    const unsubscribe = database.subscribeToRecords((records, source) => {
      const pulledBullets = source === 'sync' ? records.bullets : [];
      const addedIds = pulledBullets
        .filter(bullet => bullet.entryId === entryId)
        .map(bullet => bullet.id)
        .filter(id => !outline.bulletsById.has(id));
      session.receiveRecords(records);
      if (addedIds.length > 0) {
        loadPhotos(session, addedIds);
      }
    });
    const editor: Editor = {
      ...session,
      inputs,
      typing: createTypingActions(session, inputs, dependencies),
      close: () => {
        const retention = retentionsByEntryId.get(entryId);
        if (retention) {
          retention.deferredEditors.push(editor);
          return;
        }
        unsubscribe();
        // The entry can be opened again before its previous screen has unmounted.
        if (editorsByEntryId.get(entryId) !== editor) {
          return;
        }
        editorsByEntryId.delete(entryId);
        if (isDiscardable && isEntryEmpty(outline)) {
          database.saveChanges(buildDiscardChanges(outline));
        }
        closeListeners.forEach(listener => listener(outline));
      },
    };
    editorsByEntryId.set(entryId, editor);
    return editor;
  }

  function revealBullet(editor: Editor, bulletId: string): void {
    const { outline } = editor;
    saveWithoutUndo(outline, editor.prepareEdit(expandAncestors, bulletId));
    if (!isFieldVisible(outline, bulletId)) {
      editor.setView({ hidesCompleted: false });
    }
    editor.store.setState({ highlightedBulletId: bulletId });
  }

  function retainEntry(entryId: string): () => void {
    const retention = retentionsByEntryId.get(entryId) ?? {
      retainCount: 0,
      deferredEditors: [],
    };
    retentionsByEntryId.set(entryId, retention);
    retention.retainCount += 1;
    return () => {
      retention.retainCount -= 1;
      if (retention.retainCount === 0) {
        retentionsByEntryId.delete(entryId);
        retention.deferredEditors.forEach(editor => editor.close());
      }
    };
  }

  return {
    openNewEntry: entryId => {
      const createdAt = formatTimestamp(services.getCurrentTime());
      const outline = createOutline(createEntry(createdAt, entryId), [], []);
      const editor = createEditor(outline, true);
      saveWithoutUndo(outline, focusTrailingBullet(outline));
      editor.applyEdit({ caret: { fieldId: entryId, offset: 0 } });
      return editor;
    },
    // The editor subscribes inside the read, so that it misses no later write.
    openEntry: (entryId, bulletId) =>
      database.runRead(async runQuery => {
        const hidesCompleted = await selectHidesCompleted(runQuery, entryId);
        const outline = await loadOutline(database, runQuery, entryId);
        if (!outline || outline.entry.deleted) {
          return null;
        }
        const editor = createEditor(outline, false);
        editor.setView({ hidesCompleted });
        if (bulletId && outline.nodesById.has(bulletId)) {
          revealBullet(editor, bulletId);
        }
        return editor;
      }),
    findEditor: entryId => editorsByEntryId.get(entryId),
    retainEntry,
    listOpenOutlines: () =>
      Array.from(editorsByEntryId.values(), ({ outline }) => outline),
    subscribeToClose: listener => {
      closeListeners.add(listener);
      return () => closeListeners.delete(listener);
    },
  };
}
