import {
  findReplacement,
  rebaseReplacement,
  type TextRange,
} from '../../outline/textReplacement';
import { getFieldText } from '../../outline/traversal';
import type { EditorSession } from './editorSession';
import { createFocusTracker } from './focusTracker';
import {
  createRange,
  getSelectionAfterSetting,
  isSameRange,
  type InputState,
  type NativeInput,
} from './nativeInput';

/** The events of a key that overtook a command to an input arrive within this time. */
const COMMAND_TIMEOUT_MS = 500;

export interface FieldSelection extends TextRange {
  fieldId: string;
}

/**
 * Follows the text and selection of the native inputs. The keyboard runs ahead of JavaScript,
 * so a key can reach an input that no longer shows the session's caret.
 */
export interface InputTracker {
  getInput: (fieldId: string) => NativeInput;
  /** Where a key that the input of `fieldId` has received belongs. */
  getSelection: (fieldId: string) => FieldSelection;
  setSelection: (selection: TextRange) => void;
  /** Whether the input still receives keys, although the caret is in another field. */
  isLosingFocus: (fieldId: string) => boolean;
  /** Whether the input is certain to show the text and caret that `getSelection` refers to. */
  isUpToDate: (fieldId: string) => boolean;
  /** Returns the function to call when the input unmounts. */
  handleMount: (fieldId: string, state: InputState) => () => void;
  /** Call as the input is given `text`, and the focus if there is a `caretOffset`. */
  handleRender: (fieldId: string, text: string, caretOffset?: number) => void;
  handleFocus: (fieldId: string) => void;
  handleBlur: (fieldId: string) => void;
  handleSelectionChange: (fieldId: string, selection: TextRange) => void;
  /** Sends the session's text and caret to the focused field's input again. */
  restoreCaret: () => void;
  /** Call before closing the keyboard on purpose. */
  clearFocus: () => void;
}

export function createInputTracker(
  session: EditorSession,
  getCurrentTime: () => number,
): InputTracker {
  const { outline, store } = session;
  const inputs = new Map<string, NativeInput>();
  const focus = createFocusTracker(session, getCurrentTime, restoreCaret);
  /** In the text of the focused field. */
  let selection = createRange(0);
  let requestedSelection = selection;
  let commandTimer: ReturnType<typeof setTimeout> | undefined;

  function getInput(fieldId: string): NativeInput {
    const text = getFieldText(outline, fieldId);
    const state = { text, selection: createRange(text.length) };
    return inputs.get(fieldId) ?? { ...state, supersededStates: [] };
  }

  function isFocused(fieldId: string): boolean {
    return store.getState().focusedFieldId === fieldId;
  }

  function isLosingFocus(fieldId: string): boolean {
    const { focusedFieldId, activeFieldIds } = store.getState();
    return (
      focusedFieldId !== null &&
      focusedFieldId !== fieldId &&
      activeFieldIds.includes(fieldId)
    );
  }

  function restoreCaret(): void {
    const { focusedFieldId: fieldId } = store.getState();
    if (fieldId) {
      session.applyEdit({ caret: { fieldId, offset: selection.end } });
    }
  }

  // A timer, unlike a clock, waits for the events that a busy JavaScript thread has queued.
  function restartCommandTimer(): void {
    clearTimeout(commandTimer);
    commandTimer = setTimeout(() => {
      inputs.forEach(input => (input.supersededStates = []));
      focus.clearFocusCommands();
    }, COMMAND_TIMEOUT_MS);
  }

  function handleRender(
    fieldId: string,
    text: string,
    caretOffset?: number,
  ): void {
    // Such an input loses the focus as it takes `text`, so no key can follow that state.
    if (isLosingFocus(fieldId)) {
      return;
    }
    const input = getInput(fieldId);
    const { supersededStates, ...state } = input;
    const hasCaret = caretOffset !== undefined;
    const range = hasCaret
      ? createRange(caretOffset)
      : getSelectionAfterSetting(state, text);
    const isNewState =
      text !== state.text || !isSameRange(range, state.selection);
    Object.assign(input, { text, selection: range });
    if (isNewState && store.getState().activeFieldIds.includes(fieldId)) {
      supersededStates.unshift(state);
      restartCommandTimer();
    }
    if (hasCaret) {
      focus.handleFocusCommand(fieldId);
      restartCommandTimer();
    }
  }

  /** Android also reports each selection that a command passes through. */
  function handleSelectionChange(fieldId: string, range: TextRange): void {
    const { activeFieldIds, caretRequest } = store.getState();
    const input = getInput(fieldId);
    if (!isFocused(fieldId)) {
      input.selection = range;
    } else if (!caretRequest && activeFieldIds.length <= 1) {
      const isSuperseded = input.supersededStates.some(state =>
        isSameRange(state.selection, range),
      );
      selection = isSuperseded ? requestedSelection : range;
      input.selection = selection;
      session.trackCaret({ fieldId, offset: selection.end });
    }
  }

  /** When a sync changes the focused text, the caret stays beside the same characters. */
  function followPulledText(fieldId: string): void {
    const shownText = getInput(fieldId).text;
    const text = getFieldText(outline, fieldId);
    if (text !== shownText) {
      const { end } = rebaseReplacement(
        { ...selection, text: '' },
        findReplacement(shownText, text),
      );
      selection = createRange(end);
      restoreCaret();
    }
  }

  store.subscribe(({ caretRequest, focusedFieldId }) => {
    if (caretRequest) {
      requestedSelection = createRange(caretRequest.offset);
      selection = requestedSelection;
    } else if (focusedFieldId) {
      followPulledText(focusedFieldId);
    }
  });

  return {
    getInput,
    isLosingFocus,
    restoreCaret,
    getSelection: fieldId => {
      const { focusedFieldId } = store.getState();
      return focusedFieldId
        ? { ...selection, fieldId: focusedFieldId }
        : { ...getInput(fieldId).selection, fieldId };
    },
    setSelection: range => {
      selection = range;
    },
    isUpToDate: fieldId =>
      !isLosingFocus(fieldId) &&
      !store.getState().caretRequest &&
      store.getState().activeFieldIds.length <= 1 &&
      getInput(fieldId).supersededStates.length === 0,
    handleMount: (fieldId, state) => {
      inputs.set(fieldId, { ...state, supersededStates: [] });
      return () => {
        inputs.delete(fieldId);
        // An input that unmounts sends no blur event.
        focus.handleBlur(fieldId);
      };
    },
    handleRender,
    handleFocus: fieldId => {
      const wasFocused = isFocused(fieldId);
      focus.handleFocus(fieldId);
      if (!wasFocused && isFocused(fieldId)) {
        selection = getInput(fieldId).selection;
        session.trackCaret({ fieldId, offset: selection.end });
      }
    },
    handleBlur: fieldId => {
      focus.handleBlur(fieldId);
      handleRender(fieldId, getFieldText(outline, fieldId));
    },
    handleSelectionChange,
    clearFocus: () =>
      store.setState({ focusedFieldId: null, caretRequest: null }),
  };
}
