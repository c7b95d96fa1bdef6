import { buildChangeSet, invertChangeSet } from '../../outline/changes';
import {
  createHistory,
  recordUndoStep,
  redoStep,
  undoStep,
} from '../../outline/history';
import { filterEntryRecords, updateOutline } from '../../outline/outline';
import {
  changesUndoableFields,
  changesVisibleRows,
} from '../../outline/recordEffects';
import type {
  BulletNode,
  Caret,
  Edit,
  Outline,
  ViewOptions,
} from '../../outline/types';
import {
  isFieldVisible,
  listVisibleRows,
  type Row,
} from '../../outline/visibleRows';
import type { RecordSet } from '../../records/types';
import type { StoreDependencies } from '../storeDependencies';
import { createEditorStore, type EditorStore } from './editorState';

export type BulletCommand = (outline: Outline, node: BulletNode) => Edit | null;

/** One open entry: its outline, its undo history and its focus. */
export interface EditorSession {
  outline: Outline;
  store: EditorStore;
  /** The same array until `rowsRevision` changes. */
  getRows: () => Row[];
  /** Shows and saves `edit` as one undo step. Edits with the same `typingFieldId` share a step. */
  applyEdit: (edit: Edit | null, typingFieldId?: string) => void;
  /** The edit that `command` would make, or null when it does not apply. */
  prepareEdit: (command: BulletCommand, bulletId: string | null) => Edit | null;
  runCommand: (command: BulletCommand, bulletId: string | null) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  setView: (options: Partial<ViewOptions>) => void;
  /** Records where the user's caret is, for undo to return to. */
  trackCaret: (caret: Caret) => void;
  /** Takes in new versions of any entry's records. */
  receiveRecords: (records: RecordSet) => void;
}

function hasChanges({ title, bullets, photos }: Edit): boolean {
  return title !== undefined || Boolean(bullets?.length || photos?.length);
}

/** The caller subscribes `receiveRecords` to the database, through which every edit returns. */
export function createEditorSession(
  outline: Outline,
  { database, services }: StoreDependencies,
): EditorSession {
  const store = createEditorStore();
  const deviceDirection = services.getLocale().direction;
  let history = createHistory();
  let rows: Row[] | null = null;
  let rowsRevision = 0;
  let currentCaret: Caret | undefined;
  let isSavingEdit = false;

  function invalidateRows(): void {
    rows = null;
    rowsRevision += 1;
  }

  function publishState(caret?: Caret): void {
    let { focusedFieldId, caretRequest } = store.getState();
    if (caret && isFieldVisible(outline, caret.fieldId)) {
      currentCaret = caret;
      caretRequest = caret;
      focusedFieldId = caret.fieldId;
    } else if (focusedFieldId && !isFieldVisible(outline, focusedFieldId)) {
      // An input that unmounts sends no blur event.
      caretRequest = null;
      focusedFieldId = null;
    }
    store.setState({
      rowsRevision,
      focusedFieldId,
      caretRequest,
      canUndo: history.undoSteps.length > 0,
      canRedo: history.redoSteps.length > 0,
    });
  }

  function receiveRecords(allRecords: RecordSet): void {
    const records = filterEntryRecords(outline, allRecords);
    if (!isSavingEdit && changesUndoableFields(outline, records)) {
      history = createHistory();
    }
    const changesRows = changesVisibleRows(outline, records, deviceDirection);
    const changesTree = updateOutline(outline, records);
    if (changesRows || changesTree) {
      invalidateRows();
    }
    if (!isSavingEdit) {
      publishState();
    }
  }

  /** Returns the edit that reverts `edit`. */
  function saveEdit(edit: Edit): Edit {
    const changes = buildChangeSet(outline, edit);
    isSavingEdit = true;
    database.saveChanges(changes);
    isSavingEdit = false;
    return { ...invertChangeSet(changes), caret: currentCaret };
  }

  function applyEdit(edit: Edit | null, typingFieldId?: string): void {
    if (edit && hasChanges(edit)) {
      recordUndoStep(history, saveEdit(edit), typingFieldId);
    }
    publishState(edit?.caret);
  }

  function prepareEdit(
    command: BulletCommand,
    bulletId: string | null,
  ): Edit | null {
    const node = bulletId && outline.nodesById.get(bulletId);
    return node ? command(outline, node) : null;
  }

  function stepThroughHistory(takeStep: typeof undoStep): void {
    let caret: Caret | undefined;
    takeStep(history, step => {
      caret = step.caret;
      return saveEdit(step);
    });
    // Undo and redo move the caret, but never open the keyboard.
    publishState(store.getState().focusedFieldId ? caret : undefined);
  }

  return {
    outline,
    store,
    getRows: () => (rows ??= listVisibleRows(outline, deviceDirection)),
    applyEdit,
    prepareEdit,
    runCommand: (command, bulletId) =>
      applyEdit(prepareEdit(command, bulletId)),
    undoEdit: () => stepThroughHistory(undoStep),
    redoEdit: () => stepThroughHistory(redoStep),
    setView: options => {
      outline.view = { ...outline.view, ...options };
      invalidateRows();
      publishState();
    },
    trackCaret: caret => {
      currentCaret = caret;
    },
    receiveRecords,
  };
}
