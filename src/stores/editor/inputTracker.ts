import {
  findReplacement,
  rebaseReplacement,
  type TextRange,
} from '../../outline/textReplacement';
import { getFieldText } from '../../outline/traversal';
import type { Caret } from '../../outline/types';
import type { EditorSession } from './editorSession';
import {
  createNativeInput,
  redirectTyping,
  resolveCaret,
  supersedeText,
  type NativeInput,
} from './nativeInput';

/** A blur this soon after the rows changed comes from the native view being reordered. */
const REORDER_BLUR_TIMEOUT_MS = 300;

/** Keeps the focus, selection and text of the native inputs in step with the session. */
export interface InputTracker {
  getInput: (fieldId: string) => NativeInput;
  /** Returns the function to call when the input unmounts. */
  handleMount: (fieldId: string, initialCaretOffset: number) => () => void;
  handleFocus: (fieldId: string) => void;
  handleBlur: (fieldId: string) => void;
  handleSelectionChange: (fieldId: string, selection: TextRange) => void;
  /** The input that receives keys, which lags behind `focusedFieldId`. */
  getActiveFieldId: () => string | null;
  /** Call before closing the keyboard on purpose. */
  clearFocus: () => void;
}

export function createInputTracker(
  session: EditorSession,
  getCurrentTime: () => number,
): InputTracker {
  const { outline, store } = session;
  const inputs = new Map<string, NativeInput>();
  let activeInput: NativeInput | null = null;
  let rowsChangedAt = -Infinity;

  function getInput(fieldId: string, caretOffset?: number): NativeInput {
    const input =
      inputs.get(fieldId) ??
      createNativeInput(fieldId, getFieldText(outline, fieldId), caretOffset);
    inputs.set(fieldId, input);
    return input;
  }

  function endRedirects(): void {
    if (activeInput?.redirects.length) {
      activeInput.redirects = [];
      store.setState({ retainedText: null });
    }
  }

  function followCaretRequest(caret: Caret): void {
    const input = getInput(caret.fieldId);
    input.selection = { start: caret.offset, end: caret.offset };
    if (activeInput && activeInput !== input) {
      redirectTyping(activeInput, caret);
      const { fieldId, text } = activeInput;
      store.setState({ retainedText: { fieldId, text } });
    } else {
      endRedirects();
    }
  }

  function followText(input: NativeInput): void {
    const { fieldId, selection, text: previousText } = input;
    const text = getFieldText(outline, fieldId);
    if (text === previousText || input.redirects.length > 0) {
      return;
    }
    const { focusedFieldId, caretRequest } = store.getState();
    if (fieldId !== focusedFieldId) {
      const caretOffset = Math.min(selection.end, text.length);
      Object.assign(input, createNativeInput(fieldId, text, caretOffset));
      return;
    }
    supersedeText(input, text, getCurrentTime());
    if (!caretRequest) {
      // A sync changed the text. The caret stays beside the same characters.
      const { start: offset } = rebaseReplacement(
        { ...selection, text: '' },
        findReplacement(previousText, text),
      );
      session.applyEdit({ caret: { fieldId, offset } });
    }
  }

  store.subscribe((state, previousState) => {
    if (state.rowsRevision !== previousState.rowsRevision) {
      rowsChangedAt = state.caretRequest ? -Infinity : getCurrentTime();
    }
    const { caretRequest } = state;
    if (caretRequest && caretRequest !== previousState.caretRequest) {
      followCaretRequest(caretRequest);
    }
    inputs.forEach(followText);
  });

  function deactivateInput(fieldId: string): void {
    if (activeInput?.fieldId === fieldId) {
      endRedirects();
      activeInput = null;
    }
  }

  function handleBlur(fieldId: string): void {
    deactivateInput(fieldId);
    const { focusedFieldId, caretRequest } = store.getState();
    if (focusedFieldId !== fieldId || caretRequest) {
      return;
    }
    if (getCurrentTime() - rowsChangedAt < REORDER_BLUR_TIMEOUT_MS) {
      rowsChangedAt = -Infinity;
      const offset = getInput(fieldId).selection.end;
      session.applyEdit({ caret: { fieldId, offset } });
    } else {
      store.setState({ focusedFieldId: null });
    }
  }

  return {
    getInput,
    handleMount: (fieldId, initialCaretOffset) => {
      getInput(fieldId, initialCaretOffset);
      return () => {
        handleBlur(fieldId);
        inputs.delete(fieldId);
      };
    },
    handleFocus: fieldId => {
      endRedirects();
      activeInput = getInput(fieldId);
      const { caretRequest } = store.getState();
      if (caretRequest) {
        // The caret may have moved on while this input was receiving the focus.
        followCaretRequest(caretRequest);
      } else {
        session.trackCaret({ fieldId, offset: activeInput.selection.end });
        store.setState({ focusedFieldId: fieldId });
      }
    },
    handleBlur,
    handleSelectionChange: (fieldId, selection) => {
      const input = getInput(fieldId);
      input.selection = selection;
      session.trackCaret(resolveCaret(input, selection.end));
    },
    getActiveFieldId: () =>
      activeInput?.fieldId ?? store.getState().focusedFieldId,
    clearFocus: () => {
      endRedirects();
      store.setState({ focusedFieldId: null, caretRequest: null });
    },
  };
}
