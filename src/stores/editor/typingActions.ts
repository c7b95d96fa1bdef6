import { deleteBackward } from '../../outline/deleteCommands';
import {
  replaceBulletText,
  replaceTitleText,
  type TextEdit,
} from '../../outline/textCommands';
import type { Replacement } from '../../outline/textReplacement';
import { getFieldText } from '../../outline/traversal';
import type { StoreDependencies } from '../storeDependencies';
import { showPasteLimit } from './editorActions';
import type { EditorSession } from './editorSession';
import type { InputTracker } from './inputTracker';
import {
  readChange,
  resolveCaret,
  shiftRedirects,
  type NativeInput,
} from './nativeInput';

/** Android can report a Backspace this long after the change that it made. */
const LATE_BACKSPACE_TIMEOUT_MS = 300;
/** Removing more code units than this at once is its own undo step, not typing. */
const MAX_TYPED_REMOVAL_LENGTH = 2;

/** Turns the text events of the native inputs into edits. */
export interface TypingActions {
  handleChange: (fieldId: string, text: string, caretOffset?: number) => void;
  handleReturn: (fieldId: string) => void;
  /** For `onKeyPress`, which reports every Backspace wherever the caret is. */
  handleBackspace: (fieldId: string) => void;
  /** For a Backspace that is known to be at offset 0. */
  deleteAtStart: (fieldId: string) => void;
}

export function createTypingActions(
  session: EditorSession,
  { getInput }: InputTracker,
  dependencies: StoreDependencies,
): TypingActions {
  const { getCurrentTime } = dependencies.services;
  const { outline, store } = session;
  let isDeletionExpected = false;
  let unexpectedDeletionTime = -Infinity;

  /** `replacement` has the offsets of the native text. */
  function prepareTextEdit(
    input: NativeInput,
    { start, end, text }: Replacement,
  ): TextEdit | null {
    const { fieldId, offset } = resolveCaret(input, start);
    const { length } = getFieldText(outline, fieldId);
    const replacement = {
      start: Math.min(offset, length),
      end: Math.min(offset + end - start, length),
      text,
    };
    if (fieldId === outline.entry.id) {
      return replaceTitleText(outline, replacement);
    }
    const node = outline.nodesById.get(fieldId);
    return node ? replaceBulletText(outline, node, replacement) : null;
  }

  function applyChange(input: NativeInput, replacement: Replacement): void {
    const { start, end, text } = replacement;
    const { fieldId } = resolveCaret(input, start);
    const endCaret = resolveCaret(input, end);
    const edit = prepareTextEdit(input, replacement);
    shiftRedirects(input, replacement);

    if (text === '' && endCaret.fieldId !== fieldId && endCaret.offset === 0) {
      // Backspace right after Return, while the old input still has the focus.
      session.runCommand(deleteBackward, endCaret.fieldId);
      return;
    }
    if (!edit) {
      return;
    }
    if (edit.isTruncated) {
      showPasteLimit(dependencies);
    }
    const isTitle = fieldId === outline.entry.id;
    const isWithinField = (edit.bullets?.length ?? 0) === (isTitle ? 0 : 1);
    const editedText = isTitle ? edit.title : edit.bullets?.[0]?.text;
    // Setting the selection would end a composition, so an input keeps its own caret.
    const keepsCaret =
      isWithinField &&
      (fieldId !== store.getState().focusedFieldId ||
        (fieldId === input.fieldId && editedText === input.text));
    const isTyping =
      isWithinField && end - start - text.length <= MAX_TYPED_REMOVAL_LENGTH;
    session.applyEdit(
      keepsCaret ? { ...edit, caret: undefined } : edit,
      isTyping ? fieldId : undefined,
    );
  }

  function deleteAtStart(fieldId: string): void {
    const caret = resolveCaret(getInput(fieldId), 0);
    if (caret.offset === 0) {
      session.runCommand(deleteBackward, caret.fieldId);
    }
  }

  return {
    handleChange: (fieldId, text, caretOffset) => {
      const input = getInput(fieldId);
      const time = getCurrentTime();
      const replacement = readChange(input, { text, caretOffset, time });
      if (replacement.start === replacement.end && replacement.text === '') {
        return;
      }
      const isDeletion = text.length < input.text.length;
      unexpectedDeletionTime =
        isDeletion && !isDeletionExpected ? time : -Infinity;
      isDeletionExpected = false;

      const offset = caretOffset ?? replacement.start + replacement.text.length;
      input.text = text;
      input.selection = { start: offset, end: offset };
      input.supersededTexts = [];
      if (input.redirects.length > 0) {
        store.setState({ retainedText: { fieldId, text } });
      }
      applyChange(input, replacement);
    },

    handleReturn: fieldId => {
      const input = getInput(fieldId);
      const replacement = { ...input.selection, text: '\n' };
      session.applyEdit(prepareTextEdit(input, replacement));
    },

    handleBackspace: fieldId => {
      const isLate =
        getCurrentTime() - unexpectedDeletionTime < LATE_BACKSPACE_TIMEOUT_MS;
      unexpectedDeletionTime = -Infinity;
      if (isLate) {
        return;
      }
      isDeletionExpected = getInput(fieldId).selection.end > 0;
      if (!isDeletionExpected) {
        deleteAtStart(fieldId);
      }
    },

    deleteAtStart,
  };
}
