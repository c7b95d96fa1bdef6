import { deleteBackward } from '../../outline/deleteCommands';
import {
  replaceBulletText,
  replaceTitleText,
  type TextEdit,
} from '../../outline/textCommands';
import {
  findReplacement,
  getPreviousOffset,
  rebaseReplacement,
} from '../../outline/textReplacement';
import { getFieldText } from '../../outline/traversal';
import type { StoreDependencies } from '../storeDependencies';
import { showPasteLimit } from './editorActions';
import type { EditorSession } from './editorSession';
import type { InputTracker } from './inputTracker';
import {
  createRange,
  MAX_KEY_LENGTH,
  readChange,
  type InputChange,
} from './nativeInput';
import { redirectChange, type FieldReplacement } from './redirectChange';

/** Android can report a Backspace this long after the change that it made. */
const LATE_BACKSPACE_TIMEOUT_MS = 300;

/** Turns the text events of the native inputs into edits. */
export interface TypingActions {
  handleChange: (fieldId: string, text: string, caretOffset?: number) => void;
  handleReturn: (fieldId: string) => void;
  /** For `onKeyPress`, which is the only event of a Backspace at offset 0. */
  handleKeyPress: (fieldId: string, key: string) => void;
  /** For a Backspace that the input of `fieldId` has received at offset 0. */
  deleteAtStart: (fieldId: string) => void;
}

export function createTypingActions(
  session: EditorSession,
  inputs: InputTracker,
  dependencies: StoreDependencies,
): TypingActions {
  const { outline, store } = session;
  /** The last key press, until its change arrives. `isApplied` when it did not wait for that. */
  let keyPress: { fieldId: string; key: string; isApplied: boolean } | null =
    null;
  let lateBackspaceTimer: ReturnType<typeof setTimeout> | undefined;

  function setExpectsLateBackspace(isExpected: boolean): void {
    clearTimeout(lateBackspaceTimer);
    lateBackspaceTimer = isExpected
      ? setTimeout(
          () => setExpectsLateBackspace(false),
          LATE_BACKSPACE_TIMEOUT_MS,
        )
      : undefined;
  }

  function prepareTextEdit(replacement: FieldReplacement): TextEdit | null {
    if (replacement.fieldId === outline.entry.id) {
      return replaceTitleText(outline, replacement);
    }
    const node = outline.nodesById.get(replacement.fieldId);
    return node ? replaceBulletText(outline, node, replacement) : null;
  }

  /** `shownText` is given when the field's input has made the replacement itself. */
  function replaceText(
    replacement: FieldReplacement,
    shownText?: string,
  ): void {
    const { fieldId, start, end, text } = replacement;
    const edit = prepareTextEdit(replacement);
    if (!edit) {
      return;
    }
    if (edit.isTruncated) {
      showPasteLimit(dependencies);
    }
    const isTitle = fieldId === outline.entry.id;
    const isWithinField = (edit.bullets?.length ?? 0) === (isTitle ? 0 : 1);
    const editedText = isTitle ? edit.title : edit.bullets?.[0]?.text;
    const isShown = shownText !== undefined && shownText === editedText;
    // Setting the selection would end a composition, so an input keeps its own caret.
    const keepsCaret =
      isWithinField && (isShown || fieldId !== store.getState().focusedFieldId);
    const isTyping =
      isWithinField && end - start - text.length <= MAX_KEY_LENGTH;
    session.applyEdit(
      keepsCaret ? { ...edit, caret: undefined } : edit,
      isTyping ? fieldId : undefined,
    );
  }

  function deleteBeforeCaret(inputFieldId: string): void {
    const { fieldId, start, end } = inputs.getSelection(inputFieldId);
    if (end === 0) {
      session.runCommand(deleteBackward, fieldId);
      return;
    }
    const text = getFieldText(outline, fieldId);
    const offset = start < end ? start : getPreviousOffset(text, end);
    replaceText({ fieldId, start: offset, end, text: '' });
  }

  function applyOwnChange(fieldId: string, change: InputChange): void {
    const { text, selection } = inputs.getInput(fieldId);
    const { text: baseText } = change.baseState;
    const fieldText = getFieldText(outline, fieldId);
    const replacement =
      baseText === fieldText
        ? change.replacement
        : rebaseReplacement(
            change.replacement,
            findReplacement(baseText, fieldText),
          );
    if (fieldId === store.getState().focusedFieldId) {
      inputs.setSelection(selection);
    }
    replaceText({ ...replacement, fieldId }, text);
  }

  function applyOutdatedChange(fieldId: string, change: InputChange): void {
    const { text, selection } = inputs.getInput(fieldId);
    const { replacement, baseCaretOffset } = change;
    const { key = '', isApplied = false } = keyPress ?? {};
    const isWordReplacement =
      key.length > Math.max(replacement.text.length, MAX_KEY_LENGTH) &&
      text.endsWith(key, selection.end);
    const isBackspace =
      replacement.text === '' && replacement.end === baseCaretOffset;

    inputs.restoreCaret();
    if (!isBackspace || isWordReplacement) {
      redirectChange(outline, inputs.getSelection(fieldId), {
        ...change,
        fieldId,
        isWordReplacement,
      }).forEach(revision => replaceText(revision));
    } else if (!isApplied) {
      deleteBeforeCaret(fieldId);
    }
  }

  function handleChange(
    fieldId: string,
    text: string,
    caretOffset?: number,
  ): void {
    keyPress = keyPress?.fieldId === fieldId ? keyPress : null;
    const key = keyPress?.key ?? '';
    const input = inputs.getInput(fieldId);
    const change = readChange(input, { text, caretOffset, key });
    const { baseState, replacement } = change;
    if (text === baseState.text) {
      return;
    }
    const { focusedFieldId, caretRequest } = store.getState();
    const isAnticipated = keyPress?.isApplied && replacement.text === '';
    const isOutdated =
      focusedFieldId === fieldId
        ? change.isSuperseded || caretRequest !== null || isAnticipated
        : inputs.isLosingFocus(fieldId);

    const offset = caretOffset ?? replacement.start + replacement.text.length;
    input.text = text;
    input.selection = createRange(offset);
    input.supersededStates = [];
    if (isOutdated) {
      applyOutdatedChange(fieldId, change);
    } else {
      applyOwnChange(fieldId, change);
    }
    keyPress = null;
    // A letter that the change lacks is the late key press of the previous change.
    const hadKeyPress =
      key.length > MAX_KEY_LENGTH || (key !== '' && key === replacement.text);
    setExpectsLateBackspace(
      !hadKeyPress && text.length < baseState.text.length,
    );
  }

  function handleKeyPress(fieldId: string, key: string): void {
    const isLate = lateBackspaceTimer !== undefined;
    setExpectsLateBackspace(false);
    if (key === 'Backspace' && isLate) {
      keyPress = null;
      return;
    }
    // An outdated input may have its caret at offset 0, and then no change follows.
    const isApplied = key === 'Backspace' && !inputs.isUpToDate(fieldId);
    const isAtStart =
      key === 'Backspace' && inputs.getSelection(fieldId).end === 0;
    keyPress = isApplied || !isAtStart ? { fieldId, key, isApplied } : null;
    if (isApplied || isAtStart) {
      deleteBeforeCaret(fieldId);
    }
  }

  return {
    handleChange,
    handleKeyPress,
    handleReturn: fieldId => {
      keyPress = null;
      setExpectsLateBackspace(false);
      replaceText({ ...inputs.getSelection(fieldId), text: '\n' });
    },
    deleteAtStart: fieldId =>
      inputs.isUpToDate(fieldId)
        ? session.runCommand(deleteBackward, fieldId)
        : deleteBeforeCaret(fieldId),
  };
}
