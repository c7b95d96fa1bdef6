import {
  findReplacement,
  findSelectionReplacement,
  rebaseReplacement,
  type Replacement,
  type TextRange,
} from '../../outline/textReplacement';
import type { Caret } from '../../outline/types';

/** How long a key that was pressed before a new value reached its input can still arrive. */
const SUPERSEDED_TEXT_TIMEOUT_MS = 500;

/** From `nativeOffset` on, an input's text belongs to the field of `caret`. */
interface Redirect {
  nativeOffset: number;
  caret: Caret;
}

/**
 * What a native text input holds. The keyboard runs ahead of JavaScript, which causes two races:
 *
 * - After Return, keys reach the old input until the new one has the focus. The old input
 *   keeps its unsplit text meanwhile, and `redirects` map its offsets to the right bullets.
 * - An input discards a value that is older than its last key. Its next change then starts
 *   from one of `supersededTexts`, not from `text`.
 */
export interface NativeInput {
  fieldId: string;
  text: string;
  selection: TextRange;
  redirects: Redirect[];
  supersededTexts: { text: string; expiresAt: number }[];
}

export function createNativeInput(
  fieldId: string,
  text: string,
  caretOffset = text.length,
): NativeInput {
  const selection = { start: caretOffset, end: caretOffset };
  return { fieldId, text, selection, redirects: [], supersededTexts: [] };
}

/** The field and offset that `nativeOffset` stands for. */
export function resolveCaret(input: NativeInput, nativeOffset: number): Caret {
  const redirect = input.redirects
    .filter(candidate => candidate.nativeOffset <= nativeOffset)
    .at(-1);
  if (!redirect) {
    return { fieldId: input.fieldId, offset: nativeOffset };
  }
  const { fieldId, offset } = redirect.caret;
  return { fieldId, offset: offset + nativeOffset - redirect.nativeOffset };
}

/** Sends what is typed at the input's own caret to `caret`. */
export function redirectTyping(input: NativeInput, caret: Caret): void {
  const nativeOffset = input.selection.end;
  const current = resolveCaret(input, nativeOffset);
  if (current.fieldId !== caret.fieldId || current.offset !== caret.offset) {
    input.redirects.push({ nativeOffset, caret });
  }
}

export function shiftRedirects(
  input: NativeInput,
  { start, end, text }: Replacement,
): void {
  for (const redirect of input.redirects) {
    if (redirect.nativeOffset > start) {
      redirect.nativeOffset += text.length - (end - start);
    }
  }
}

/** Records that JavaScript is giving the input the value `text`. */
export function supersedeText(
  input: NativeInput,
  text: string,
  currentTime: number,
): void {
  const expiresAt = currentTime + SUPERSEDED_TEXT_TIMEOUT_MS;
  input.supersededTexts.push({ text: input.text, expiresAt });
  input.text = text;
}

function countEditedCharacters({ start, end, text }: Replacement): number {
  // A change event means that something was edited, so an empty replacement never explains one.
  return end - start + text.length || Infinity;
}

/** The user's edit behind a change event, as a replacement in `input.text`. */
export function readChange(
  input: NativeInput,
  change: { text: string; caretOffset?: number; time: number },
): Replacement {
  const { text, caretOffset, time } = change;
  const directEdit = findReplacement(input.text, text, caretOffset);
  let smallestCount = countEditedCharacters(directEdit);
  let rebasedEdit: Replacement | null = null;

  for (const superseded of input.supersededTexts) {
    const edit = findReplacement(superseded.text, text, caretOffset);
    const count = countEditedCharacters(edit);
    if (time < superseded.expiresAt && count < smallestCount) {
      smallestCount = count;
      const discardedEdit = findReplacement(superseded.text, input.text);
      rebasedEdit = rebaseReplacement(edit, discardedEdit);
    }
  }
  return (
    rebasedEdit ??
    findSelectionReplacement(input.text, text, input.selection) ??
    directEdit
  );
}
