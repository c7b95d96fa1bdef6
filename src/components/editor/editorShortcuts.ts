import { findCaretAbove, findCaretBelow } from '../../outline/carets';
import { focusTrailingBullet } from '../../outline/insertCommands';
import {
  indentBullet,
  moveBulletDown,
  moveBulletUp,
  outdentBullet,
} from '../../outline/moveCommands';
import { toggleCompleted } from '../../outline/stateCommands';
import type { BulletCommand } from '../../stores/editor/editorSession';
import type { Editor } from '../../stores/editor/openEditors';
import type { ShortcutHandlers } from '../ShortcutView';

export function buildEditorShortcuts(editor: Editor): ShortcutHandlers {
  const { outline, store, typing } = editor;

  /** The input that received the key, which lags behind `focusedFieldId`. */
  const getActiveFieldId = (): string | null => {
    const { activeFieldIds, focusedFieldId } = store.getState();
    return activeFieldIds[0] ?? focusedFieldId;
  };

  const runOnFocusedBullet = (command: BulletCommand): void =>
    editor.runCommand(command, store.getState().focusedFieldId);

  const moveFocus = (findCaret: typeof findCaretAbove): void => {
    const caret = findCaret(
      outline,
      store.getState().focusedFieldId ?? outline.entry.id,
    );
    editor.applyEdit(caret && { caret });
  };

  return {
    undo: editor.undoEdit,
    redo: editor.redoEdit,
    indent: () => runOnFocusedBullet(indentBullet),
    outdent: () => runOnFocusedBullet(outdentBullet),
    moveUp: () => runOnFocusedBullet(moveBulletUp),
    moveDown: () => runOnFocusedBullet(moveBulletDown),
    complete: () => runOnFocusedBullet(toggleCompleted),
    focusUp: () => moveFocus(findCaretAbove),
    focusDown: () => moveFocus(findCaretBelow),
    addBullet: () => {
      const fieldId = getActiveFieldId();
      if (fieldId) {
        typing.handleReturn(fieldId);
      } else {
        editor.applyEdit(focusTrailingBullet(outline));
      }
    },
    deleteBackward: () => {
      const fieldId = getActiveFieldId();
      if (fieldId) {
        typing.deleteAtStart(fieldId);
      }
    },
  };
}
