import { LINE_BREAKS } from '../../outline/parseLines';
import type { Replacement } from '../../outline/textReplacement';
import { getFieldText } from '../../outline/traversal';
import type { Outline } from '../../outline/types';
import type { FieldSelection } from './inputTracker';
import { isSameRange, type InputChange } from './nativeInput';

export interface FieldReplacement extends Replacement {
  fieldId: string;
}

/** A change that was made in an input with an outdated text or caret. */
export interface OutdatedChange extends InputChange {
  fieldId: string;
  /** True when the keyboard replaced a whole word, which can look like one typed letter. */
  isWordReplacement: boolean;
}

/** Revises the text before `selection`, provided that it ends with `previousText`. */
function reviseTextBefore(
  outline: Outline,
  { fieldId, start, end }: FieldSelection,
  previousText: string,
  text: string,
): FieldReplacement | null {
  return getFieldText(outline, fieldId).endsWith(previousText, start)
    ? { fieldId, start: start - previousText.length, end, text }
    : null;
}

/**
 * New text goes to `selection`, where the user expects it. A revision by autocorrect,
 * composition or dictation goes to the field that holds the revised text.
 */
export function redirectChange(
  outline: Outline,
  selection: FieldSelection,
  change: OutdatedChange,
): FieldReplacement[] {
  const { fieldId, baseState, replacement, isWordReplacement } = change;
  if (!isWordReplacement && isSameRange(replacement, baseState.selection)) {
    return [{ ...selection, text: replacement.text }];
  }
  const { start } = replacement;
  const end = Math.max(replacement.end, change.baseCaretOffset);
  const previousText = baseState.text.slice(start, end);
  const text = replacement.text + baseState.text.slice(replacement.end, end);

  const reviseOwnText = (from: string, to: string): FieldReplacement | null => {
    const offset = start + from.length;
    const fits = offset <= getFieldText(outline, fieldId).length;
    const range = { fieldId, start: offset, end: offset };
    return fits ? reviseTextBefore(outline, range, from, to) : null;
  };

  const [firstLine = '', ...laterLines] = previousText.split(LINE_BREAKS);
  if (laterLines.length > 0) {
    // Dictation has revised words on both sides of a "new line".
    const lines = text.split(LINE_BREAKS);
    const lastLines = lines.slice(laterLines.length).join('\n');
    return [
      reviseOwnText(firstLine, lines[0]!),
      reviseTextBefore(outline, selection, laterLines.at(-1)!, lastLines),
    ].filter(revision => revision !== null);
  }

  const ownRevision = reviseOwnText(previousText, text);
  const revision =
    (isWordReplacement ? ownRevision : null) ??
    reviseTextBefore(outline, selection, previousText, text) ??
    ownRevision;
  if (revision) {
    return [revision];
  }
  // A sync has replaced the revised text, or the keyboard took two bullets for one word.
  return fieldId === selection.fieldId
    ? [{ ...selection, text: replacement.text }]
    : [];
}
