import {
  findReplacement,
  findSelectionReplacement,
  type Replacement,
  type TextRange,
} from '../../outline/textReplacement';

/** The length of the longest text that one key inserts or deletes, an emoji. */
export const MAX_KEY_LENGTH = 2;

export interface InputState {
  text: string;
  selection: TextRange;
}

/**
 * The state that a native input reported or was given last. An input silently discards a value
 * that is older than its last key, so its next change can also start from a superseded state.
 */
export interface NativeInput extends InputState {
  supersededStates: InputState[];
}

export interface InputChangeEvent {
  text: string;
  caretOffset?: number;
  /** The last key press since the previous change, or an empty string. */
  key: string;
}

export interface InputChange {
  baseState: InputState;
  /** True when the input has discarded a newer state than `baseState`. */
  isSuperseded: boolean;
  /** The user's edit of `baseState.text`. */
  replacement: Replacement;
  /** Where the caret was in `baseState.text`. */
  baseCaretOffset: number;
}

export function createRange(offset: number): TextRange {
  return { start: offset, end: offset };
}

export function isSameRange(first: TextRange, second: TextRange): boolean {
  return first.start === second.start && first.end === second.end;
}

/** An input that is given a new text keeps its caret's distance from the end. */
export function getSelectionAfterSetting(
  state: InputState,
  text: string,
): TextRange {
  const distanceFromEnd = state.text.length - state.selection.start;
  return text === state.text
    ? state.selection
    : createRange(Math.max(text.length - distanceFromEnd, 0));
}

function findChange(
  baseState: InputState,
  isSuperseded: boolean,
  { text, caretOffset }: InputChangeEvent,
): InputChange {
  const replacement =
    findSelectionReplacement(baseState.text, text, baseState.selection) ??
    findReplacement(baseState.text, text, caretOffset);
  const baseCaretOffset =
    caretOffset === undefined
      ? replacement.end
      : caretOffset + baseState.text.length - text.length;
  return { baseState, isSuperseded, replacement, baseCaretOffset };
}

/** The size of the edit, with fractions that break ties. The lowest cost is the likeliest. */
function getCost(change: InputChange, event: InputChangeEvent): number {
  const { baseState, replacement, baseCaretOffset } = change;
  // iOS repeats a change event now and then, but one key is the likelier cause.
  if (baseState.text === event.text) {
    return MAX_KEY_LENGTH + 0.9;
  }
  const { start, end, text } = replacement;
  const removedLength = isSameRange(replacement, baseState.selection)
    ? 0
    : end - start;
  const matchesKey = (text || 'Backspace') === event.key;
  const isAtCaret = end === baseCaretOffset && end === baseState.selection.end;
  // Backspace and Return are pressed repeatedly. A letter only ties with them by coincidence.
  const isRepeatableKey = text === '' || text === '\n';
  const penalty =
    (matchesKey ? 0 : 0.4) +
    (isAtCaret ? 0 : 0.2) +
    (isRepeatableKey ? 0 : 0.1);
  return removedLength + text.length + penalty;
}

/** The likeliest edit behind `event`, among the states that `input` may have been in. */
export function readChange(
  input: NativeInput,
  event: InputChangeEvent,
): InputChange {
  const { supersededStates, ...latestState } = input;
  const latestChange = findChange(latestState, false, event);
  const { start, end } = latestChange.replacement;
  return (
    supersededStates
      // Text that is inserted again right after its undo is not a repeated event.
      .filter(state => start < end || state.text !== event.text)
      .map(state => findChange(state, true, event))
      .reduce(
        (likeliest, change) =>
          getCost(change, event) < getCost(likeliest, event)
            ? change
            : likeliest,
        latestChange,
      )
  );
}
