import { screen } from '@testing-library/react-native';
import { sendEvent } from './renderApp';

function getFrontmostView() {
  return screen.getAllByTestId('hardware-input').at(-1)!;
}

/** Presses a key combination such as `Cmd+Shift+z`, which the frontmost screen must have bound. */
export async function pressShortcut(combination: string) {
  const keys = combination.split('+');
  const binding = getFrontmostView().props.keyBindings.find(
    ({ key, hasCommand, hasShift }) =>
      key === keys.at(-1) &&
      hasCommand === keys.includes('Cmd') &&
      hasShift === keys.includes('Shift'),
  );
  if (!binding) {
    throw new Error(`keyBindings has no binding for ${combination}`);
  }
  await sendEvent(getFrontmostView(), 'shortcut', binding.id);
}

export function dropText(text: string, y: number) {
  return sendEvent(getFrontmostView(), 'textDrop', { text, x: 200, y });
}
