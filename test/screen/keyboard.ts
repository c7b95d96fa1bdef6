import { screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';
import { moveFocus, nativeState } from './FakeTextInput';

export function getFocusedInput() {
  if (!nativeState.focusedInput) {
    throw new Error('no input has the focus');
  }
  return nativeState.focusedInput;
}

/** The focused input's text with `|` at its caret, or null while the keyboard is closed. */
export function readCaret() {
  const input = nativeState.focusedInput;
  return (
    input &&
    `${input.text.slice(0, input.selection.end)}|${input.text.slice(input.selection.end)}`
  );
}

/** Taps an input, which puts the caret at `start`, or selects up to `end`. */
export async function tapInput(
  element,
  start = element.props.value.length,
  end = start,
) {
  const input = element.props.getNativeInput();
  moveFocus(input);
  input.moveSelection({ start, end });
  await advanceTime();
}

/** Taps the input that holds `text`. */
export function tapText(text: string, start?: number, end?: number) {
  return tapInput(screen.getByDisplayValue(text), start, end);
}

/** Presses one key of the soft keyboard natively. `\n` is Return and `\b` is Backspace. */
export function queueKey(key: string) {
  const input = getFocusedInput();
  const { start, end } = input.selection;
  if (key === '\n') {
    input.queueEvent('onSubmitEditing');
  } else if (key === '\b') {
    input.queueEvent('onKeyPress', { key: 'Backspace' });
    if (end > 0) {
      input.replaceText(start === end ? start - 1 : start, end, '');
    }
  } else {
    input.queueEvent('onKeyPress', { key });
    input.replaceText(start, end, key);
  }
}

/** Types `keys` one at a time, and lets the app catch up after each. */
export async function typeKeys(keys: string) {
  for (const key of keys) {
    queueKey(key);
    await advanceTime();
  }
}

/** Replaces the selection in one change, as a paste or dictation does. */
export async function insertText(text: string) {
  const input = getFocusedInput();
  input.replaceText(input.selection.start, input.selection.end, text);
  await advanceTime();
}
