import { findNodeAbove } from '../../outline/visibleRows';
import type { EditorSession } from './editorSession';

/** A blur this soon after the focused row moved comes from its native view being reinserted. */
const REORDER_BLUR_TIMEOUT_MS = 300;

/** Tells the focus changes that the user makes from those that the session has asked for. */
export interface FocusTracker {
  handleFocusCommand: (fieldId: string) => void;
  /** Stops waiting for the events of earlier focus commands. */
  clearFocusCommands: () => void;
  handleFocus: (fieldId: string) => void;
  handleBlur: (fieldId: string) => void;
}

export function createFocusTracker(
  { outline, store }: EditorSession,
  getCurrentTime: () => number,
  restoreCaret: () => void,
): FocusTracker {
  /** The input that has the focus, according to the events so far. */
  let nativeFieldId: string | null = null;
  /** The inputs that were told to take the focus and have not reported it yet, in order. */
  let commandedFieldIds: string[] = [];
  let bulletIdAbove: string | undefined;
  let reorderTime = -Infinity;

  function publishActiveFields(): void {
    const fieldIds = [nativeFieldId, ...commandedFieldIds];
    store.setState({ activeFieldIds: fieldIds.filter(id => id !== null) });
  }

  function findBulletIdAbove(): string | undefined {
    const node = nativeFieldId && outline.nodesById.get(nativeFieldId);
    return node ? findNodeAbove(outline, node)?.bullet.id : undefined;
  }

  store.subscribe((state, previousState) => {
    if (state.rowsRevision !== previousState.rowsRevision) {
      const previousIdAbove = bulletIdAbove;
      bulletIdAbove = findBulletIdAbove();
      if (bulletIdAbove !== previousIdAbove) {
        reorderTime = getCurrentTime();
      }
    }
  });

  return {
    handleFocusCommand: fieldId => {
      if (fieldId !== (commandedFieldIds.at(-1) ?? nativeFieldId)) {
        commandedFieldIds.push(fieldId);
        publishActiveFields();
      }
    },
    clearFocusCommands: () => {
      if (commandedFieldIds.length > 0) {
        commandedFieldIds = [];
        publishActiveFields();
      }
    },
    handleFocus: fieldId => {
      const { focusedFieldId, caretRequest } = store.getState();
      const isByUser = commandedFieldIds.length === 0 && !caretRequest;
      commandedFieldIds.splice(0, commandedFieldIds.indexOf(fieldId) + 1);
      nativeFieldId = fieldId;
      bulletIdAbove = findBulletIdAbove();
      reorderTime = -Infinity;
      publishActiveFields();
      if (isByUser || focusedFieldId === null) {
        store.setState({ focusedFieldId: fieldId });
      } else if (focusedFieldId !== fieldId) {
        // The caret moved on while this input was receiving the focus.
        restoreCaret();
      }
    },
    handleBlur: fieldId => {
      if (fieldId !== nativeFieldId) {
        return;
      }
      nativeFieldId = null;
      publishActiveFields();
      const { focusedFieldId, caretRequest } = store.getState();
      const isFocusMoving = caretRequest || commandedFieldIds.length > 0;
      if (focusedFieldId !== fieldId || isFocusMoving) {
        return;
      }
      if (getCurrentTime() - reorderTime < REORDER_BLUR_TIMEOUT_MS) {
        restoreCaret();
      } else {
        store.setState({ focusedFieldId: null });
      }
    },
  };
}
